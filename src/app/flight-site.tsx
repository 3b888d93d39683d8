export { SitePickerScreen as default } from '../features/preflight/plan/site-picker-screen';

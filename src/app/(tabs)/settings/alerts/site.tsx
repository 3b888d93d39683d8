export { SiteScreen as default } from '../../../../features/alerts/site-screen';

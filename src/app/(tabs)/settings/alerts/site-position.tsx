export { SitePositionScreen as default } from '../../../../features/alerts/site-position-screen';

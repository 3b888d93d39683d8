export { MapStyleScreen as default } from '../../../features/settings/map-style-screen';

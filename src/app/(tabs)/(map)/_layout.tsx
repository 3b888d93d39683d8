export { LiveMapScreen as default } from '../../../features/live-map/live-map-screen';

/** A link to a sheet opens it over the Map, so that Back closes it. */
export const unstable_settings = { anchor: 'index' };

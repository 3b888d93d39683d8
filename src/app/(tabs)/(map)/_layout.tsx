import { Slot } from 'expo-router';

/** A link to a sheet opens it over the Map, so that Back closes it. */
export const unstable_settings = { anchor: 'index' };

export default function MapLayout() {
  return <Slot />;
}

/** The layout draws the Map, and this route puts no sheet over it. */
export default function MapRoute() {
  return null;
}

export { SightingScreen as default } from '../../features/sightings/sighting-screen';

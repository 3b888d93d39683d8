export { SightingPositionScreen as default } from '../../features/sightings/form/sighting-form-screen';

export { SightingFormScreen as default } from '../../features/sightings/form/sighting-form-screen';

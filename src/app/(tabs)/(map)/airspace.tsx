export { AirspaceSheet as default } from '../../../features/airspace/airspace-sheet';

export { AirspaceDataSheet as default } from '../../../features/airspace/status/airspace-data-sheet';

export { AirportSheet as default } from '../../../../features/airspace/feature-sheets';

export { ObstructionSheet as default } from '../../../../features/airspace/feature-sheets';

export { LayersSheet as default } from '../../../features/live-map/layers-sheet/layers-sheet';

export { SelectedTargetSheet as default } from '../../../../features/live-map/selected-target-sheet';

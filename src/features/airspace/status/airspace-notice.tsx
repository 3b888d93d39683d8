import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import ZoomIn from 'lucide-react-native/icons/zoom-in';

import { MapChip } from '../../../map/map-chip';
import { openSheet } from '../../../ui';
import { useSceneViewport } from '../map-layers/use-map-scene';
import { useRegionCoverage } from '../use-airspace-data';
import { useDataIssues } from './use-data-issues';

/** A chip over the map, shown only while the drawn airspace can be incomplete. */
export function AirspaceNotice() {
  const { bounds } = useSceneViewport();
  const coverage = useRegionCoverage(bounds);
  const issues = useDataIssues(coverage?.isTooLarge ? null : coverage, coverage?.hasGaps ?? false);
  const titles = issues.map(({ title }) => title);
  if (coverage?.isTooLarge) titles.unshift('Zoom in for airspace');
  if (coverage === null || titles.length === 0) return null;

  const label = titles.join(' · ');
  return (
    <MapChip
      icon={issues.length > 0 ? TriangleAlert : ZoomIn}
      color={issues.length > 0 ? 'caution' : 'textSecondary'}
      label={label}
      accessibilityLabel={`${label}. Show details`}
      onPress={() => openSheet({ pathname: '/airspace-data', params: { bounds: bounds.join() } })}
    />
  );
}

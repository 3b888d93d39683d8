import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { StyleSheet } from 'react-native';

import { FloatingCard, Icon, openSheet, Text, Touchable } from '../../../ui';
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

  return (
    <Touchable
      aria-label={`${titles.join(' · ')}. Show details`}
      onPress={() => openSheet({ pathname: '/airspace-data', params: { bounds: bounds.join() } })}
      style={styles.button}
    >
      <FloatingCard style={styles.chip}>
        {issues.length > 0 ? (
          <Icon icon={TriangleAlert} color="caution" size={14} />
        ) : (
          <Icon icon={ZoomIn} color="textSecondary" size={14} />
        )}
        <Text variant="caption" weight="medium" maxFontSizeMultiplier={1.3} style={styles.text}>
          {titles.join(' · ')}
        </Text>
      </FloatingCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the chip, and supplies the gap above it.
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: -8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  text: { flexShrink: 1 },
});

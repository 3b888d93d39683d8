import { getThreat } from '../../core/descriptions/target-status';
import type { Target } from '../../core/traffic/target';
import { getTargetAppearance } from '../../map/target-appearance';
import { Badge, CenteredSvg, Tile, TrafficGlyph } from '../../ui';

const GLYPH_EXTENT = 44;

/** The target's map glyph, turned to its track, on a tint of its color. */
export function TargetTile({ target, size = 44 }: { target: Target; size?: number }) {
  const { shape, color } = getTargetAppearance(target);
  const rotationDeg = shape === 'arrow' ? (target.trackDeg ?? 0) : 0;
  return (
    <Tile color={color} size={size}>
      <CenteredSvg size={size} extent={GLYPH_EXTENT}>
        <TrafficGlyph shape={shape} color={color} transform={`rotate(${rotationDeg})`} />
      </CenteredSvg>
    </Tile>
  );
}

export function ThreatBadge({ target }: { target: Target }) {
  const threat = getThreat(target);
  if (threat === null) return null;
  return (
    <Badge label={threat.toUpperCase()} color={threat === 'warning' ? 'warning' : 'caution'} />
  );
}

import { getThreat } from '../../core/descriptions/target-status';
import type { Target } from '../../core/traffic/target';
import { getTargetAppearance } from '../../map/target-appearance';
import { SymbolFrame } from '../../map/target-symbol';
import { Badge, CenteredSvg, Tile, TrafficGlyph } from '../../ui';

const GLYPH_EXTENT = 44;

interface TargetTileProps {
  target: Target;
  size?: number;
  /** Adds the shape of the alert level, for a row without a badge. */
  hasLevelShape?: boolean;
}

/** The target's map glyph, turned to its track, on a tint of its color. */
export function TargetTile({ target, size = 44, hasLevelShape = false }: TargetTileProps) {
  const appearance = getTargetAppearance(target);
  const { shape, color } = appearance;
  const rotationDeg = shape === 'arrow' ? (target.trackDeg ?? 0) : 0;
  return (
    <Tile color={color} size={size}>
      <CenteredSvg size={size} extent={GLYPH_EXTENT}>
        {hasLevelShape && <SymbolFrame {...appearance} />}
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

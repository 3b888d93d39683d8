import { Circle, G, Path } from 'react-native-svg';

import type { AlertLevel } from '../../../core/traffic/target';
import { Legend, LegendItem } from '../../../map/legend';
import { OperatorGlyph } from '../../../map/operator-link';
import { SymbolFrame } from '../../../map/target-symbol';
import { OwnshipGlyph, TrafficGlyph, useTheme, type ColorName, type GlyphShape } from '../../../ui';
import { TRAIL_OPACITY } from '../layers/target-graphics';
import { EdgePointerGlyph } from '../overlay/edge-pointers';

interface SymbolItemProps {
  label: string;
  color: ColorName;
  shape?: GlyphShape;
  alertLevel?: AlertLevel;
  hasEmergency?: boolean;
}

function SymbolItem({
  label,
  color,
  shape = 'arrow',
  alertLevel = 'none',
  hasEmergency = false,
}: SymbolItemProps) {
  return (
    <LegendItem label={label}>
      <SymbolFrame color={color} alertLevel={alertLevel} hasEmergency={hasEmergency} />
      <TrafficGlyph shape={shape} color={color} />
    </LegendItem>
  );
}

export function TrafficLegend() {
  const { colors } = useTheme();
  const line = { fill: 'none', stroke: colors.aircraft, strokeWidth: 2.5 };
  return (
    <Legend>
      <SymbolItem label="Aircraft" color="aircraft" />
      <SymbolItem label="Drone" color="drone" shape="drone" />
      <SymbolItem label="Caution" color="caution" alertLevel="caution" />
      <SymbolItem label="Warning" color="warning" alertLevel="warning" />
      <LegendItem label="You">
        <OwnshipGlyph radius={9} />
      </LegendItem>
      <LegendItem label="Drone operator">
        <G transform="scale(1.2)">
          <OperatorGlyph />
        </G>
      </LegendItem>
      <SymbolItem label="Track unknown" color="aircraft" shape="diamond" />
      <SymbolItem label="Signal lost" color="stale" />
      <SymbolItem label="On the ground" color="groundTraffic" />
      <SymbolItem label="Emergency" color="aircraft" hasEmergency />
      <LegendItem label="Next 60 seconds">
        <Path d="M-15 11 L15 -11" {...line} />
      </LegendItem>
      <LegendItem label="Last 2 minutes">
        <Path d="M-16 11 Q6 12 15 -11" {...line} strokeWidth={4} strokeOpacity={TRAIL_OPACITY} />
      </LegendItem>
      <LegendItem label="Bearing unknown">
        <Circle r={15} {...line} strokeDasharray="7 4.8" />
      </LegendItem>
      <LegendItem label="Closest approach">
        <Circle r={6} {...line} strokeWidth={3} />
      </LegendItem>
      <LegendItem label="Alert off screen">
        <EdgePointerGlyph color="caution" angleDeg={45} />
      </LegendItem>
    </Legend>
  );
}

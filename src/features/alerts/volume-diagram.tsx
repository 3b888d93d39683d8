import { View } from 'react-native';
import Svg, { Ellipse, G, Line, Path } from 'react-native-svg';

import type { AlertSettings } from '../../core/alerts/alert-settings';
import { OwnshipGlyph, TrafficGlyph, useTheme } from '../../ui';

const WIDTH = 326;
const HEIGHT = 124;
const MAX_RADIUS = 152;
const MIN_RADIUS = 12;
/** The height of the taller cylinder's wall. */
const MAX_WALL_HEIGHT = 95;
/** The ratio of the axes of a cylinder's top, which sets the viewing angle. */
const ELLIPSE_RATIO = 0.08;
const MIN_GLYPH_SPACE = 28;

interface CylinderProps {
  radius: number;
  topY: number;
  bottomY: number;
  color: string;
}

function Cylinder({ radius, topY, bottomY, color }: CylinderProps) {
  const minorRadius = radius * ELLIPSE_RATIO;
  const arc = `A${radius} ${minorRadius} 0 0 0`;
  const wallPath = `M${-radius} ${topY} V${bottomY} ${arc} ${radius} ${bottomY} V${topY}`;
  return (
    <G fill={color} stroke={color} strokeWidth={1.5} strokeLinejoin="round">
      <Path d={`${wallPath} ${arc} ${-radius} ${topY} Z`} fillOpacity={0.09} />
      <Ellipse cy={topY} rx={radius} ry={minorRadius} fillOpacity={0.07} />
      <Path
        d={`M${radius} ${bottomY} ${arc} ${-radius} ${bottomY}`}
        fill="none"
        strokeWidth={1}
        strokeOpacity={0.35}
        strokeDasharray="3 4"
      />
    </G>
  );
}

/** The caution and warning volumes, in proportion to each other. */
export function VolumeDiagram({ alerts }: { alerts: AlertSettings }) {
  const { colors } = useTheme();
  const plannedHeightFt = alerts.plannedHeightFt ?? 0;
  const pointsPerNm = MAX_RADIUS / Math.max(alerts.cautionRangeNm, alerts.warningRangeNm);
  const pointsPerFt =
    MAX_WALL_HEIGHT / (2 * Math.max(alerts.cautionAltFt, alerts.warningAltFt) + plannedHeightFt);
  const centerY = (plannedHeightFt * pointsPerFt) / 2;

  function computeCylinder(rangeNm: number, altFt: number) {
    const bottomY = centerY + altFt * pointsPerFt;
    return { radius: Math.max(MIN_RADIUS, rangeNm * pointsPerNm), topY: -bottomY, bottomY };
  }

  const caution = computeCylinder(alerts.cautionRangeNm, alerts.cautionAltFt);
  const warning = computeCylinder(alerts.warningRangeNm, alerts.warningAltFt);

  return (
    <View accessible role="img" aria-label="The caution and warning volumes around you">
      <Svg width="100%" height={HEIGHT} viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}>
        <Cylinder {...caution} color={colors.caution} />
        <Cylinder {...warning} color={colors.warning} />
        {plannedHeightFt > 0 && (
          <Line
            y1={centerY}
            y2={-centerY}
            stroke={colors.drone}
            strokeWidth={2}
            strokeLinecap="round"
          />
        )}
        <G transform={`translate(0 ${centerY})`}>
          <OwnshipGlyph radius={5} />
        </G>
        {caution.radius - warning.radius >= MIN_GLYPH_SPACE && (
          <TrafficGlyph
            shape={alerts.aircraftEnabled ? 'arrow' : 'drone'}
            color="caution"
            transform={`translate(${(caution.radius + warning.radius) / 2} 0) rotate(-90) scale(0.75)`}
          />
        )}
      </Svg>
    </View>
  );
}

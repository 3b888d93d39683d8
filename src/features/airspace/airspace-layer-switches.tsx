import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import type { AirspaceLayerId } from '../../core/airspace/scene/layer-ids';
import { LayerSwitchRow } from '../../map/layer-visibility';
import { CenteredSvg, InlineMessage, RaisedCard, SectionHeader, useTheme } from '../../ui';
import { AirportGlyph, ObstructionGlyph } from './symbols';
import { VOLUME_STYLES } from './volume-style';

interface LayerRowProps {
  id: AirspaceLayerId;
  title: string;
  subtitle?: string;
  /** The legend symbol: SVG elements within 16 units of the origin. */
  children: ReactNode;
}

function LayerRow({ children, ...layer }: LayerRowProps) {
  return <LayerSwitchRow layer={layer} leading={<CenteredSvg size={32}>{children}</CenteredSvg>} />;
}

function Swatch({ type, side = 24 }: { type: keyof typeof VOLUME_STYLES; side?: number }) {
  const { color: colorName, dashPattern, ...style } = VOLUME_STYLES[type];
  const color = useTheme().colors[colorName];
  const square = { x: -side / 2, y: -side / 2, width: side, height: side, rx: side / 3 };
  return <Rect {...square} {...style} fill={color} stroke={color} strokeDasharray={dashPattern} />;
}

/** The airspace part of the layers sheet. Each row is a toggle and a legend entry. */
export function AirspaceLayerSwitches() {
  const { colors } = useTheme();
  return (
    <>
      <SectionHeader title="Controlled airspace" />
      <RaisedCard>
        <LayerRow id="classB" title="Class B">
          <Swatch type="classB" />
        </LayerRow>
        <LayerRow id="classC" title="Class C">
          <Swatch type="classC" />
        </LayerRow>
        <LayerRow id="classD" title="Class D">
          <Swatch type="classD" />
        </LayerRow>
        <LayerRow id="classE" title="Class E" subtitle="Dashed at the surface">
          <Swatch type="classE" />
          <Swatch type="surfaceClassE" side={13} />
        </LayerRow>
        <LayerRow id="facilityMap" title="Facility map" subtitle="Drone ceilings AGL">
          <Path
            d="M-11-11h22v22h-22zM0-11v22M-11 0h22"
            fill="none"
            stroke={colors.airspaceBlue}
            strokeOpacity={0.7}
          />
          <Rect width={11} height={11} fill={colors.restriction} fillOpacity={0.3} />
        </LayerRow>
      </RaisedCard>
      <InlineMessage message="Labels are in hundreds of feet MSL: ceiling over floor, or a Class D ceiling in a box. Zoom in for the facility map." />
      <SectionHeader title="Restrictions" />
      <RaisedCard>
        <LayerRow id="tfrs" title="TFRs" subtitle="Only while in effect">
          <Swatch type="tfr" />
        </LayerRow>
        <LayerRow id="restrictedAreas" title="Restricted and prohibited">
          <Swatch type="restricted" />
        </LayerRow>
        <LayerRow id="nationalSecurity" title="National security" subtitle="Closed to drones">
          <Swatch type="nationalSecurity" />
        </LayerRow>
        <LayerRow id="stadiums" title="Stadiums" subtitle="Closed during major events">
          <Swatch type="stadium" />
        </LayerRow>
        <LayerRow id="specialUse" title="Other special use" subtitle="MOA, warning, alert and SFRA">
          <Swatch type="militaryOperations" />
        </LayerRow>
      </RaisedCard>
      <SectionHeader title="On the ground" />
      <RaisedCard>
        <LayerRow id="airports" title="Airports" subtitle="Zoom in for heliports">
          <AirportGlyph color={colors.textSecondary} type="airport" />
        </LayerRow>
        <LayerRow
          id="obstructions"
          title="Obstructions"
          subtitle="Height AGL. Zoom in for lower ones"
        >
          <ObstructionGlyph color={colors.textSecondary} heightAglFt={0} />
        </LayerRow>
      </RaisedCard>
    </>
  );
}

import { LayerSwitchRow } from '../../../map/layer-visibility';
import { getMapStyleOption, MAP_STYLE_OPTIONS } from '../../../map/map-style-options';
import { useRuntime } from '../../../providers/app-context';
import { useSettings, useUnits } from '../../../providers/use-runtime-state';
import { InlineMessage, RaisedCard, SectionHeader, SegmentedControl, Sheet } from '../../../ui';
import { AirspaceLayerSwitches } from '../../airspace/airspace-layer-switches';
import { TRAFFIC_LAYERS } from '../layers/layer-definitions';
import { TrafficLegend } from './traffic-legend';

export function LayersSheet() {
  const { updateSettings } = useRuntime().settings;
  const selectedStyle = useSettings((settings) => getMapStyleOption(settings.mapStyle).value);
  const lengthUnitName = useUnits().length === 'ft' ? 'feet' : 'meters';
  return (
    <Sheet title="Map layers">
      <SegmentedControl
        accessibilityLabel="Map style"
        options={MAP_STYLE_OPTIONS}
        selectedValue={selectedStyle}
        onChange={(mapStyle) => void updateSettings({ mapStyle })}
      />
      <SectionHeader title="Traffic" />
      <RaisedCard>
        {Object.values(TRAFFIC_LAYERS).map((layer) => (
          <LayerSwitchRow key={layer.id} layer={layer} />
        ))}
      </RaisedCard>
      <AirspaceLayerSwitches />
      <SectionHeader title="Legend" />
      <TrafficLegend />
      <InlineMessage
        message={`A label gives the height above (+) or below (−) you in ${lengthUnitName}. An arrow means climbing or descending, and ~ means approximate.`}
      />
    </Sheet>
  );
}

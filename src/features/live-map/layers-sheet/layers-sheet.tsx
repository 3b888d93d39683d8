import { LayerSwitchRow } from '../../../map/layer-visibility';
import { useUnits } from '../../../providers/use-runtime-state';
import { InlineMessage, RaisedCard, SectionHeader, Sheet } from '../../../ui';
import { AirspaceLayerSwitches } from '../../airspace/airspace-layer-switches';
import { TRAFFIC_LAYERS } from '../layers/layer-definitions';
import { MapStylePicker } from './map-style-picker';
import { TrafficLegend } from './traffic-legend';

export function LayersSheet() {
  const lengthUnitName = useUnits().length === 'ft' ? 'feet' : 'meters';
  return (
    <Sheet title="Map layers">
      <MapStylePicker />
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

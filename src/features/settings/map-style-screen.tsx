import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import Mountain from 'lucide-react-native/icons/mountain';
import Radar from 'lucide-react-native/icons/radar';
import Satellite from 'lucide-react-native/icons/satellite';

import type { MapStyle } from '../../core/settings/settings';
import { MAP_STYLE_OPTIONS } from '../../map/map-style-options';
import { useRuntime } from '../../providers/app-context';
import { useSettings } from '../../providers/use-runtime-state';
import { BackHeader, ListCard, OptionList, Screen, ScreenScrollView } from '../../ui';

const STYLE_DETAILS: Record<MapStyle, { icon: LucideIcon; subtitle: string }> = {
  standard: { icon: MapIcon, subtitle: 'A quiet map on which traffic stands out' },
  satellite: { icon: Satellite, subtitle: 'Aerial imagery' },
  hybrid: { icon: Layers, subtitle: 'Imagery with roads and place names' },
  topo: { icon: Mountain, subtitle: 'Terrain from your offline areas' },
  radar: { icon: Radar, subtitle: 'A range scope that needs no map data' },
};

const OPTIONS = MAP_STYLE_OPTIONS.map((option) => ({ ...option, ...STYLE_DETAILS[option.value] }));

export function MapStyleScreen() {
  const { updateSettings } = useRuntime().settings;
  const selectedStyle = useSettings((settings) => settings.mapStyle);
  return (
    <Screen header={<BackHeader title="Map style" />}>
      <ScreenScrollView>
        <ListCard>
          <OptionList
            accessibilityLabel="Map style"
            options={OPTIONS}
            selectedValue={selectedStyle}
            onChange={(mapStyle) => void updateSettings({ mapStyle })}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

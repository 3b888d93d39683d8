import { MAP_STYLE_OPTIONS } from '../../map/map-style-options';
import { useRuntime } from '../../providers/app-context';
import { useSettings } from '../../providers/use-runtime-state';
import { BackHeader, ListCard, OptionList, Screen, ScreenScrollView } from '../../ui';

export function MapStyleScreen() {
  const { updateSettings } = useRuntime().settings;
  const selectedStyle = useSettings((settings) => settings.mapStyle);
  return (
    <Screen header={<BackHeader title="Map style" />}>
      <ScreenScrollView>
        <ListCard>
          <OptionList
            accessibilityLabel="Map style"
            options={MAP_STYLE_OPTIONS}
            selectedValue={selectedStyle}
            onChange={(mapStyle) => void updateSettings({ mapStyle })}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

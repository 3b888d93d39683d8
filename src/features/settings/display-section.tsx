import { router } from 'expo-router';
import { View } from 'react-native';

import { getDistanceUnit, getSpeedUnit, SPEED_UNITS } from '../../core/units/units';
import { getMapStyleOption } from '../../map/map-style-options';
import { useRuntime } from '../../providers/app-context';
import { useSettings, useUnits } from '../../providers/use-runtime-state';
import { ListCard, ListRow, RowMessage, SectionHeader, SegmentedRow } from '../../ui';

const LENGTH_OPTIONS = [
  { value: 'ft', label: 'Feet' },
  { value: 'm', label: 'Meters' },
] as const;

const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

export function DisplaySection() {
  const { updateSettings } = useRuntime().settings;
  const units = useUnits();
  const themeName = useSettings((settings) => settings.theme);
  const mapStyle = useSettings((settings) => settings.mapStyle);
  const temperatureSymbol = units.length === 'ft' ? '°F' : '°C';
  const speedOptions = SPEED_UNITS.map((speed) => ({
    value: speed,
    label: getSpeedUnit({ ...units, speed }).symbol,
  }));

  return (
    <>
      <SectionHeader title="Units and display" />
      <ListCard>
        <SegmentedRow
          title="Altitude"
          options={LENGTH_OPTIONS}
          selectedValue={units.length}
          onChange={(length) => void updateSettings({ units: { ...units, length } })}
        />
        <View>
          <SegmentedRow
            title="Speed"
            options={speedOptions}
            selectedValue={units.speed}
            onChange={(speed) => void updateSettings({ units: { ...units, speed } })}
          />
          <RowMessage
            message={`Distances in ${getDistanceUnit(units).symbol}, temperatures in ${temperatureSymbol}.`}
          />
        </View>
        <SegmentedRow
          title="Theme"
          options={THEME_OPTIONS}
          selectedValue={themeName}
          onChange={(theme) => void updateSettings({ theme })}
        />
        <ListRow
          title="Map style"
          value={getMapStyleOption(mapStyle).label}
          onPress={() => router.navigate('/settings/map-style')}
        />
      </ListCard>
    </>
  );
}

import { StyleSheet } from 'react-native';

import {
  ALERT_PRESET_NAMES,
  ALERT_PRESETS,
  findMatchingPreset,
  type AlertPresetName,
} from '../../core/settings/alert-presets';
import { Card, SegmentedControl } from '../../ui';
import { useAlertForm, useEditedAlertSettings } from './alert-form';
import { VolumeDiagram } from './volume-diagram';

const PRESET_LABELS: Record<AlertPresetName, string> = {
  dronePilot: 'Drone pilot',
  inFlight: 'In flight',
  airportWatch: 'Airport watch',
};

const PRESET_OPTIONS = ALERT_PRESET_NAMES.map((value) => ({ value, label: PRESET_LABELS[value] }));

export function PresetCard() {
  const { getValues, reset } = useAlertForm();
  const alerts = useEditedAlertSettings();
  return (
    <Card style={styles.card}>
      <VolumeDiagram alerts={alerts} />
      <SegmentedControl
        accessibilityLabel="Preset"
        options={PRESET_OPTIONS}
        selectedValue={findMatchingPreset(alerts)}
        onChange={(name) =>
          reset({ ...getValues(), ...ALERT_PRESETS[name] }, { keepDefaultValues: true })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
});

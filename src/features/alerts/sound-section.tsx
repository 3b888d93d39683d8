import Volume2 from 'lucide-react-native/icons/volume-2';
import { useController } from 'react-hook-form';

import { TONE_SETS, type ToneSet } from '../../core/alerts/alert-settings';
import { useRuntime, useServices } from '../../providers/app-context';
import { useHasWarning } from '../../providers/use-runtime-state';
import { Button, ListCard, SectionHeader, SegmentedRow } from '../../ui';
import { useAlertForm } from './alert-form';
import { AlertSwitchRow } from './alert-form-rows';

const TONE_LABELS: Record<ToneSet, string> = { pulse: 'Pulse', chime: 'Chime', siren: 'Siren' };
const TONE_OPTIONS = TONE_SETS.map((value) => ({ value, label: TONE_LABELS[value] }));

export function SoundSection() {
  const { audio } = useServices();
  const { control } = useAlertForm();
  const { value: selectedTone, onChange } = useController({ control, name: 'tone' }).field;

  function selectTone(tone: ToneSet): void {
    onChange(tone);
    audio.playTone(tone, 'caution');
  }

  return (
    <>
      <SectionHeader title="Sound" />
      <ListCard>
        <SegmentedRow
          title="Tone"
          options={TONE_OPTIONS}
          selectedValue={selectedTone}
          onChange={selectTone}
        />
        <AlertSwitchRow
          name="calloutsEnabled"
          title="Spoken callouts"
          subtitle="What it is and where to look"
        />
        <AlertSwitchRow name="haptics" title="Haptics" />
      </ListCard>
      <TestAlertButton />
    </>
  );
}

/** Plays a sample alert with the unsaved settings. It never competes with a real warning. */
function TestAlertButton() {
  const { traffic } = useRuntime();
  const { getValues } = useAlertForm();
  const hasWarning = useHasWarning();
  return (
    <Button
      label="Test alert"
      variant="secondary"
      icon={Volume2}
      isDisabled={hasWarning}
      onPress={() => traffic.playTestAlert(getValues())}
    />
  );
}

import { Keyboard } from 'react-native';

import { useRuntime, useServices } from '../../providers/app-context';
import {
  BackHeader,
  Button,
  MAX_TWO_COLUMN_WIDTH,
  Screen,
  ScreenColumns,
  ScreenScrollView,
} from '../../ui';
import { AlertCenterSection } from './alert-center-section';
import { useAlertForm } from './alert-form';
import { toAlertFormInput, toAlertSettings, type AlertFormOutput } from './alert-form-values';
import { OwnAircraftSection, OwnDronesSection } from './own-traffic-sections';
import { PresetCard } from './preset-card';
import { SoundSection } from './sound-section';
import { ThresholdsCard } from './thresholds-card';
import { TrafficSection } from './traffic-section';

function SaveButton() {
  const { dialogs } = useServices();
  const { settings } = useRuntime();
  const { handleSubmit, reset } = useAlertForm();

  async function saveAlertSettings(output: AlertFormOutput): Promise<void> {
    Keyboard.dismiss();
    const alerts = toAlertSettings(output);
    if (!(await settings.updateSettings({ alerts }))) return;
    reset(toAlertFormInput(alerts));
    dialogs.showToast('Alert settings saved', 'success');
  }

  const submitForm = handleSubmit(saveAlertSettings, () =>
    dialogs.showToast('Not saved. Check the marked fields.', 'error'),
  );
  return <Button label="Save" variant="link" onPress={() => void submitForm()} />;
}

export function AlertSettingsScreen() {
  return (
    <Screen
      hasBottomInset
      maxContentWidth={MAX_TWO_COLUMN_WIDTH}
      header={<BackHeader title="Alerts" trailing={<SaveButton />} />}
    >
      <ScreenScrollView>
        <ScreenColumns first={<PresetCard />} second={<ThresholdsCard />} />
        <ScreenColumns first={<TrafficSection />} second={<SoundSection />} />
        <ScreenColumns
          first={<OwnDronesSection />}
          second={
            <>
              <OwnAircraftSection />
              <AlertCenterSection />
            </>
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}

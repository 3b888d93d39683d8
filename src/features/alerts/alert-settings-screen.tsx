import { Keyboard } from 'react-native';

import { useRuntime, useServices } from '../../providers/app-context';
import { BackHeader, Button, Screen, ScreenScrollView, useLayoutClass } from '../../ui';
import { AlertCenterSection } from './alert-center-section';
import { useAlertForm } from './alert-form';
import { toAlertFormInput, toAlertSettings, type AlertFormOutput } from './alert-form-values';
import { OwnTrafficSection } from './own-traffic-section';
import { PresetCard } from './preset-card';
import { SoundSection, TestAlertButton } from './sound-section';
import { ThresholdsCard } from './thresholds-card';
import { TrafficSwitchesCard } from './traffic-switches-card';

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

  const submitForm = handleSubmit(saveAlertSettings, () => dialogs.showToast('Not saved', 'error'));
  return <Button label="Save" variant="link" onPress={() => void submitForm()} />;
}

export function AlertSettingsScreen() {
  // In landscape, a footer and the keyboard would leave no room for the fields.
  const hasFooter = useLayoutClass() !== 'landscape';
  return (
    <Screen
      hasBottomInset
      header={<BackHeader title="Alerts" trailing={<SaveButton />} />}
      footer={hasFooter && <TestAlertButton />}
    >
      <ScreenScrollView>
        <PresetCard />
        <ThresholdsCard />
        <TrafficSwitchesCard />
        <SoundSection />
        {!hasFooter && <TestAlertButton />}
        <AlertCenterSection />
        <OwnTrafficSection />
      </ScreenScrollView>
    </Screen>
  );
}

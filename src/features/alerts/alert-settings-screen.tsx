import type { FieldErrors } from 'react-hook-form';
import { Keyboard, useWindowDimensions } from 'react-native';

import { useRuntime, useServices } from '../../providers/app-context';
import {
  BackHeader,
  Button,
  MAX_TWO_COLUMN_WIDTH,
  Screen,
  ScreenColumns,
  ScreenScrollView,
  SectionHeader,
  useHasTwoColumns,
} from '../../ui';
import { AlertCenterSection } from './alert-center-section';
import { useAlertForm } from './alert-form';
import {
  toAlertFormInput,
  toAlertSettings,
  type AlertFormInput,
  type AlertFormOutput,
} from './alert-form-values';
import { OwnTrafficSection } from './own-traffic-section';
import { PresetCard } from './preset-card';
import { SoundSection, TestAlertButton } from './sound-section';
import { ThresholdsCard } from './thresholds-card';
import { TrafficSwitchesCard } from './traffic-switches-card';

/** In a shorter window, a footer and the keyboard would leave no room for the fields. */
const MIN_FOOTER_WINDOW_HEIGHT = 700;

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

  /** Repeats the first inline error, which the keyboard can cover. */
  function reportErrors(errors: FieldErrors<AlertFormInput>): void {
    const [firstError] = Object.values(errors);
    dialogs.showToast(`Not saved. ${firstError?.message ?? 'Check the marked fields.'}`, 'error');
  }

  const submitForm = handleSubmit(saveAlertSettings, reportErrors);
  return <Button label="Save" variant="link" onPress={() => void submitForm()} />;
}

export function AlertSettingsScreen() {
  const hasTwoColumns = useHasTwoColumns();
  const { height, fontScale } = useWindowDimensions();
  const hasFooter = height >= MIN_FOOTER_WINDOW_HEIGHT * fontScale && !hasTwoColumns;
  return (
    <Screen
      hasBottomInset
      maxContentWidth={MAX_TWO_COLUMN_WIDTH}
      header={<BackHeader title="Alerts" trailing={<SaveButton />} />}
      footer={hasFooter && <TestAlertButton />}
    >
      <ScreenScrollView>
        <ScreenColumns
          first={
            <>
              {hasTwoColumns && <SectionHeader title="When to alert" />}
              <PresetCard />
              <ThresholdsCard />
              <TrafficSwitchesCard />
              <SoundSection />
              {!hasFooter && <TestAlertButton />}
            </>
          }
          second={
            <>
              <AlertCenterSection />
              <OwnTrafficSection />
            </>
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}

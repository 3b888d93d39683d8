import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';

import { useSettings, useUnits } from '../../providers/use-runtime-state';
import type { AlertDeviceSettings } from '../../services/alert-device';
import {
  BackHeader,
  Button,
  Card,
  InlineMessage,
  ListCard,
  ListRow,
  MAX_TWO_COLUMN_WIDTH,
  Screen,
  ScreenColumns,
  ScreenScrollView,
  SliderRow,
  useHasTwoColumns,
  useIsNarrowWindow,
} from '../../ui';
import { ALERT_DEVICE_FIELDS } from './alert-device-fields';
import { AlertDeviceStatusCard } from './alert-device-status-card';
import { useAlertDevice, useAlertDevicePolling } from './use-alert-device';
import { useAlertDeviceForm, type AlertDeviceForm } from './use-alert-device-form';

const HEADER = <BackHeader title="Alert device" />;

interface SliderCardProps {
  form: AlertDeviceForm;
  isDisabled: boolean;
}

interface DeviceSliderProps extends SliderCardProps {
  name: keyof AlertDeviceSettings;
}

function DeviceSlider({ name, form, isDisabled }: DeviceSliderProps) {
  const units = useUnits();
  const { toQuantity, ...sliderProps } = ALERT_DEVICE_FIELDS[name];
  const value = form.editedSettings[name];
  const deviceValue = toQuantity(form.deviceSettings[name], units).value;
  const deviceValueText = useIsNarrowWindow() ? deviceValue : `on device ${deviceValue}`;
  return (
    <SliderRow
      {...sliderProps}
      value={value}
      quantity={toQuantity(value, units)}
      previousValueText={form.changedFields.includes(name) ? deviceValueText : undefined}
      isDisabled={isDisabled}
      onChange={(newValue) => form.editSettings({ [name]: newValue })}
    />
  );
}

function AlarmCard(props: SliderCardProps) {
  const { cautionRangeNm, cautionAltFt } = useSettings((settings) => settings.alerts);
  return (
    <Card style={styles.alarmCard}>
      <DeviceSlider name="alarmRangeNm" {...props} />
      <DeviceSlider name="alarmAltFt" {...props} />
      <Button
        label="Copy from app thresholds"
        variant="tonal"
        icon={Copy}
        isDisabled={props.isDisabled}
        onPress={() =>
          props.form.editSettings({ alarmRangeNm: cautionRangeNm, alarmAltFt: cautionAltFt })
        }
      />
    </Card>
  );
}

function OutputCard(props: SliderCardProps) {
  return (
    <Card style={styles.outputCard}>
      <DeviceSlider name="volume" {...props} />
      <DeviceSlider name="ledBrightness" {...props} />
    </Card>
  );
}

function AlertDeviceEditor({ deviceSettings }: { deviceSettings: AlertDeviceSettings }) {
  const { connection, isWriting } = useAlertDevice();
  const hasTwoColumns = useHasTwoColumns();
  const form = useAlertDeviceForm(deviceSettings);
  const isDisabled = connection !== 'connected' || isWriting;

  const writeControls = (
    <>
      {form.notice && <InlineMessage {...form.notice} />}
      <Button
        label="Write to device"
        isBusy={isWriting}
        isDisabled={isDisabled}
        onPress={() => void form.writeSettings()}
      />
    </>
  );
  return (
    <Screen
      maxContentWidth={MAX_TWO_COLUMN_WIDTH}
      header={HEADER}
      footer={!hasTwoColumns && writeControls}
    >
      <ScreenScrollView>
        <ScreenColumns
          first={
            <>
              <AlertDeviceStatusCard />
              <AlarmCard form={form} isDisabled={isDisabled} />
            </>
          }
          second={
            <>
              <OutputCard form={form} isDisabled={isDisabled} />
              {hasTwoColumns && writeControls}
            </>
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}

function UnreadSettingsCard() {
  return (
    <ListCard>
      {Object.values(ALERT_DEVICE_FIELDS).map(({ title }) => (
        <ListRow key={title} title={title} value="Not read yet" />
      ))}
    </ListCard>
  );
}

export function AlertDeviceScreen() {
  const { settings } = useAlertDevice();
  useAlertDevicePolling(true);
  if (settings !== null) return <AlertDeviceEditor deviceSettings={settings} />;
  return (
    <Screen maxContentWidth={MAX_TWO_COLUMN_WIDTH} header={HEADER}>
      <ScreenScrollView>
        <ScreenColumns first={<AlertDeviceStatusCard />} second={<UnreadSettingsCard />} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  alarmCard: { gap: 4 },
  outputCard: { gap: 4, paddingBottom: 8 },
});

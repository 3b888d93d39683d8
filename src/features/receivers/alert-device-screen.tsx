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
  Screen,
  ScreenScrollView,
  SliderRow,
} from '../../ui';
import { ALERT_DEVICE_FIELDS } from './alert-device-fields';
import { AlertDeviceStatusCard } from './alert-device-status-card';
import { useAlertDevice, useAlertDevicePolling } from './use-alert-device';
import { useAlertDeviceForm, type AlertDeviceForm } from './use-alert-device-form';

const HEADER = <BackHeader title="Alert device" />;

interface DeviceSliderProps {
  name: keyof AlertDeviceSettings;
  form: AlertDeviceForm;
  isDisabled: boolean;
}

function DeviceSlider({ name, form, isDisabled }: DeviceSliderProps) {
  const units = useUnits();
  const { toQuantity, ...sliderProps } = ALERT_DEVICE_FIELDS[name];
  const value = form.editedSettings[name];
  const deviceValueText = `on device ${toQuantity(form.deviceSettings[name], units).value}`;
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

function AlertDeviceEditor({ deviceSettings }: { deviceSettings: AlertDeviceSettings }) {
  const { connection, isWriting } = useAlertDevice();
  const { cautionRangeNm, cautionAltFt } = useSettings((settings) => settings.alerts);
  const form = useAlertDeviceForm(deviceSettings);
  const isDisabled = connection !== 'connected' || isWriting;

  const footer = (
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
    <Screen header={HEADER} footer={footer}>
      <ScreenScrollView>
        <AlertDeviceStatusCard />
        <Card style={styles.sliderCard}>
          <DeviceSlider name="alarmRangeNm" form={form} isDisabled={isDisabled} />
          <DeviceSlider name="alarmAltFt" form={form} isDisabled={isDisabled} />
          <Button
            label="Copy from app thresholds"
            variant="tonal"
            icon={Copy}
            isDisabled={isDisabled}
            onPress={() =>
              form.editSettings({ alarmRangeNm: cautionRangeNm, alarmAltFt: cautionAltFt })
            }
          />
        </Card>
        <Card style={styles.sliderCard}>
          <DeviceSlider name="volume" form={form} isDisabled={isDisabled} />
          <DeviceSlider name="ledBrightness" form={form} isDisabled={isDisabled} />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

export function AlertDeviceScreen() {
  const { settings } = useAlertDevice();
  useAlertDevicePolling(true);
  if (settings !== null) return <AlertDeviceEditor deviceSettings={settings} />;
  return (
    <Screen header={HEADER}>
      <ScreenScrollView>
        <AlertDeviceStatusCard />
        <ListCard>
          {Object.values(ALERT_DEVICE_FIELDS).map(({ title }) => (
            <ListRow key={title} title={title} value="Not read yet" />
          ))}
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sliderCard: { gap: 4 },
});

import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ListCard, RowMessage, SectionHeader } from '../../ui';
import { useAlertForm } from './alert-form';
import { AlertSwitchRow } from './alert-form-rows';

export function TrafficSection() {
  const [aircraftEnabled, dronesEnabled] = useWatch({
    control: useAlertForm().control,
    name: ['aircraftEnabled', 'dronesEnabled'],
  });
  return (
    <>
      <SectionHeader title="Traffic" />
      <ListCard>
        <AlertSwitchRow name="aircraftEnabled" title="Alert for aircraft" />
        <View>
          <AlertSwitchRow name="dronesEnabled" title="Alert for drones" />
          {!aircraftEnabled && !dronesEnabled && (
            <RowMessage kind="caution" message="With both off, no traffic will alert you." />
          )}
        </View>
        <AlertSwitchRow
          name="groundTrafficEnabled"
          title="Alert for ground traffic"
          subtitle="Taxiing aircraft and airport vehicles"
        />
        <AlertSwitchRow
          name="predictionEnabled"
          title="Predict converging traffic"
          subtitle="Up to 45 s before it becomes a warning"
        />
      </ListCard>
    </>
  );
}

import Plane from 'lucide-react-native/icons/plane';

import { hasDroneId } from '../../../core/alerts/exemptions';
import type { Target } from '../../../core/traffic/target';
import { useRuntime, useServices } from '../../../providers/app-context';
import { useSettings } from '../../../providers/use-runtime-state';
import { Button, closeSheet, RaisedCard, SwitchRow } from '../../../ui';

/** Marks the target as the user's own. A target without a lasting ID cannot be marked. */
export function OwnershipControl({ target }: { target: Target }) {
  if (target.uasId !== null) return <OwnDroneSwitch uasId={target.uasId} target={target} />;
  if (target.icao === null || target.isAddressTemporary) return null;
  return <OwnAircraftButton icao={target.icao} name={target.callsign ?? target.icao} />;
}

function OwnDroneSwitch({ uasId, target }: { uasId: string; target: Target }) {
  const { updateSettings } = useRuntime().settings;
  const isTargetId = (id: string) => hasDroneId(target, id);
  const isOwnDrone = useSettings((settings) => settings.alerts.ownDroneIds.some(isTargetId));

  function setIsOwnDrone(isOn: boolean): void {
    void updateSettings(({ alerts }) => {
      const otherIds = alerts.ownDroneIds.filter((id) => !isTargetId(id));
      return { alerts: { ...alerts, ownDroneIds: isOn ? [...otherIds, uasId] : otherIds } };
    });
  }

  return (
    <RaisedCard>
      <SwitchRow
        title="This is my drone"
        subtitle="No alerts for it, only for traffic near it"
        isOn={isOwnDrone}
        onChange={setIsOwnDrone}
      />
    </RaisedCard>
  );
}

function OwnAircraftButton({ icao, name }: { icao: string; name: string }) {
  const { updateSettings } = useRuntime().settings;
  const { dialogs } = useServices();

  async function saveOwnAircraft(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Is ${name} your aircraft?`,
      message:
        'It will no longer be shown or cause alerts. You can undo this in Settings, under Alerts.',
      confirmLabel: 'It’s mine',
      cancelLabel: 'Cancel',
      isDestructive: false,
    });
    if (!isConfirmed) return;
    closeSheet();
    const isSaved = await updateSettings(({ alerts }) => ({
      alerts: { ...alerts, ownAircraftAddresses: [...alerts.ownAircraftAddresses, icao] },
    }));
    if (isSaved) dialogs.showToast(`${name} saved as your aircraft`, 'success');
  }

  return (
    <Button
      variant="tonal"
      icon={Plane}
      label="This is my aircraft"
      onPress={() => void saveOwnAircraft()}
    />
  );
}

import { getLengthInputUnit } from '../../core/units/quantity-input';
import { useUnits } from '../../providers/use-runtime-state';
import { ListCard, SectionHeader } from '../../ui';
import { AlertQuantityRow } from './alert-form-rows';
import { IdentifierList } from './identifier-list';

export function OwnTrafficSection() {
  const units = useUnits();
  return (
    <>
      <SectionHeader title="My drones" />
      <ListCard>
        <IdentifierList
          listName="ownDroneIds"
          inputName="newDroneId"
          inputLabel="Serial number"
          addLabel="Add drone"
          description="Your own drone doesn't alert you, and traffic near it does. Add its Remote ID serial number."
        />
        <AlertQuantityRow
          name="plannedHeightFt"
          title="Planned height"
          subtitle="Raises the alerts for a drone that this phone can't receive"
          placeholder="None"
          unit={getLengthInputUnit(units)}
        />
      </ListCard>
      <SectionHeader title="My aircraft" />
      <ListCard>
        <IdentifierList
          listName="ownAircraftAddresses"
          inputName="newAircraftAddress"
          inputLabel="ICAO address"
          addLabel="Add aircraft"
          description="Your own aircraft isn't shown as traffic. Add the Mode S hex code from its registration."
        />
      </ListCard>
    </>
  );
}

import { convertAddressToNNumber } from '../../core/settings/n-number';
import { getLengthInputUnit } from '../../core/units/quantity-input';
import { useUnits } from '../../providers/use-runtime-state';
import { ListCard, SectionHeader } from '../../ui';
import { AlertQuantityRow } from './alert-form-rows';
import { normalizeAircraftAddress, normalizeIdentifier } from './alert-form-values';
import { IdentifierList } from './identifier-list';

function describeAircraft(address: string) {
  const nNumber = convertAddressToNNumber(address);
  return nNumber === null
    ? { title: address, subtitle: 'ICAO address' }
    : { title: nNumber, subtitle: `ICAO address ${address}` };
}

export function OwnDronesSection() {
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
          description="Your own drone won’t alert you, but traffic near it will. Add its Remote ID serial number."
          normalizeText={normalizeIdentifier}
          describeIdentifier={(uasId) => ({ title: uasId })}
        />
        <AlertQuantityRow
          name="plannedHeightFt"
          title="Planned height"
          subtitle="Extends alerts upward, for a drone that isn’t detected"
          placeholder="0"
          unit={getLengthInputUnit(units)}
        />
      </ListCard>
    </>
  );
}

export function OwnAircraftSection() {
  return (
    <>
      <SectionHeader title="My aircraft" />
      <ListCard>
        <IdentifierList
          listName="ownAircraftAddresses"
          inputName="newAircraftAddress"
          inputLabel="Tail number"
          addLabel="Add aircraft"
          description="Your own aircraft isn’t shown as traffic. Add its tail number or, outside the US, its ICAO address."
          normalizeText={normalizeAircraftAddress}
          describeIdentifier={describeAircraft}
        />
      </ListCard>
    </>
  );
}

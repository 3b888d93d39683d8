import Route from 'lucide-react-native/icons/route';

import { listOperatorFields } from '../../core/sightings/record-fields';
import type { Observation } from '../../core/sightings/sighting';
import { useUnits } from '../../providers/use-runtime-state';
import { DividedRows, Icon, ListRow } from '../../ui';
import { FieldRows } from './field-rows';
import { useOpenDirections } from './use-open-directions';

export function OperatorRows({ observation }: { observation: Observation }) {
  const units = useUnits();
  const openDirections = useOpenDirections();
  const { operator } = observation;
  return (
    <DividedRows>
      <FieldRows fields={listOperatorFields(observation, units)} />
      {operator && (
        <ListRow
          title="Get directions"
          trailing={<Icon icon={Route} color="accent" />}
          onPress={() => openDirections(operator.position)}
        />
      )}
    </DividedRows>
  );
}

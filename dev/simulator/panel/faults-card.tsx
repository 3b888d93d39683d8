import { useState } from 'react';
import { useStore } from 'zustand';

import { Card, SegmentedControl, Text } from '../../../src/ui';
import {
  FAULT_GROUP_NAMES,
  FAULT_LABELS,
  listFaultNames,
  type FaultGroup,
  type FaultName,
} from '../faults/faults';
import type { Simulator } from '../simulator';
import { Chip, ChipGroup } from './chip';

export function FaultsCard({ simulator }: { simulator: Simulator }) {
  const activeFaults = useStore(simulator.state, (state) => state.faults);
  const [selectedGroup, setSelectedGroup] = useState<FaultGroup>('Traffic');
  const groupOptions = FAULT_GROUP_NAMES.map((group) => {
    const activeCount = listFaultNames(group).filter((name) => activeFaults.includes(name)).length;
    return { value: group, label: activeCount === 0 ? group : `${group} (${activeCount})` };
  });

  function toggleFault(name: FaultName): void {
    const isActive = !activeFaults.includes(name);
    simulator.setFaultActive(name, isActive);
    // A running app would report a lost receiver, not an absent one.
    if (name === 'noReceiver' && isActive) simulator.restartWithSource(simulator.source);
  }

  return (
    <Card style={{ gap: 8 }}>
      <Text role="heading" variant="overline" color="textSecondary">
        Faults
      </Text>
      <SegmentedControl
        accessibilityLabel="Fault group"
        options={groupOptions}
        selectedValue={selectedGroup}
        onChange={setSelectedGroup}
      />
      <ChipGroup>
        {listFaultNames(selectedGroup).map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={FAULT_LABELS[name]}
            isChecked={activeFaults.includes(name)}
            onPress={() => toggleFault(name)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

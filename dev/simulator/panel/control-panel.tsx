import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Card, Text } from '../../../src/ui';
import { FAULT_LABELS, FAULT_NAMES, type FaultName } from '../faults/faults';
import { SCENARIO_NAMES, SCENARIOS } from '../scenarios';
import type { Simulator, TrafficSource } from '../simulator';
import { Chip } from './chip';

interface ControlPanelProps {
  simulator: Simulator;
  /** The chips of the sources that only this entry point offers. */
  extraSources: ReactNode;
}

function describeSource(source: TrafficSource): string {
  switch (source.type) {
    case 'scenario':
      return SCENARIOS[source.name].description;
    case 'recording':
      return `Playing ${source.fileName}.`;
    case 'realRadios':
      return 'Traffic comes from this phone’s Bluetooth and Wi-Fi.';
  }
}

function PlaybackStatus({ simulator }: { simulator: Simulator }) {
  const elapsedS = useStore(simulator.state, ({ elapsedMs }) => Math.floor(elapsedMs / 1000));
  const hasOrigin = useStore(simulator.state, ({ origin }) => origin !== null);
  return (
    <View>
      <View style={styles.statusRow}>
        <Text variant="metric" isNumeric>
          {Math.floor(elapsedS / 60)}:{String(elapsedS % 60).padStart(2, '0')}
        </Text>
        <Button
          label="Restart"
          variant="link"
          icon={RotateCcw}
          onPress={() => simulator.restartWithSource(simulator.source)}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {hasOrigin ? describeSource(simulator.source) : 'Waiting for this phone’s position.'}
      </Text>
    </View>
  );
}

export function ControlPanel({ simulator, extraSources }: ControlPanelProps) {
  const { source } = simulator;
  const faults = useStore(simulator.state, (state) => state.faults);

  function toggleFault(name: FaultName): void {
    const isActive = !faults.includes(name);
    simulator.setFaultActive(name, isActive);
    // A running app would report a lost receiver, not an absent one.
    if (name === 'noReceiver' && isActive) simulator.restartWithSource(source);
  }

  return (
    <>
      <Card style={styles.card}>
        <Text role="heading" variant="overline" color="textSecondary">
          Scenario
        </Text>
        <View role="radiogroup" aria-label="Scenario" style={styles.chips}>
          {SCENARIO_NAMES.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={SCENARIOS[name].label}
              isChecked={source.type === 'scenario' && source.name === name}
              onPress={() => simulator.restartWithSource({ type: 'scenario', name })}
            />
          ))}
          {extraSources}
        </View>
        <PlaybackStatus simulator={simulator} />
      </Card>
      <Card style={styles.card}>
        <Text role="heading" variant="overline" color="textSecondary">
          Faults
        </Text>
        <View style={styles.chips}>
          {FAULT_NAMES.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={FAULT_LABELS[name]}
              isChecked={faults.includes(name)}
              onPress={() => toggleFault(name)}
            />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  statusRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

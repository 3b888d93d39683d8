import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card, Divider, IconButton, Text } from '../../../src/ui';
import { SCENARIO_NAMES, SCENARIOS } from '../scenarios';
import type { Simulator, SimulatorState, TrafficSource } from '../simulator';
import { Chip, ChipGroup } from './chip';
import { FaultsCard } from './faults-card';

export interface ControlPanelProps {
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

function describePlayback(source: TrafficSource, { origin, elapsedMs }: SimulatorState): string {
  if (origin === null) return 'Waiting for this phone’s position.';
  return elapsedMs === 0 ? 'Traffic starts when onboarding is complete.' : describeSource(source);
}

function PlaybackStatus({ simulator }: { simulator: Simulator }) {
  const elapsedS = useStore(simulator.state, ({ elapsedMs }) => Math.floor(elapsedMs / 1000));
  const description = useStore(simulator.state, (state) =>
    describePlayback(simulator.source, state),
  );
  return (
    <View style={styles.statusRow}>
      <Text variant="metric" isNumeric>
        {Math.floor(elapsedS / 60)}:{String(elapsedS % 60).padStart(2, '0')}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.description}>
        {description}
      </Text>
      <IconButton
        accessibilityLabel="Restart"
        icon={RotateCcw}
        onPress={() => simulator.restartWithSource(simulator.source)}
      />
    </View>
  );
}

export function ControlPanel({ simulator, extraSources }: ControlPanelProps) {
  const { source } = simulator;
  return (
    <>
      <Card style={styles.card}>
        <Text role="heading" variant="overline" color="textSecondary">
          Scenario
        </Text>
        <ChipGroup role="radiogroup" aria-label="Scenario">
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
        </ChipGroup>
        <Divider />
        <PlaybackStatus simulator={simulator} />
      </Card>
      <FaultsCard simulator={simulator} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 8 },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  description: { flex: 1 },
});

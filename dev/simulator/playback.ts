import type { SettingsStore } from '../../src/runtime/settings-store';
import type { Clock, Unsubscribe } from '../../src/services/system';
import { emitInputEvent, type InputEvent } from './inputs/input-event';
import type { SimulatedInputs } from './inputs/simulated-inputs';
import { parseRecording, type RecordingEvent } from './recording/parse-recording';
import { SCENARIOS } from './scenarios';
import { generateEvents, TICK_MS } from './scenarios/generate-events';
import { applyScenarioSettings, type ScenarioOrigin } from './scenarios/scenario';
import { applySettingsOverrides } from './settings-overrides';
import type { Simulator, TrafficSource } from './simulator';

/** After a longer gap between ticks, as in the background, playback continues where it stopped. */
const MAX_STEP_MS = 2000;

type EventReader = (startMs: number, endMs: number) => (InputEvent | RecordingEvent)[];

function createEventReader(source: TrafficSource, origin: ScenarioOrigin): EventReader {
  if (source.type === 'scenario') {
    return (startMs, endMs) => generateEvents(SCENARIOS[source.name], startMs, endMs, origin);
  }
  const events = source.type === 'recording' ? parseRecording(source.text) : [];
  return (startMs, endMs) => events.filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs);
}

interface PlaybackOptions {
  simulator: Simulator;
  clock: Clock;
  inputs: SimulatedInputs;
  settings: SettingsStore;
}

/** Plays the simulator's source into `inputs`, from the moment that onboarding is complete. */
export function startPlayback({
  simulator,
  clock,
  inputs,
  settings,
}: PlaybackOptions): Unsubscribe {
  const { source, state } = simulator;
  let readEvents: EventReader | undefined;
  let lastTickAtMs = clock.getMonotonicMs();

  function openSource(origin: ScenarioOrigin): EventReader {
    const scenario = source.type === 'scenario' ? SCENARIOS[source.name] : {};
    void settings.updateSettings(({ alerts }) => ({
      alerts: applyScenarioSettings(alerts, scenario, origin),
    }));
    return createEventReader(source, origin);
  }

  function emitEvent(event: InputEvent | RecordingEvent): void {
    if (event.type === 'settings') {
      void settings.updateSettings((current) =>
        applySettingsOverrides(current, { alerts: event.alertSettings }),
      );
    } else {
      emitInputEvent(inputs, event);
    }
  }

  return clock.startInterval(() => {
    const stepMs = Math.min(clock.getMonotonicMs() - lastTickAtMs, MAX_STEP_MS);
    lastTickAtMs = clock.getMonotonicMs();
    const { origin, elapsedMs } = state.getState();
    if (origin === null || !settings.state.getState().hasCompletedOnboarding) return;

    readEvents ??= openSource(origin);
    readEvents(elapsedMs, elapsedMs + stepMs).forEach(emitEvent);
    state.setState({ elapsedMs: elapsedMs + stepMs });
  }, TICK_MS);
}

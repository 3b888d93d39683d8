import { useEffect, useState, type ReactNode } from 'react';

import { useRuntime } from '../../src/providers/app-context';
import { registerApp } from '../../src/register-app';
import type { Runtime } from '../../src/runtime/create-runtime';
import { storeSampleHistory } from '../fakes/history/sample-history';
import { createSimulatedInputs } from '../simulator/inputs/simulated-inputs';
import { SimulatorOverlay } from '../simulator/panel/simulator-overlay';
import { startPlayback } from '../simulator/playback';
import { applySettingsOverrides } from '../simulator/settings-overrides';
import { createSimulatedClock, type SimulatedClock } from '../simulator/simulated-clock';
import { createSimulator, DEFAULT_SIMULATOR_CONFIG } from '../simulator/simulator';
import { createBrowserServices } from './create-browser-services';
import { RecordingPicker } from './host/recording-picker';
import { imitateFontScale } from './phone-shell/font-scale';
import { PhoneShell } from './phone-shell/phone-shell';
import type { PreviewHandle } from './preview-globals';
import { usePreviewFonts } from './use-preview-fonts';

const CLOCK_RESOLUTION_MS = 50;
const MAX_CLOCK_STEP_MS = 1000;

function followRealTime(clock: SimulatedClock): void {
  let lastTickAtMs = performance.now();
  setInterval(() => {
    const nowMs = performance.now();
    // The limit keeps a suspended tab from replaying hours of traffic when it resumes.
    const stepMs = Math.min(nowMs - lastTickAtMs, MAX_CLOCK_STEP_MS);
    lastTickAtMs = nowMs;
    clock.advanceTime(stepMs);
  }, CLOCK_RESOLUTION_MS);
}

/** Yields between steps, so that the asynchronous work that a timer starts can proceed. */
async function fastForward(clock: SimulatedClock, durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= MAX_CLOCK_STEP_MS) {
    clock.advanceTime(Math.min(remainingMs, MAX_CLOCK_STEP_MS));
    await new Promise((resolve) => setTimeout(resolve));
  }
}

export function registerPreviewApp(): void {
  const automation = window.automationOptions;
  const clock = createSimulatedClock(automation ? undefined : Date.now());
  const inputs = createSimulatedInputs();
  const simulator = createSimulator({
    config: window.parent.simulatorConfig ?? DEFAULT_SIMULATOR_CONFIG,
    relaunchApp(config) {
      window.parent.simulatorConfig = config;
      window.location.reload();
    },
  });
  const preview: PreviewHandle = {
    simulator,
    services: createBrowserServices(simulator, clock, inputs),
    advanceTime: (durationMs) => fastForward(clock, durationMs),
  };

  async function startSimulation(runtime: Runtime): Promise<void> {
    const { settings } = runtime;
    startPlayback({ simulator, clock, inputs, settings });
    if (automation) {
      await settings.updateSettings((current) =>
        applySettingsOverrides(current, automation.settings),
      );
      await fastForward(clock, automation.timeMs);
    }
    if (automation?.isClockRunning ?? true) followRealTime(clock);
    preview.runtime = runtime;
    preview.storeSampleHistory = () => storeSampleHistory(runtime);
  }

  // A window too narrow for the host page has no sidebar.
  const simulatorOverlay = window === window.top && !automation && (
    <SimulatorOverlay
      simulator={simulator}
      extraSources={<RecordingPicker simulator={simulator} />}
    />
  );
  let simulationPromise: Promise<void> | undefined;

  function PreviewWrapper({ children }: { children: ReactNode }) {
    const runtime = useRuntime();
    const areFontsReady = usePreviewFonts();
    const [isStarted, setIsStarted] = useState(false);
    useEffect(() => {
      // Fast Refresh runs effects again.
      simulationPromise ??= startSimulation(runtime);
      void simulationPromise.then(() => setIsStarted(true));
    }, [runtime]);
    return (
      <PhoneShell>
        {isStarted && areFontsReady && children}
        {simulatorOverlay}
      </PhoneShell>
    );
  }

  window.preview = preview;
  if (automation && automation.fontScale !== 1) imitateFontScale(automation.fontScale);
  registerApp(preview.services, PreviewWrapper);
}

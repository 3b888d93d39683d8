import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '../core/settings/settings';
import type { Services } from '../services/services';
import { readSettings, writeSettings, writeSettingsBackup } from '../storage/settings-storage';
import type { ReadonlyStore } from './store';

/** Alerts start with the defaults when the first read takes longer than this. */
const READ_TIMEOUT_MS = 3000;

type SettingsChange = Partial<Settings> | ((current: Settings) => Partial<Settings>);

/** The reason that the settings in use can differ from those that the user saved. */
type SettingsLoadFailure = 'readFailed' | 'invalidValues';

export const LOAD_FAILURE_MESSAGES: Record<SettingsLoadFailure, string> = {
  readFailed: 'Settings did not load. Using defaults for now.',
  invalidValues: 'Damaged settings reset. Check them before flying.',
};

export interface SettingsStore {
  state: ReadonlyStore<Settings>;
  loadFailure: ReadonlyStore<SettingsLoadFailure | null>;
  /**
   * Applies `change` at once, then stores the settings. Resolves to false, after telling the user,
   * when the write fails.
   */
  updateSettings: (change: SettingsChange) => Promise<boolean>;
}

function applyChange(settings: Settings, change: SettingsChange): Settings {
  return { ...settings, ...(typeof change === 'function' ? change(settings) : change) };
}

/** Never rejects. After a failed read, each update reads again before it writes anything. */
export async function loadSettingsStore({
  keyValueStore,
  dialogs,
  clock,
}: Pick<Services, 'keyValueStore' | 'dialogs' | 'clock'>): Promise<SettingsStore> {
  const state = createStore<Settings>(() => DEFAULT_SETTINGS);
  const loadFailure = createStore<SettingsLoadFailure | null>(() => 'readFailed');
  const enqueueOperation = pLimit(1);
  const changesBeforeLoad: SettingsChange[] = [];
  let jsonToBackUp: string | null = null;

  const isLoaded = () => loadFailure.getState() !== 'readFailed';

  async function loadSettings(): Promise<void> {
    const stored = await readSettings(keyValueStore);
    jsonToBackUp = stored.jsonToBackUp;
    loadFailure.setState(stored.hasInvalidValues ? 'invalidValues' : null);
    state.setState(changesBeforeLoad.reduce(applyChange, stored.settings));
  }

  async function storeSettings(): Promise<void> {
    if (!isLoaded()) await loadSettings();
    if (jsonToBackUp !== null) await writeSettingsBackup(keyValueStore, jsonToBackUp);
    jsonToBackUp = null;
    await writeSettings(keyValueStore, state.getState());
  }

  async function updateSettings(change: SettingsChange): Promise<boolean> {
    if (!isLoaded()) changesBeforeLoad.push(change);
    state.setState(change);
    try {
      await enqueueOperation(storeSettings);
      return true;
    } catch {
      dialogs.showToast('Could not save. Kept until the app closes.', 'error');
      return false;
    }
  }

  await new Promise<void>((resolve) => {
    const cancelTimeout = clock.startTimeout(resolve, READ_TIMEOUT_MS);
    // A rejection leaves `loadFailure` at `readFailed`, which is reported below.
    void Promise.allSettled([enqueueOperation(loadSettings)]).then(() => {
      cancelTimeout();
      resolve();
    });
  });

  const failure = loadFailure.getState();
  if (failure !== null) dialogs.showToast(LOAD_FAILURE_MESSAGES[failure], 'error');
  // Storing the repaired settings keeps the message from repeating at each start.
  if (failure === 'invalidValues') void updateSettings({});

  return { state, loadFailure, updateSettings };
}

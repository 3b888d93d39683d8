import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Settings } from '../core/settings/settings';
import type { Services } from '../services/services';
import { readSettings, writeSettings } from '../storage/settings-storage';
import type { ReadonlyStore } from './store';

type SettingsChange = Partial<Settings> | ((current: Settings) => Partial<Settings>);

export interface SettingsStore {
  state: ReadonlyStore<Settings>;
  /**
   * Applies `change` at once, then stores the settings. Resolves to false, after telling the user,
   * when the write fails.
   */
  updateSettings: (change: SettingsChange) => Promise<boolean>;
}

export async function loadSettingsStore({
  keyValueStore,
  dialogs,
}: Pick<Services, 'keyValueStore' | 'dialogs'>): Promise<SettingsStore> {
  const storedSettings = await readSettings(keyValueStore);
  const state = createStore<Settings>(() => storedSettings);
  const enqueueWrite = pLimit(1);

  return {
    state,
    async updateSettings(change) {
      state.setState(change);
      try {
        await enqueueWrite(() => writeSettings(keyValueStore, state.getState()));
        return true;
      } catch {
        dialogs.showToast('Could not save. This change lasts until the app closes.', 'error');
        return false;
      }
    },
  };
}

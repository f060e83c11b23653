import type { SettingsStore } from '../clients/settingsStore';
import { createSerialQueue } from '../entities/serialQueue';
import { DEFAULT_SETTINGS, parseSettings, type Settings } from '../entities/settings';

export type SettingsService = {
  getSettings: () => Settings;
  /** Takes effect only after the store has accepted the write. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  /** Returns the function that removes `listener`. */
  addListener: (listener: () => void) => () => void;
};

const loadSettings = async (settingsStore: SettingsStore): Promise<Settings> => {
  try {
    return parseSettings(JSON.parse((await settingsStore.readSettings()) ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
};

export const createSettingsService = async (settingsStore: SettingsStore): Promise<SettingsService> => {
  let settings = await loadSettings(settingsStore);
  const listeners = new Set<() => void>();
  const enqueueTask = createSerialQueue();

  return {
    getSettings: () => settings,

    updateSettings: (changes) =>
      enqueueTask(async () => {
        const nextSettings = parseSettings({ ...settings, ...changes });
        await settingsStore.writeSettings(JSON.stringify(nextSettings));
        settings = nextSettings;
        listeners.forEach((listener) => listener());
      }),

    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

import type { SettingsStore } from '../clients/settingsStore';
import { createObservable } from '../entities/observable';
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
  const settings = createObservable(await loadSettings(settingsStore));
  const enqueueTask = createSerialQueue();

  return {
    getSettings: settings.getValue,
    addListener: settings.addListener,
    updateSettings: (changes) =>
      enqueueTask(async () => {
        const nextSettings = parseSettings({ ...settings.getValue(), ...changes });
        await settingsStore.writeSettings(JSON.stringify(nextSettings));
        settings.setValue(nextSettings);
      }),
  };
};

// Only the default export's storage is excluded from iCloud backups.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SettingsStore } from '../../clients/settingsStore';

const STORAGE_KEY = 'settings';

export const createSettingsStore = (): SettingsStore => ({
  readSettings: () => AsyncStorage.getItem(STORAGE_KEY),
  writeSettings: (json) => AsyncStorage.setItem(STORAGE_KEY, json),
});

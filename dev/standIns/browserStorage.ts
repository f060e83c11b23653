import type { SecretStore } from '../../src/clients/secretStore';
import type { SettingsStore } from '../../src/clients/settingsStore';
import { addPanelSwitch } from '../panel';

const keychainSwitch = addPanelSwitch('Keychain', ['works', 'refuses']);

const getKeychain = (): Storage => {
  if (keychainSwitch.getValue() === 'refuses') throw new Error('Keychain access refused (developer panel)');
  return localStorage;
};

export const settingsStore: SettingsStore = {
  readSettings: async () => localStorage.getItem('settings'),
  writeSettings: async (json) => localStorage.setItem('settings', json),
};

export const secretStore: SecretStore = {
  readSecret: async (name) => getKeychain().getItem(`secret:${name}`),
  writeSecret: async (name, value) => getKeychain().setItem(`secret:${name}`, value),
  deleteSecret: async (name) => getKeychain().removeItem(`secret:${name}`),
};

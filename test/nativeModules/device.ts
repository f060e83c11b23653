import { NativeModules } from 'react-native';

const storedItems = new Map();
const keychainEntries = new Map();

export const nativeAsyncStorage = {
  legacy_multiGet: jest.fn(async (keys) => keys.map((key) => [key, storedItems.get(key) ?? null])),
  legacy_multiSet: jest.fn(async (entries) => entries.forEach(([key, value]) => storedItems.set(key, value))),
};

export const nativeKeychain = {
  getConstants: () => ({}),
  getGenericPasswordForOptions: jest.fn(async ({ service }) => keychainEntries.get(service) ?? false),
  resetGenericPasswordForOptions: async ({ service }) => keychainEntries.delete(service),
  setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
    if (!username || !password) throw new Error('you passed empty or null username/password');
    keychainEntries.set(service, { username, password });
    return { service };
  }),
};

export const nativeBiometrics = {
  isSensorAvailable: jest.fn(async () => ({ available: true })),
  simplePrompt: jest.fn(async () => ({ success: true })),
};

export const nativeHaptics = { trigger: jest.fn() };

export const nativeNetInfo = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(),
  getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true })),
};

Object.assign(NativeModules, {
  RNAsyncStorage: nativeAsyncStorage,
  RNKeychainManager: nativeKeychain,
  ReactNativeBiometrics: nativeBiometrics,
  RNHapticFeedback: nativeHaptics,
  RNCNetInfo: nativeNetInfo,
});

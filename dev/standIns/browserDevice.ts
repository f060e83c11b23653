import type { AppStateMonitor } from '../../src/clients/appStateMonitor';
import type { Biometrics } from '../../src/clients/biometrics';
import type { Haptics } from '../../src/clients/haptics';
import type { NetworkMonitor } from '../../src/clients/networkMonitor';
import { addPanelSwitch } from '../panel';

const networkSwitch = addPanelSwitch('Network', ['online', 'offline']);
const appStateSwitch = addPanelSwitch('App state', ['active', 'inactive', 'background']);
const screenLockSwitch = addPanelSwitch('Screen lock', ['biometric', 'passcode', 'none', 'sensor error']);
const promptSwitch = addPanelSwitch('Prompt result', ['accepted', 'cancelled', 'error']);

export const networkMonitor: NetworkMonitor = { isOffline: async () => networkSwitch.getValue() === 'offline' };

export const appStateMonitor: AppStateMonitor = {
  addListener: (listener) => appStateSwitch.addListener(() => listener(appStateSwitch.getValue())),
};

export const biometrics: Biometrics = {
  getScreenLockKind: async () => {
    const kind = screenLockSwitch.getValue();
    if (kind === 'sensor error') throw new Error('Sensor unavailable (developer panel)');
    return kind;
  },
  authenticateOwner: async () => {
    if (promptSwitch.getValue() === 'error') throw new Error('Prompt failed (developer panel)');
    return promptSwitch.getValue() === 'accepted';
  },
};

/** A browser has no haptic engine. */
export const haptics: Haptics = { triggerPulse: () => undefined };

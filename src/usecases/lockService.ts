import type { AppLifecycleState } from '../clients/appStateMonitor';
import { createObservable } from '../entities/observable';
import { createUserError } from '../entities/userError';
import type { Dependencies } from './dependencies';

/**
 * `covered`: not in the foreground, and opens without a prompt if it returns in time.
 * `screenLockRemoved`: the lock was turned off because the device has no screen lock, and the user has yet to be told.
 */
export type LockStatus = 'unlocked' | 'covered' | 'locked' | 'screenLockRemoved';
export type LockState = { isEnabled: boolean; status: LockStatus };

export type LockService = {
  getLockState: () => LockState;
  /** Returns the function that removes `listener`. */
  addListener: (listener: () => void) => () => void;
  areBiometricsAvailable: () => Promise<boolean>;
  /** The app stays locked if the prompt is cancelled, and also if this rejects. */
  unlockApp: () => Promise<void>;
  /** Prompts in both directions, and changes nothing if the prompt is cancelled. */
  setLockEnabled: (isEnabled: boolean) => Promise<void>;
};

const BACKGROUND_TIMEOUT_SECONDS = 60;

export const createLockService = async ({
  appStateMonitor,
  biometrics,
  clock,
  deviceSettingRepository,
  writeQueue,
}: Dependencies<
  'appStateMonitor' | 'biometrics' | 'clock' | 'deviceSettingRepository' | 'writeQueue'
>): Promise<LockService> => {
  const isEnabledAtLaunch = await deviceSettingRepository.isLockEnabled();
  const state = createObservable<LockState>({
    isEnabled: isEnabledAtLaunch,
    status: isEnabledAtLaunch ? 'locked' : 'unlocked',
  });
  let appState: AppLifecycleState = 'active';
  let backgroundedAtSeconds: number | null = null;
  let isPrompting = false;

  const setStatus = (status: LockStatus): void => state.setValue({ ...state.getValue(), status });
  const getNowSeconds = (): number => clock.getCurrentInstant().epochSeconds;
  const findScreenLockKind = (): Promise<string | null> => biometrics.getScreenLockKind().catch(() => null);

  const applyAppState = (): void => {
    const elapsedSeconds = backgroundedAtSeconds === null ? 0 : getNowSeconds() - backgroundedAtSeconds;
    if (appState === 'active') backgroundedAtSeconds = null;
    const { isEnabled, status } = state.getValue();
    if (!isEnabled || status === 'locked') return;
    if (appState !== 'active') return setStatus('covered');
    // A negative duration means that the clock was set back.
    setStatus(elapsedSeconds > BACKGROUND_TIMEOUT_SECONDS || elapsedSeconds < 0 ? 'locked' : 'unlocked');
  };

  // The prompt itself makes the app inactive (iOS) or backgrounds it (Android), so changes apply after it closes.
  appStateMonitor.addListener((nextAppState) => {
    appState = nextAppState;
    if (appState === 'background') backgroundedAtSeconds ??= getNowSeconds();
    if (!isPrompting) applyAppState();
  });

  const promptOwner = async (promptMessage: string, onAuthenticated: () => unknown): Promise<void> => {
    if (isPrompting) return;
    isPrompting = true;
    try {
      if (!(await biometrics.authenticateOwner(promptMessage))) return;
      backgroundedAtSeconds = appState === 'background' ? getNowSeconds() : null;
      await onAuthenticated();
    } finally {
      isPrompting = false;
      applyAppState();
    }
  };

  const storeLockState = async (lockState: LockState): Promise<void> => {
    await writeQueue.enqueueWrite((batch) => deviceSettingRepository.setLockEnabled(batch, lockState.isEnabled));
    state.setValue(lockState);
  };

  const areBiometricsAvailable = async (): Promise<boolean> => (await findScreenLockKind()) === 'biometric';

  return {
    getLockState: state.getValue,
    addListener: state.addListener,
    areBiometricsAvailable,

    unlockApp: async () => {
      if (!state.getValue().isEnabled) return setStatus('unlocked');
      // Removing the screen lock took the passcode, and no prompt can succeed without one.
      if ((await findScreenLockKind()) === 'none')
        return storeLockState({ isEnabled: false, status: 'screenLockRemoved' });
      await promptOwner('Unlock Rowcall', () => setStatus('unlocked'));
    },

    setLockEnabled: async (isEnabled) => {
      if (isEnabled && !(await areBiometricsAvailable()))
        throw createUserError('Set up a fingerprint or face unlock on this device first.');
      await promptOwner(isEnabled ? 'Turn on the lock' : 'Turn off the lock', () =>
        storeLockState({ isEnabled, status: 'unlocked' }),
      );
    },
  };
};

export type ScreenLockKind = 'biometric' | 'passcode' | 'none';

export type Biometrics = {
  /** Resolves to `none` only if the device certainly has no screen lock. Rejects on a sensor error. */
  getScreenLockKind: () => Promise<ScreenLockKind>;
  /** Prompts for biometrics, with the device passcode as the fallback. Resolves to false on cancel. */
  authenticateOwner: (promptMessage: string) => Promise<boolean>;
};

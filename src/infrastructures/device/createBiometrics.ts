import ReactNativeBiometrics from 'react-native-biometrics';

import type { Biometrics } from '../../clients/biometrics';

/** The error that our Android patch reports from KeyguardManager, or the description of iOS's LAErrorPasscodeNotSet. */
const NO_SCREEN_LOCK_ERROR = /^DEVICE_NOT_SECURE$|com\.apple\.LocalAuthentication Code=-5\b/;

export const createBiometrics = (): Biometrics => {
  const biometricsOnly = new ReactNativeBiometrics();
  const biometricsOrPasscode = new ReactNativeBiometrics({ allowDeviceCredentials: true });

  return {
    getScreenLockKind: async () => {
      if ((await biometricsOnly.isSensorAvailable()).available) return 'biometric';
      const { available, error = 'unknown error' } = await biometricsOrPasscode.isSensorAvailable();
      if (available) return 'passcode';
      if (NO_SCREEN_LOCK_ERROR.test(error)) return 'none';
      throw new Error(`isSensorAvailable failed: ${error}`);
    },

    authenticateOwner: async (promptMessage) => (await biometricsOrPasscode.simplePrompt({ promptMessage })).success,
  };
};

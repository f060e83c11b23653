import { nativeBiometrics } from '../../../test/nativeModules/device';
import { createBiometrics } from './createBiometrics';

const biometrics = createBiometrics();

test('reports enrolled biometrics', async () => {
  nativeBiometrics.isSensorAvailable.mockResolvedValue({ available: true });
  expect(await biometrics.getScreenLockKind()).toBe('biometric');
});

test('reports a passcode without biometrics', async () => {
  nativeBiometrics.isSensorAvailable.mockImplementation(async ({ allowDeviceCredentials }) => ({
    available: allowDeviceCredentials,
  }));
  expect(await biometrics.getScreenLockKind()).toBe('passcode');
});

test.each(['DEVICE_NOT_SECURE', 'Error Domain=com.apple.LocalAuthentication Code=-5 "Passcode not set."'])(
  'reports no screen lock for %s',
  async (error) => {
    nativeBiometrics.isSensorAvailable.mockResolvedValue({ available: false, error });
    expect(await biometrics.getScreenLockKind()).toBe('none');
  },
);

test.each([
  'BIOMETRIC_ERROR_HW_UNAVAILABLE',
  'BIOMETRIC_ERROR_NONE_ENROLLED',
  'Error Domain=com.apple.LocalAuthentication Code=-50',
  undefined,
])('does not take the error %s for a missing screen lock', async (error) => {
  nativeBiometrics.isSensorAvailable.mockResolvedValue({ available: false, error });
  await expect(biometrics.getScreenLockKind()).rejects.toThrow('isSensorAvailable failed');
});

test('the prompt accepts the passcode', async () => {
  expect(await biometrics.authenticateOwner('Unlock')).toBe(true);
  expect(nativeBiometrics.simplePrompt.mock.lastCall[0]).toMatchObject({
    promptMessage: 'Unlock',
    allowDeviceCredentials: true,
  });
});

test('a cancelled prompt resolves to false', async () => {
  nativeBiometrics.simplePrompt.mockResolvedValueOnce({ success: false, error: 'User cancellation' });
  expect(await biometrics.authenticateOwner('Unlock')).toBe(false);
});

test('a lockout rejects', async () => {
  nativeBiometrics.simplePrompt.mockRejectedValueOnce(new Error('Too many attempts'));
  await expect(biometrics.authenticateOwner('Unlock')).rejects.toThrow('Too many attempts');
});

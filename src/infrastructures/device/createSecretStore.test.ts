import { nativeKeychain } from '../../../test/nativeModules/device';
import { createSecretStore } from './createSecretStore';

const store = createSecretStore();

test('keeps each secret in its own entry', async () => {
  await store.writeSecret('resendApiKey', 'first');
  await store.writeSecret('smtpPassword', 'second');
  expect([await store.readSecret('resendApiKey'), await store.readSecret('smtpPassword')]).toEqual(['first', 'second']);
});

test('restricts entries to this device', async () => {
  await store.writeSecret('smtpPassword', 'value');
  expect(nativeKeychain.setGenericPasswordForOptions.mock.lastCall[0].accessible).toBe(
    'AccessibleWhenUnlockedThisDeviceOnly',
  );
});

test('reads a deleted secret as null', async () => {
  await store.writeSecret('smtpPassword', 'value');
  await store.deleteSecret('smtpPassword');
  expect(await store.readSecret('smtpPassword')).toBeNull();
});

test('rejects when the keychain refuses a read', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'));
  await expect(store.readSecret('smtpPassword')).rejects.toThrow('errSecInteractionNotAllowed');
});

test('rejects when a write resolves to false', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(store.writeSecret('smtpPassword', 'value')).rejects.toThrow('returned false');
});

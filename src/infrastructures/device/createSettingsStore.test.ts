import { nativeAsyncStorage } from '../../../test/nativeModules/device';
import { createSettingsStore } from './createSettingsStore';

const store = createSettingsStore();

test('reads what was written', async () => {
  await store.writeSettings('{"clock":12}');
  expect(await store.readSettings()).toBe('{"clock":12}');
});

test('rejects when the write fails', async () => {
  nativeAsyncStorage.legacy_multiSet.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(store.writeSettings('{}')).rejects.toThrow('ENOSPC');
});

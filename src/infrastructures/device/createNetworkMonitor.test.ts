import { nativeNetInfo } from '../../../test/nativeModules/device';
import { createNetworkMonitor } from './createNetworkMonitor';

test.each([
  [true, false],
  [null, false],
  [false, true],
])('isConnected %s gives isOffline %s', async (isConnected, expected) => {
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'unknown', isConnected });
  expect(await createNetworkMonitor().isOffline()).toBe(expected);
});

test('makes no reachability request', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Unexpected request'));
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  await createNetworkMonitor().isOffline();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('treats a native failure as an unknown state', async () => {
  const monitor = createNetworkMonitor();
  await monitor.isOffline();
  nativeNetInfo.getCurrentState.mockRejectedValueOnce(new Error('SecurityException'));
  expect(await monitor.isOffline()).toBe(false);
});

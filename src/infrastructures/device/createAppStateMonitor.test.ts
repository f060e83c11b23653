import { AppState } from 'react-native';

import { createAppStateMonitor } from './createAppStateMonitor';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports the native state %s as %s', (nativeState, expected) => {
  const listener = jest.fn();
  createAppStateMonitor().addListener(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  emitChange(nativeState);
  expect(listener).toHaveBeenCalledWith(expected);
});

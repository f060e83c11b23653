import { createTestApp } from '../../test/support/createTestApp';

let app;
let biometrics;
beforeEach(async () => {
  app = await createTestApp();
  biometrics = app.clients.biometrics;
  await app.lockService.setLockEnabled(true);
});

const restartLock = async () => (await app.restartServices()).lockService;
const stayInBackground = (seconds) => {
  app.device.appState.setValue('background');
  app.clock.advanceSeconds(seconds);
  app.device.appState.setValue('active');
};
const rejectCall = async () => {
  throw new Error('Sensor error');
};

test('the app is locked at launch', async () => {
  expect((await restartLock()).getLockState()).toEqual({ isEnabled: true, status: 'locked' });
});

test('unreadable settings do not turn the lock off', async () => {
  app.device.settingsJson = '{broken';
  expect((await restartLock()).getLockState().status).toBe('locked');
});

test.each([
  [60, 'unlocked'],
  [61, 'locked'],
  [-1, 'locked'],
])('%d seconds in the background leave the app %s', (seconds, expected) => {
  stayInBackground(seconds);
  expect(app.lockService.getLockState().status).toBe(expected);
});

test('a short visit to the background does not unlock a locked app', () => {
  stayInBackground(120);
  stayInBackground(1);
  expect(app.lockService.getLockState().status).toBe('locked');
});

test.each(['inactive', 'background'])('the app is covered while %s', (appState) => {
  app.device.appState.setValue(appState);
  expect(app.lockService.getLockState().status).toBe('covered');
});

test('time spent inactive does not count', () => {
  app.device.appState.setValue('inactive');
  app.clock.advanceSeconds(600);
  app.device.appState.setValue('active');
  expect(app.lockService.getLockState().status).toBe('unlocked');
});

test('a slow passcode screen that backgrounds the app does not lock it again', async () => {
  stayInBackground(120);
  biometrics.authenticateOwner = async () => {
    app.device.appState.setValue('background');
    app.clock.advanceSeconds(120);
    return true;
  };
  await app.lockService.unlockApp();
  app.device.appState.setValue('active');
  expect(app.lockService.getLockState().status).toBe('unlocked');
});

test('a long absence during a cancelled prompt locks the app', async () => {
  biometrics.authenticateOwner = async () => {
    stayInBackground(600);
    return false;
  };
  await app.lockService.setLockEnabled(false);
  expect(app.lockService.getLockState()).toEqual({ isEnabled: true, status: 'locked' });
});

test('a cancelled prompt leaves the app locked', async () => {
  const lockService = await restartLock();
  biometrics.authenticateOwner = async () => false;
  await lockService.unlockApp();
  expect(lockService.getLockState().status).toBe('locked');
});

test('a sensor error leaves the app locked', async () => {
  const lockService = await restartLock();
  Object.assign(biometrics, { getScreenLockKind: rejectCall, authenticateOwner: rejectCall });
  await expect(lockService.unlockApp()).rejects.toThrow('Sensor error');
  expect(lockService.getLockState().status).toBe('locked');
});

test.each([
  [true, 'unlocked'],
  [false, 'locked'],
])('without fingerprints, a passcode result of %s leaves the app %s', async (isAccepted, expected) => {
  const lockService = await restartLock();
  Object.assign(biometrics, { getScreenLockKind: async () => 'passcode', authenticateOwner: async () => isAccepted });
  await lockService.unlockApp();
  expect(lockService.getLockState()).toEqual({ isEnabled: true, status: expected });
});

test('a device without a screen lock turns the lock off with an explanation', async () => {
  const lockService = await restartLock();
  biometrics.getScreenLockKind = async () => 'none';
  await lockService.unlockApp();
  expect(lockService.getLockState()).toEqual({ isEnabled: false, status: 'screenLockRemoved' });
});

test('a lock that was turned off stays off after a restart', async () => {
  await app.lockService.setLockEnabled(false);
  expect((await restartLock()).getLockState()).toEqual({ isEnabled: false, status: 'unlocked' });
});

test('the lock cannot be turned on without biometrics', async () => {
  await app.lockService.setLockEnabled(false);
  biometrics.getScreenLockKind = async () => 'passcode';
  await expect(app.lockService.setLockEnabled(true)).rejects.toThrow('Set up a fingerprint');
});

import { createTestApp } from '../../test/support/createTestApp';
import { DEFAULT_SETTINGS } from '../entities/settings';

let app;
beforeEach(async () => {
  app = await createTestApp();
});

const getSettingsAfterRestart = async () => (await app.restartServices()).settingsService.getSettings();

test('concurrent changes all survive a restart', async () => {
  await Promise.all([
    app.settingsService.updateSettings({ clock: 12 }),
    app.settingsService.updateSettings({ theme: 'dark' }),
  ]);
  expect(await getSettingsAfterRestart()).toMatchObject({ clock: 12, theme: 'dark' });
});

test.each(['{not json', 'null', '[]'])('the stored text %s falls back to the defaults', async (json) => {
  app.device.settingsJson = json;
  expect(await getSettingsAfterRestart()).toEqual(DEFAULT_SETTINGS);
});

test('a read failure falls back to the defaults', async () => {
  jest.spyOn(app.clients.settingsStore, 'readSettings').mockRejectedValue(new Error('EIO'));
  expect(await getSettingsAfterRestart()).toEqual(DEFAULT_SETTINGS);
});

test('an invalid field falls back without affecting the valid ones', async () => {
  app.device.settingsJson = JSON.stringify({ clock: 12, statusOrder: ['P', 'P', 'A', 'L'], mailProvider: 'SendGrid' });
  expect(await getSettingsAfterRestart()).toEqual({ ...DEFAULT_SETTINGS, clock: 12 });
});

test('a failed write leaves the settings unchanged', async () => {
  jest.spyOn(app.clients.settingsStore, 'writeSettings').mockRejectedValue(new Error('ENOSPC'));
  await expect(app.settingsService.updateSettings({ clock: 12 })).rejects.toThrow('ENOSPC');
  expect(app.settingsService.getSettings().clock).toBe(24);
});

test.each([
  [true, 1],
  [false, 0],
])('haptics %s gives %d pulses', async (haptics, expected) => {
  await app.settingsService.updateSettings({ haptics });
  app.hapticService.triggerPulse();
  expect(app.device.pulseCount).toBe(expected);
});

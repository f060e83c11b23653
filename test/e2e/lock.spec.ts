import { expect, test } from './fixtures';

const LOCK_SCREEN_TEXT =
  /^Rowcall is locked\s+Use your fingerprint, face or device passcode to see your records\.\s+Unlock$/;

const stayInBackgroundUntil = async (app, time) => {
  await app.setPanelSwitch('App state', 'background');
  await app.setTime(`2027-01-12T${time}`);
  await app.setPanelSwitch('App state', 'active');
};

const unlockApp = async (app) => {
  await app.setPanelSwitch('Prompt result', 'accepted');
  await app.tapControl('Unlock');
};

const expectOnlyLockScreen = async (app) => {
  await expect(app.page.locator('#app')).toHaveText(LOCK_SCREEN_TEXT, { useInnerText: true });
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
};

test.describe('with the lock on and a prompt that is cancelled', () => {
  test.beforeEach(async ({ app }) => {
    await app.page.goto('/?sample=class');
    await app.openArea('Settings');
    await app.tapControl('Biometric lock', 'switch');
    await expect(app.findControl('Biometric lock', 'switch')).toBeChecked();
    await app.setPanelSwitch('Prompt result', 'cancelled');
    await app.openArea('Courses');
  });

  test('acceptance 12: after 2 minutes in the background, no data shows until the prompt succeeds', async ({ app }) => {
    await app.tapControl('Resume Lab A');
    await app.openDetail(1);
    await stayInBackgroundUntil(app, '09:02:00');
    await expectOnlyLockScreen(app);
    await unlockApp(app);
    await expect(app.findControl('Edit status')).toBeVisible();
  });

  test('unlocking keeps a half-typed note', async ({ app }) => {
    await app.tapControl('Resume Lab A');
    await app.openDetail(1);
    await app.tapControl('Edit note');
    await app.fillFields({ 'Note for this session': 'Left for' });
    await stayInBackgroundUntil(app, '09:02:00');
    await expectOnlyLockScreen(app);
    await unlockApp(app);
    await expect(app.findField('Note for this session')).toHaveValue('Left for');
  });

  test('a short time in the background needs no prompt', async ({ app }) => {
    await stayInBackgroundUntil(app, '09:00:45');
    await expect(app.findControl('Resume Lab A')).toBeVisible();
  });

  test('the app is locked at launch even with unreadable settings', async ({ app }) => {
    await app.page.evaluate(() => localStorage.setItem('settings', '{broken'));
    await app.page.reload();
    await expectOnlyLockScreen(app);
  });

  test('a device without a screen lock opens with an explanation', async ({ app }) => {
    await app.setPanelSwitch('Screen lock', 'none');
    await app.page.reload();
    await expect(app.findText('no longer has a screen lock')).toBeVisible();
    await app.tapControl('Continue');
    await expect(app.findControl('Resume Lab A')).toBeVisible();
  });
});

test('without biometrics the toggle is disabled with an explanation', async ({ app }) => {
  await app.setPanelSwitch('Screen lock', 'passcode');
  await app.openArea('Settings');
  await expect(app.findControl('Biometric lock', 'switch')).toBeDisabled();
  await expect(app.findText('Set up a fingerprint or face unlock')).toBeVisible();
});

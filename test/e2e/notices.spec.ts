import { startResendServer } from '../servers/startResendServer';
import { expect, test } from './fixtures';

let resendServer;

// Ann and Cy are at risk, and Cy has no address.
test.beforeEach(async ({ app }) => {
  resendServer = await startResendServer();
  await app.page.goto(`/?resendPort=${resendServer.port}`);
  await app.setUpSection();
  await app.holdSession(1, 3);
  await app.holdSession(1, 3);
  await app.tapButtons('Section options', 'Send absence notices');
});
test.afterEach(() => resendServer.stopServer());

const sendAndOpenLog = (app) => app.tapButtons('Send 1 notice…', 'Send', 'Done', 'E-mail log');

test('acceptance 10: a notice reaches Resend with the name filled in, and is logged as Sent', async ({ app }) => {
  await app.setUpResend();
  await sendAndOpenLog(app);
  expect(resendServer.requests).toMatchObject([
    { body: { to: 'ann@example.edu', text: expect.stringContaining('Dear Ann Lee,') } },
  ]);
  await expect(app.findText(/^Sent$/)).toBeVisible();
});

test('acceptance 11: sending offline shows "No connection" and is logged as Failed', async ({ app }) => {
  await app.setUpResend();
  await app.setPanelSwitch('Network', 'offline');
  await app.tapButtons('Send 1 notice…', 'Send');
  await expect(app.findText('No connection — try again')).toBeVisible();
  await app.setPanelSwitch('Network', 'online');
  await app.tapButtons('Done', 'E-mail log');
  await expect(app.findText(/^Failed$/)).toBeVisible();
  expect(resendServer.requests).toEqual([]);
});

test('a flagged student without an address is listed as skipped', async ({ app }) => {
  await expect(app.page.locator('#app')).toContainText(/skipped: no e-mail addressCy Okafor/);
});

test('a double tap sends once', async ({ app }) => {
  await app.setUpResend();
  await app.tapControl('Send 1 notice…');
  await app.findControl('Send').evaluate((button) => [button.click(), button.click()]);
  await expect(app.findControl('1 sent', 'group')).toBeVisible();
  expect(resendServer.requests).toHaveLength(1);
});

test('a notified student shows the date and is no longer selected', async ({ app }) => {
  await app.setUpResend();
  await app.tapButtons('Send 1 notice…', 'Send', 'Done');
  await expect(app.findControl(/^Ann Lee.*notified Tue 12 Jan/, 'checkbox')).not.toBeChecked();
});

test('a new template previews live and is selected after saving', async ({ app }) => {
  await app.tapControl('New template');
  await app.fillFields({ 'Template name': 'Warning', Subject: '{{name}} has {{absences}} absences' });
  await expect(app.page.getByTestId('notice-preview')).toContainText('Ann Lee has 2 absences');
  await app.tapControl('Save');
  await expect(app.findControl('Template: Warning')).toBeVisible();
});

test('an unknown placeholder shows in the preview and blocks sending', async ({ app }) => {
  await app.setUpResend();
  await app.tapControl('Edit template');
  await app.fillFields({ Subject: 'Your {{grade}}' });
  await expect(app.page.getByTestId('notice-preview')).toContainText('Unknown placeholder: {{grade}}');
  await app.tapControl('Save');
  await expect(app.findControl('Send 1 notice…')).toBeDisabled();
});

test('a keychain refusal shows an error in the set-up', async ({ app }) => {
  await app.setPanelSwitch('Keychain', 'refuses');
  await app.setUpResend();
  await expect(app.page.getByRole('alert')).toContainText('secure storage refused');
});

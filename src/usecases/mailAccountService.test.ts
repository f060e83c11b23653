import { RESEND_SETUP, SMTP_SETUP } from '../../test/support/createPopulatedApp';
import { createTestApp } from '../../test/support/createTestApp';

let app;
beforeEach(async () => {
  app = await createTestApp();
  await app.mailAccountService.saveMailSetup(SMTP_SETUP);
});

test('the password stays out of the settings store', () => {
  expect(app.device.settingsJson).not.toContain(SMTP_SETUP.secret);
});

test('an empty password keeps the saved one', async () => {
  await app.mailAccountService.saveMailSetup({ ...SMTP_SETUP, smtpPort: '465', secret: '' });
  expect(await app.mailAccountService.getMailAccount()).toMatchObject({ port: 465, password: SMTP_SETUP.secret });
});

test('another host needs its own password', async () => {
  await expect(
    app.mailAccountService.saveMailSetup({ ...SMTP_SETUP, smtpHost: 'other.example.org', secret: '' }),
  ).rejects.toThrow('Enter the password for other.example.org');
});

test('a keychain refusal leaves the set-up unchanged', async () => {
  jest.spyOn(app.clients.secretStore, 'writeSecret').mockRejectedValue(new Error('errSecAuthFailed'));
  await expect(app.mailAccountService.saveMailSetup(RESEND_SETUP)).rejects.toThrow('secure storage refused');
  expect(app.settingsService.getSettings().mailProvider).toBe('SMTP');
});

test('choosing no provider deletes the secrets', async () => {
  await app.mailAccountService.saveMailSetup({ ...SMTP_SETUP, mailProvider: 'None' });
  expect(app.device.secrets.size).toBe(0);
});

import JSZip from 'jszip';

import { TEST_RESEND_API_KEY } from '../../dev/testAccounts';
import {
  createBackup,
  createPopulatedApp,
  ignoreProgress,
  importRoster,
  restoreBackup,
  sendNotices,
  SMTP_SETUP,
} from '../../test/support/createPopulatedApp';
import { createTestApp } from '../../test/support/createTestApp';
import { createTestSection } from '../../test/support/createTestSection';

test('a restore replaces all tables and settings with the backup’s', async () => {
  const source = await createPopulatedApp();
  const target = await createTestSection({ seed: 'other' });
  await restoreBackup(target, await createBackup(source));
  expect(target.dumpTables()).toEqual(source.dumpTables());
  expect(target.settingsService.getSettings()).toEqual(source.settingsService.getSettings());
});

test('tables longer than one page are restored whole', async () => {
  const source = await createTestSection();
  await importRoster(source, `Name,ID\n${Array.from({ length: 1500 }, (_, index) => `Eve Sato,N${index}`).join('\n')}`);
  for (let count = 0; count < 4; count += 1) await source.holdSession();
  const target = await createTestApp();
  await restoreBackup(target, await createBackup(source));
  expect(JSON.stringify(target.dumpTables())).toBe(JSON.stringify(source.dumpTables()));
});

test('the backup holds every column of every table except device_settings', async () => {
  const app = await createTestApp();
  const zip = await JSZip.loadAsync(await createBackup(app));
  for (const tableName of app.listTableNames().filter((name) => name !== 'device_settings')) {
    const expectedColumns = app.database.exec(`PRAGMA table_info(${tableName})`)[0].values.map(([, name]) => name);
    expect(JSON.parse(await zip.file(`${tableName}.json`).async('string')).columns).toEqual(expectedColumns);
  }
});

test('the backup holds no secret', async () => {
  const zip = await JSZip.loadAsync(await createBackup(await createPopulatedApp()));
  const contents = await Promise.all(Object.values(zip.files).map((file) => file.async('string')));
  expect(contents.join()).not.toContain(TEST_RESEND_API_KEY);
});

test('picking a backup reports its contents and writes nothing', async () => {
  const target = await createTestApp();
  target.setPickedFile(await createBackup(await createPopulatedApp()));
  const { tables } = await target.backupService.pickBackup(ignoreProgress);
  expect(tables.counts).toEqual({ courses: 1, sections: 1, students: 5, sessions: 2, events: 10 });
  expect(target.countRows('courses')).toBe(0);
});

test('this device’s lock stays on after a restore', async () => {
  const target = await createTestApp();
  await target.lockService.setLockEnabled(true);
  await restoreBackup(target, await createBackup(await createPopulatedApp()));
  expect((await target.restartServices()).lockService.getLockState().status).toBe('locked');
});

test('a restored mail host never receives the password saved for another', async () => {
  const [source, target] = [await createTestSection(), await createTestSection()];
  await source.mailAccountService.saveMailSetup({ ...SMTP_SETUP, smtpHost: 'other.example.org' });
  await target.mailAccountService.saveMailSetup(SMTP_SETUP);
  await restoreBackup(target, await createBackup(source));
  await expect(sendNotices(target, [target.ann])).rejects.toThrow('Enter the password for other.example.org');
});

test('settings are not written when the tables fail to commit', async () => {
  const target = await createTestApp();
  jest.spyOn(target.clients.sqlClient, 'executeBatch').mockRejectedValue(new Error('SQLITE_FULL'));
  await expect(restoreBackup(target, await createBackup(await createPopulatedApp()))).rejects.toThrow('SQLITE_FULL');
  expect(target.device.settingsJson).toBeNull();
});

test('a settings failure after the commit is reported as a partial result', async () => {
  const target = await createTestApp();
  jest.spyOn(target.clients.settingsStore, 'writeSettings').mockRejectedValue(new Error('ENOSPC'));
  expect(await restoreBackup(target, await createBackup(await createPopulatedApp()))).toEqual({
    areSettingsRestored: false,
  });
});

test('no backup is written that a restore would refuse as too large', async () => {
  const app = await createTestApp();
  await app.executeSql("INSERT INTO email_templates VALUES ('id', 'name', 'subject', hex(zeroblob(53000000)))");
  await expect(createBackup(app)).rejects.toThrow('exceed the 100 MB');
  expect(app.device.sharedFiles).toEqual([]);
});

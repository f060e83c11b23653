import { createTestSection } from '../../../../test/support/createTestSection';

test('opening a current database again changes nothing', async () => {
  const app = await createTestSection();
  const tablesBefore = app.dumpTables();
  await app.restartServices();
  expect(app.dumpTables()).toEqual(tablesBefore);
});

test('a newer database is refused and not reset', async () => {
  const app = await createTestSection();
  await app.executeSql('PRAGMA user_version = 99');
  await expect(app.restartServices()).rejects.toThrow('newer version of Rowcall');
  expect(app.countRows('students')).toBe(4);
});

test('a failed migration does not advance the version', async () => {
  const app = await createTestSection();
  await app.executeSql('PRAGMA user_version = 0');
  await expect(app.restartServices()).rejects.toThrow('already exists');
  expect(await app.clients.sqlClient.queryRows('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});

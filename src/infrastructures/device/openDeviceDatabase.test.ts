import initSqlJs from 'sql.js';

let nativeSqlite;
let openDeviceDatabase;
beforeEach(async () => {
  // The library remembers open databases in module state.
  jest.resetModules();
  ({ nativeSqlite } = require('../../../test/nativeModules/sqlite'));
  ({ openDeviceDatabase } = require('./openDeviceDatabase'));
  nativeSqlite.database = new (await initSqlJs()).Database();
});
afterEach(() => jest.useRealTimers());

test('opens the file in the location that iCloud does not back up', async () => {
  await openDeviceDatabase();
  expect(nativeSqlite.open.mock.calls[0][0]).toMatchObject({ name: 'rowcall.db', dblocation: 'nosync' });
});

test('rejects when the file cannot be opened', async () => {
  nativeSqlite.open.mockImplementation((_options, _onSuccess, onError) => process.nextTick(onError));
  await expect(openDeviceDatabase()).rejects.toThrow('Could not open database');
});

test('rejects when the native module never calls back', async () => {
  jest.useFakeTimers();
  nativeSqlite.open.mockImplementation(() => undefined);
  const opening = openDeviceDatabase();
  jest.runAllTimers();
  await expect(opening).rejects.toThrow('openDatabase timed out');
});

test('rolls back the statements before and after a failing one', async () => {
  const sqlClient = await openDeviceDatabase();
  await sqlClient.executeBatch([{ sql: 'CREATE TABLE numbers (value NOT NULL)' }]);
  const statements = [1, null, 3].map((value) => ({ sql: 'INSERT INTO numbers VALUES (?)', params: [value] }));
  await expect(sqlClient.executeBatch(statements)).rejects.toThrow('NOT NULL');
  expect(await sqlClient.queryRows('SELECT * FROM numbers')).toEqual([]);
});

test('rejects a failing query', async () => {
  await expect((await openDeviceDatabase()).queryRows('SELECT * FROM missing')).rejects.toThrow('no such table');
});

import JSZip from 'jszip';

import { createBackup, createPopulatedApp, ignoreProgress, restoreBackup } from '../../test/support/createPopulatedApp';
import { MAX_BACKUP_BYTES } from '../entities/backup/archive';

let validBackup;
beforeAll(async () => {
  validBackup = await createBackup(await createPopulatedApp({ seed: 'other' }));
});

const editZip = async (applyEdit, compression = 'STORE') => {
  const zip = await JSZip.loadAsync(validBackup);
  await applyEdit(zip);
  return zip.generateAsync({ type: 'nodebuffer', compression, compressionOptions: { level: 1 } });
};

const editJson = (name, applyEdit) =>
  editZip(async (zip) => {
    const json = JSON.parse(await zip.file(`${name}.json`).async('string'));
    applyEdit(json);
    zip.file(`${name}.json`, JSON.stringify(json));
  });

const setFirstRowValue = (tableName, column, value) =>
  editJson(tableName, ({ columns, rows }) => (rows[0][columns.indexOf(column)] = value));
const setColumnValues = (tableName, column, value) =>
  editJson(tableName, ({ columns, rows }) => rows.forEach((row) => (row[columns.indexOf(column)] = value)));

const flipStoredByte = async () => {
  const bytes = await editZip(() => undefined);
  bytes.write('B', bytes.indexOf('Ann Lee'));
  return bytes;
};

const expectRefusal = async (bytes, expectedMessage) => {
  const app = await createPopulatedApp();
  const tablesBefore = app.dumpTables();
  await expect(restoreBackup(app, bytes)).rejects.toThrow(expectedMessage);
  expect(app.dumpTables()).toEqual(tablesBefore);
};

test('a repacked backup without edits is accepted', async () => {
  expect(await restoreBackup(await createPopulatedApp(), await editJson('marks', () => undefined))).toEqual({
    areSettingsRestored: true,
  });
});

test.each(
  Object.entries({
    'a file that is no zip': () => 'Name,ID',
    'a truncated zip': () => validBackup.slice(0, -200),
    'a flipped byte that leaves valid JSON': flipStoredByte,
    'a missing manifest': () => editZip((zip) => zip.remove('manifest.json')),
    'a missing table': () => editZip((zip) => zip.remove('email_logs.json')),
    'settings that are no object': () => editZip((zip) => zip.file('settings.json', '[]')),
    'a wrong type': () => setFirstRowValue('students', 'full_name', 7),
    'a short row': () => editJson('students', ({ rows }) => rows[0].pop()),
    'an impossible date': () => setFirstRowValue('sessions', 'date', '2027-02-30'),
    'a layout without cells': () => setFirstRowValue('layouts', 'cells', '[]'),
    'a duplicate id': () => editJson('courses', ({ rows }) => rows.push(rows[0])),
    'a dangling course': () => setFirstRowValue('sections', 'course_id', 'missing'),
    'a dangling student': () => setFirstRowValue('session_members', 'student_id', 'missing'),
    'a dangling template': () => setFirstRowValue('email_logs', 'template_id', 'missing'),
    'a seat that the room lacks': () => setFirstRowValue('students', 'seat_no', '99'),
    'a status that contradicts the history': () => setFirstRowValue('marks', 'status', 'L'),
    'a note that contradicts the history': () => setFirstRowValue('marks', 'note', 'forged'),
    'an arrival that contradicts the history': () => setFirstRowValue('marks', 'arrival_at', 1),
    'a session state that contradicts the history': () => setColumnValues('sessions', 'state', 'Open'),
    'a missing mark': () => editJson('marks', ({ rows }) => rows.pop()),
    'a broken event chain': () => setFirstRowValue('mark_events', 'from_value', 'L'),
    'events out of sequence': () => setFirstRowValue('mark_events', 'seq', 99),
  }),
)('refuses %s and leaves the data untouched', async (_, createBytes) => {
  await expectRefusal(await createBytes(), /^Backup could not be read$/);
});

test('refuses a newer format with its own message', async () => {
  await expectRefusal(
    await editJson('manifest', (manifest) => (manifest.formatVersion = 2)),
    'newer version of Rowcall',
  );
});

test('refuses a small file that inflates past the limit', async () => {
  await expectRefusal(
    await editZip((zip) => zip.file('padding', new Uint8Array(MAX_BACKUP_BYTES)), 'DEFLATE'),
    'too large to restore',
  );
});

test('refuses an oversize file without reading it', async () => {
  const app = await createPopulatedApp();
  const readBytes = jest.fn();
  app.clients.filePicker.pickFile = async () => ({ name: 'big.zip', sizeBytes: MAX_BACKUP_BYTES + 1, readBytes });
  await expect(app.backupService.pickBackup(ignoreProgress)).rejects.toThrow('too large to restore');
  expect(readBytes).not.toHaveBeenCalled();
});

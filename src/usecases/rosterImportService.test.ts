import { importRoster } from '../../test/support/createPopulatedApp';
import { createTestSection } from '../../test/support/createTestSection';
import { getImportOutcome, planImport } from '../entities/rosterImport/planImport';

const CSV =
  'Name,Student ID,Email\nAnn Lee-Park,S1,\nBen Adler,S2,ben@example.edu\nDi Rao,S4,\nEve Sato,007,eve@example.edu\nFay Kim,,\n';

let app;
beforeEach(async () => {
  app = await createTestSection();
});

const listRoster = async () => (await app.seatingService.getSeatingPlan(app.sectionId)).students;
const pickFile = (csv) => {
  app.setPickedFile(csv);
  return app.rosterImportService.pickRosterFile(app.sectionId);
};

test('the plan tells updated, unchanged, returning and new students apart', async () => {
  await app.rosterService.removeStudent(app.sectionId, app.di.id);
  expect((await importRoster(app, CSV)).entries.map(getImportOutcome)).toEqual([
    'updated',
    'unchanged',
    'returning',
    'new',
  ]);
});

test('what the preview shows is what is stored', async () => {
  const { roster, students } = await pickFile(CSV);
  const preview = planImport(roster, new Map(), students);
  await importRoster(app, CSV);
  expect((await listRoster()).filter(({ id }) => id !== app.cy.id)).toMatchObject(
    preview.entries.map(({ details }) => details),
  );
});

test('a student who is missing from the file is reported and kept', async () => {
  expect((await importRoster(app, CSV)).missingStudents).toMatchObject([{ fullName: 'Cy Okafor' }]);
  expect(await app.getSeats()).toMatchObject({ Cy: '3' });
});

test('an updated student keeps their seat, marks and address', async () => {
  const sessionId = await app.holdSession({ ann: 'L' });
  await importRoster(app, CSV);
  expect((await listRoster())[0]).toMatchObject({ fullName: 'Ann Lee-Park', seatNo: '1', email: 'ann@example.edu' });
  expect(await app.getStatuses(sessionId)).toMatchObject({ Ann: 'L' });
});

test('importing a file twice changes nothing', async () => {
  await app.holdSession();
  await importRoster(app, CSV);
  const tablesBefore = app.dumpTables();
  await importRoster(app, CSV);
  expect(app.dumpTables()).toEqual(tablesBefore);
});

test.each([
  [true, 'E'],
  [false, undefined],
])('excusePastSessions %s gives a late joiner the status %s', async (excusePastSessions, expected) => {
  const sessionId = await app.holdSession();
  await importRoster(app, CSV, { excusePastSessions });
  expect((await app.getStatuses(sessionId)).Eve).toBe(expected);
});

test('fixed rows are stored and omitted rows are not', async () => {
  await importRoster(app, CSV, {
    fixes: new Map([
      [5, { isOmitted: true }],
      [6, { values: { studentNumber: 'S6' } }],
    ]),
  });
  expect((await listRoster()).map(({ studentNumber }) => studentNumber)).toEqual(['S1', 'S2', 'S3', 'S4', 'S6']);
});

test('a mapping is remembered for a file with the same headers', async () => {
  const { roster } = await pickFile(CSV);
  const columns = { name: 0, familyName: null, studentNumber: 2, email: null };
  await importRoster(app, CSV, { roster: { ...roster, columns } });
  const nextFile = await pickFile('Another class\nNAME,Student ID,Email\nGil Cruz,S7,gil@example.edu');
  expect(nextFile).toMatchObject({ isMappingRemembered: true, roster: { headerIndex: 1, columns } });
});

test('2,000 students are stored in one batch', async () => {
  const executeBatch = jest.spyOn(app.clients.sqlClient, 'executeBatch');
  await importRoster(app, `Name,ID\n${Array.from({ length: 2000 }, (_, index) => `Eve Sato,N${index}`).join('\n')}`);
  expect([app.countRows('students'), executeBatch.mock.calls.length]).toEqual([2004, 1]);
});

test('a file over 10 MB is refused without being read', async () => {
  const readBytes = jest.fn();
  app.clients.filePicker.pickFile = async () => ({ name: 'big.csv', sizeBytes: 10 * 1024 * 1024 + 1, readBytes });
  await expect(app.rosterImportService.pickRosterFile(app.sectionId)).rejects.toThrow('larger than 10 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

test('cancelling the picker is no error', async () => {
  expect(await app.rosterImportService.pickRosterFile(app.sectionId)).toBeNull();
});

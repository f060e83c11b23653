import { createPopulatedApp } from '../../test/support/createPopulatedApp';
import { createTestSection } from '../../test/support/createTestSection';

const getSection = async (app) => (await app.courseService.getCourseSection(app.sectionId)).section;

test('sections are listed in natural order with their student counts', async () => {
  const app = await createTestSection();
  for (const label of ['Lab 10', 'Lab 2'])
    await app.courseService.addSection(app.courseId, { label, meetingWeekdays: [] });
  const [{ sections }] = await app.courseOverviewService.listCourseOverviews();
  expect(sections.map(({ section, studentCount }) => `${section.label}: ${studentCount}`)).toEqual([
    'Lab 2: 0',
    'Lab 10: 0',
    'Lab A: 4',
  ]);
});

test('a new section takes the default rules', async () => {
  const app = await createTestSection();
  await app.settingsService.updateSettings({ latesPerAbsence: 2, warningThreshold: 5 });
  expect(await app.courseService.addSection(app.courseId, { label: 'B', meetingWeekdays: [] })).toMatchObject({
    latesPerAbsence: 2,
    warningThreshold: 5,
  });
});

test('changing the defaults leaves existing sections alone', async () => {
  const app = await createTestSection();
  await app.settingsService.updateSettings({ latesPerAbsence: 2 });
  expect(await getSection(app)).toMatchObject({ latesPerAbsence: 3 });
});

test('rules can be applied to every section', async () => {
  const app = await createTestSection();
  await app.courseService.applyAbsenceRulesToAllSections({ latesPerAbsence: 2, warningThreshold: 5 });
  expect(await getSection(app)).toMatchObject({ latesPerAbsence: 2, warningThreshold: 5 });
});

test.each([0, -1, 1.5, NaN])('the rule value %d is refused', async (latesPerAbsence) => {
  const app = await createTestSection();
  await expect(
    app.courseService.setAbsenceRules(app.sectionId, { latesPerAbsence, warningThreshold: 3 }),
  ).rejects.toThrow('whole number');
});

test('deleting a course leaves none of its rows behind', async () => {
  const app = await createPopulatedApp();
  await app.courseService.deleteCourse(app.courseId);
  expect(app.listTableNames().filter(app.countRows)).toEqual(['email_templates', 'import_mappings']);
});

test('deleting a section leaves the other sections’ rows', async () => {
  const app = await createPopulatedApp();
  const tablesBefore = app.dumpTables();
  const section = await app.courseService.addSection(app.courseId, { label: 'B', meetingWeekdays: [] });
  await app.sessionService.endSession(await app.sessionService.startSession(section.id));
  await app.courseService.deleteSection(section.id);
  expect(app.dumpTables()).toEqual(tablesBefore);
});

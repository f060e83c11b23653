import { createTestApp } from '../../test/support/createTestApp';
import { createTestSection } from '../../test/support/createTestSection';
import { getSample } from './samples';
import { writeSample } from './writeSample';

const createSampleApp = async (name) => {
  const app = await createTestApp();
  await writeSample(app.clients, getSample(name));
  return app;
};

test.each([
  ['class', 30],
  ['hall', 240],
])('the %s sample has a closed term and %d unmarked students today', async (name, studentCount) => {
  const app = await createSampleApp(name);
  const [{ sections }] = await app.courseOverviewService.listCourseOverviews();
  const [latest, ...earlier] = await app.sessionService.listSessionSummaries(sections[0].section.id);
  expect(latest).toMatchObject({ session: { date: '2027-01-12', state: 'Open' }, counts: { Unmarked: studentCount } });
  expect(earlier.map(({ session }) => session.state)).toEqual(new Array(24).fill('Closed'));
});

test('a sample is the same each time', async () => {
  expect((await createSampleApp('class')).dumpTables()).toEqual((await createSampleApp('class')).dumpTables());
});

test('a used database is left alone', async () => {
  const app = await createTestSection();
  const tablesBefore = app.dumpTables();
  await writeSample(app.clients, getSample('class'));
  expect(app.dumpTables()).toEqual(tablesBefore);
});

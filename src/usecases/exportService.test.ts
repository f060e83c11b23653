import { createTestSection } from '../../test/support/createTestSection';
import { createLayout } from '../entities/layout';

let app;
beforeEach(async () => {
  app = await createTestSection();
});

describe('CSV', () => {
  const exportLines = async () => {
    await app.exportService.shareAttendanceCsv(app.sectionId);
    return Buffer.from(app.device.sharedFiles[0].bytes).toString().split('\r\n');
  };

  test('has a column per closed session, then the totals', async () => {
    await app.holdSession({ ann: 'A', ben: 'L', cy: 'E' }, null);
    await app.holdSession({ ann: 'A' });
    await app.attendanceService.markRemaining(await app.sessionService.startSession(app.sectionId), 'A');
    expect(await exportLines()).toEqual([
      '\uFEFFID,Name,2027-01-12,2027-01-13,P,A,L,E,Effective absences',
      'S1,Ann Lee,A,A,0,2,0,0,2',
      'S2,Ben Adler,L,P,1,0,1,0,0',
      'S3,Cy Okafor,E,P,1,0,0,1,0',
      'S4,Di Rao,,P,1,0,0,0,0',
      '',
    ]);
  });

  test('adds the start time where sessions share a date', async () => {
    await app.holdSession();
    app.setTime('2027-01-12T14:30:00+01:00');
    await app.holdSession();
    expect((await exportLines())[0]).toContain('Name,2027-01-12 09:00,2027-01-12 14:30,P');
  });

  test('keeps and labels a removed student', async () => {
    await app.holdSession({ ann: 'L' });
    await app.rosterService.removeStudent(app.sectionId, app.ann.id);
    expect(await exportLines()).toContain('S1,Ann Lee (removed),L,0,0,1,0,0');
  });

  test('keeps a hostile name as text', async () => {
    await app.addStudent('=HYPERLINK("x"), <script>\n林', '+1');
    expect(await exportLines()).toContain(`'+1,"'=HYPERLINK(""x""), <script> 林",0,0,0,0,0`);
  });

  test('is shared under a name that says what it is', async () => {
    await exportLines();
    expect(app.device.sharedFiles).toMatchObject([
      { name: 'BIO-201-Lab-A-attendance-2027-01-12.csv', mimeType: 'text/csv' },
    ]);
  });
});

describe('PDF', () => {
  const exportHtml = async (sessionId) => {
    await app.exportService.shareSessionPdf(sessionId);
    return app.device.sharedPdfs[0].html;
  };
  const exportText = async (sessionId) => (await exportHtml(sessionId)).replace(/(<[^>]*>)+/g, ' ');

  test('shows the course, date, counts, seats and students without a seat', async () => {
    expect(await exportText(await app.holdSession({ ben: 'A' }))).toMatch(
      /BIO 201 · Cell Biology · Lab A.* Tue 12 Jan 2027 · 09:00.* P Present 3 A Absent 1 .* P 1 Ann Lee A 2 Ben Adler P 3 Cy Okafor No seat P Di Rao/,
    );
  });

  test('follows the view from the desk', async () => {
    await app.courseService.setViewedFromDesk(app.sectionId, true);
    expect(await exportText(await app.holdSession())).toContain('P 3 Cy Okafor P 2 Ben Adler P 1 Ann Lee');
  });

  test('omits notes and reasons', async () => {
    const key = { sessionId: await app.holdSession(), studentId: app.ann.id };
    await app.attendanceService.editStatus(key, 'E', 'private reason');
    await app.attendanceService.editNote(key, 'private note');
    expect(await exportHtml(key.sessionId)).not.toContain('private');
  });

  test('escapes the user’s text', async () => {
    await app.addStudent('<script>"林"&', 'S5');
    await app.courseService.editCourse(app.courseId, { name: '</title><script>', code: '<script>', term: '<script>' });
    const html = await exportHtml(await app.holdSession());
    expect(html).not.toContain('<script');
    expect(html).toContain('&lt;script&gt;&quot;林&quot;&amp;');
  });

  test('splits a 30x30 room over nine pages with each seat once', async () => {
    await app.layoutService.saveLayout(app.sectionId, createLayout(30, 30));
    await app.seatingService.autoAssignSeats(app.sectionId, 'alphabetical');
    const html = await exportHtml(await app.holdSession());
    const seatNos = [...html.matchAll(/<small>(\d+)/g)].map(([, seatNo]) => Number(seatNo));
    expect(html.match(/<section>/g)).toHaveLength(9);
    expect(seatNos.sort((left, right) => left - right)).toEqual(Array.from({ length: 900 }, (_, index) => index + 1));
  });
});

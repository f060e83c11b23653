import { readFileSync } from 'node:fs';

import { expect, test as baseTest } from '@playwright/test';

import { createAppDriver, createCsvFile } from '../../dev/scripts/createAppDriver';
import { TEST_FROM_ADDRESS, TEST_RESEND_API_KEY } from '../../dev/testAccounts';

export { expect };

export const SMALL_ROSTER = createCsvFile(
  'Name,Student ID,Email\nAnn Lee,S1,ann@example.edu\nBen Adler,S2,ben@example.edu\nCy Okafor,S3,\n',
);
export const getRosterPath = (fileName) => `test/fixtures/rosters/${fileName}`;
export const ACCEPTANCE_ROSTER = getRosterPath('acceptance-30-valid-2-missing-id.csv');

/** Adds the user flows that the specs share to the driver. */
export const createApp = async (page) => {
  const app = {
    ...(await createAppDriver(page)),
    findText: (text) => page.getByText(text).filter({ visible: true }),
    findSeat: (seatNo) => app.findControl(new RegExp(`^Seat ${seatNo}, `)),
    listLabels: (locator) => locator.evaluateAll((elements) => elements.map((element) => element.ariaLabel)),
    listHistory: () => app.listLabels(page.getByTestId('history-row')),
    /** `localTime` is in the browser's time zone in winter. The clock stands still between calls. */
    setTime: (localTime) => page.clock.setFixedTime(`${localTime}+01:00`),
    openArea: (name) => app.tapButtons('Open menu', name),
    fillFields: async (valuesByLabel) => {
      for (const [label, value] of Object.entries(valuesByLabel)) await app.findField(label).fill(value);
    },
    tapSeats: async (...seatNos) => {
      for (const seatNo of seatNos) await app.findSeat(seatNo).tap();
    },
    openDetail: (seatNo) => app.longPressButton(new RegExp(`^Seat ${seatNo}, `)),
    downloadFile: async (buttonName) => {
      const [download] = await Promise.all([page.waitForEvent('download'), app.tapControl(buttonName)]);
      return {
        name: download.suggestedFilename(),
        mimeType: 'application/octet-stream',
        buffer: readFileSync(await download.path()),
      };
    },
    /** Returns how many times the screen was touched during `runSteps`. */
    countTaps: async (runSteps) => {
      await page.evaluate("window.tapCount = 0; addEventListener('touchstart', () => window.tapCount++, true)");
      await runSteps();
      return page.evaluate('window.tapCount');
    },
    addCourse: async (name = 'Cell Biology', code = 'BIO 201', sectionLabel = 'Lab A') => {
      await app.tapControl('Add course');
      await app.fillFields({ 'Course name': name, 'Code (optional)': code, 'Section name': sectionLabel });
      await app.tapControl('Save');
    },
    importRoster: async (file) => {
      await app.pickFile('Import CSV', file);
      await app.tapButtons(/^Preview \d/, /^Continue with/, /^Import \d/);
    },
    /** Ends on the section's screen, with `file` imported and seated alphabetically in the suggested room. */
    setUpSection: async (file = SMALL_ROSTER, ...courseDetails) => {
      await app.addCourse(...courseDetails);
      await app.importRoster(file);
      await app.tapButtons('Seat new students', 'Save room', 'Auto-assign', 'Alphabetical');
      await expect(page.getByRole('dialog')).toBeHidden();
      await app.tapControl('Done');
    },
    /** Marks everyone Present, taps `seatNos` (once for Absent, twice for Late), and ends the session. */
    holdSession: async (...seatNos) => {
      await app.tapButtons('Start session', 'Mark the rest…', /as Present/);
      await app.tapSeats(...seatNos);
      await app.tapButtons('End session', 'Done');
    },
    setUpResend: async () => {
      await app.tapControl('Set up e-mail');
      await app.tapControl('Resend', 'radio');
      await app.fillFields({ 'From address': TEST_FROM_ADDRESS, 'API key': TEST_RESEND_API_KEY });
      await app.tapControl('Save');
    },
  };
  return app;
};

/** `app` is a fresh install on 12 January 2027 at 09:00. Console warnings and outside requests fail the test. */
export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const problems = [];
    page.on('console', (message) => ['error', 'warning'].includes(message.type()) && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('request', (request) => /^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()) && problems.push(request.url()));
    const app = await createApp(page);
    await app.setTime('2027-01-12T09:00:00');
    await page.goto('/');
    await provideFixture(app);
    expect(problems).toEqual([]);
  },
});

import AxeBuilder from '@axe-core/playwright';

import { createCsvFile } from '../../dev/scripts/createAppDriver';
import { expect, getRosterPath, test } from './fixtures';

const DIFFICULT_ROSTER = createCsvFile(`Name,Student ID,Email
Alexandrina Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh,2027000000000000000000000000000001,alexandrina.wolfeschlegelsteinhausenbergerdorff@students.example.edu
"Ångermöll, Renée",S2,renee@example.edu
남궁별하람,S3,not-an-address
عبد الرحمن بن محمد الهاشمي,S4,s4@example.edu
欧阳杉澈,S5,
No Number,,`);

/** Runs in the page. Lists the controls under 44 points and the text that leaves the screen outside a room. */
const listLayoutProblems = () => {
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], #panel');
  const isInPanView = (element) =>
    element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || isInPanView(element.parentElement));
  const smallTargets = [
    ...document.querySelectorAll('[role=button], [role=tab], [role=radio], [role=checkbox]'),
  ].filter((element) => isShown(element) && Math.min(element.offsetWidth, element.offsetHeight) < 44);
  const clippedTexts = [...document.querySelectorAll('[dir=auto]')].filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return isShown(element) && !isInPanView(element) && (left < 0 || right > innerWidth);
  });
  return [
    ...smallTargets.map((element) => `small: ${element.ariaLabel}`),
    ...clippedTexts.map((element) => `clipped: ${element.textContent}`),
  ];
};

/** Set SCREENSHOT_DIRECTORY to also save a picture of each state. */
const createScreenCheck = (page, variantName) => async (stateName) => {
  await page.waitForFunction(() => document.getAnimations().length === 0);
  if (process.env.SCREENSHOT_DIRECTORY)
    await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${variantName}/${stateName}.png` });
  const { violations } = await new AxeBuilder({ page }).exclude('#panel').setLegacyMode().analyze();
  const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const problems = [
    ...seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ...(await page.evaluate(listLayoutProblems)),
  ];
  expect.soft(problems, stateName).toEqual([]);
};

const visitEmptyScreens = async (app, checkScreen) => {
  for (const area of ['Export', 'Email', 'Settings', 'Courses']) {
    await app.openArea(area);
    await checkScreen(`empty-${area}`);
  }
  await app.tapButtons('Add course', 'Save');
  await checkScreen('invalid-course');
  await app.tapControl('Cancel');
  await app.addCourse(
    'Einführung in die Wirtschaftsinformatik und 컴퓨터공학개론',
    '',
    'Tuesday afternoon laboratory group B',
  );
  for (const tab of ['Dashboard', 'Layout', 'Roster', 'Sessions']) {
    await app.tapControl(tab, 'tab');
    await checkScreen(`empty-${tab}`);
  }
};

const visitSetupScreens = async (app, checkScreen) => {
  await app.pickFile('Import CSV', getRosterPath('french-windows-1252.csv'));
  await checkScreen('refused-import');
  await app.pickFile('Choose another file', DIFFICULT_ROSTER);
  await checkScreen('import-mapping');
  await visitByButtons(app, checkScreen, {
    'import-preview': [/^Preview/],
    'import-fix': ['Fix row 7'],
    'import-confirm': ['Cancel', /^Continue/],
    'import-summary': [/^Import \d/],
    'layout-editor': ['Seat new students', 'Fewer columns'],
    seating: ['Save room'],
    'seating-left-over': ['Auto-assign', 'Alphabetical'],
  });
  await app.tapButtons('Done', 'Done');
};

const visitSessionScreens = async (app, checkScreen) => {
  await app.holdSession(1, 2, 2);
  await app.holdSession(1);
  await app.tapControl('Start session');
  await app.tapSeats(2, 3, 3, 1, 1, 1);
  await checkScreen('chart');
  await app.openDetail(1);
  await visitByButtons(app, checkScreen, {
    detail: [],
    'edit-status': ['Edit status'],
    'end-session': ['Cancel', 'Done', 'End session'],
    search: ['Cancel', 'Find a student'],
    'session-log': ['Cancel', 'Session options', 'Session log'],
    'past-session': ['Back', 'Back', 'Add a past session'],
    sessions: ['Cancel'],
  });
};

const visitRecordScreens = async (app, checkScreen) => {
  for (const tab of ['Roster', 'Layout', 'Dashboard']) {
    await app.tapControl(tab, 'tab');
    await checkScreen(tab);
  }
  await visitByButtons(app, checkScreen, {
    'student-history': [/^Alexandrina/],
    export: ['Back', 'Section options', 'Export'],
    notices: ['Back', 'Section options', 'Send absence notices'],
    template: ['Edit template'],
    'mail-setup': ['Back', 'Set up e-mail'],
  });
  await app.tapControl('Back');
  await app.setUpResend();
  await app.setPanelSwitch('Mail result', 'rejected');
  await visitByButtons(app, checkScreen, {
    'send-review': [/^Send 1/],
    'failed-send': ['Send'],
    'email-log': ['E-mail log'],
  });
  await app.setPanelSwitch('Database', 'reads fail');
  await app.tapButtons('Back', 'Back');
  await app.tapControl('Roster', 'tab');
  await checkScreen('failed-read');
};

const visitByButtons = async (app, checkScreen, buttonNamesByState) => {
  for (const [stateName, buttonNames] of Object.entries(buttonNamesByState)) {
    await app.tapButtons(...buttonNames);
    await checkScreen(stateName);
  }
};

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [1024, 768],
]) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(`${width} points wide, ${colorScheme}`, () => {
      test.use({ viewport: { width, height }, colorScheme });

      test('no screen has a serious axe violation, a small target or clipped text', async ({ app }) => {
        test.slow();
        const checkScreen = createScreenCheck(app.page, `${width}-${colorScheme}`);
        for (const visitScreens of [visitEmptyScreens, visitSetupScreens, visitSessionScreens, visitRecordScreens])
          await visitScreens(app, checkScreen);
      });
    });
  }
}

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './chromium';
import { type AppDriver, createAppDriver } from './createAppDriver';

type Scene = { name: string; sample: string; isDark?: boolean; prepareScreen: (app: AppDriver) => Promise<void> };

const SESSION_START_MS = Date.parse('2027-04-13T09:00:00Z');

const tapSeats = async (app: AppDriver, seatNos: number[]): Promise<void> => {
  await app.tapControl(/^Resume/);
  for (const [index, seatNo] of seatNos.entries()) {
    await app.page.clock.setFixedTime(SESSION_START_MS + (60 + index) * 1000);
    await app.tapControl(new RegExp(`^Seat ${seatNo},`));
  }
};

const ROLL_CALL = [1, 2, 3, 4, 4, 5, 6, 7, 7, 7, 8, 9, 10, 11, 12, 13, 13, 14, 15, 16, 17, 18, 19];

const SCENES: Scene[] = [
  { name: 'chart', sample: 'class', prepareScreen: (app) => tapSeats(app, ROLL_CALL) },
  {
    name: 'history',
    sample: 'class',
    prepareScreen: async (app) => {
      await tapSeats(app, ROLL_CALL);
      await app.page.clock.setFixedTime(SESSION_START_MS + 1_886_000);
      await app.longPressButton(/^Seat 13,/);
      await app.tapControl('Edit status');
      await app.tapControl('Excused', 'radio');
      await app.findField('Reason (optional)').fill('medical');
      await app.tapControl('Save');
    },
  },
  {
    name: 'hall',
    sample: 'hall',
    isDark: true,
    prepareScreen: async (app) => {
      await app.tapButtons(/^Lecture/, /^Tue 6 Apr/);
      await app.tapControl(/^Overview map/, 'img');
    },
  },
  {
    name: 'import',
    sample: '',
    prepareScreen: async (app) => {
      await app.tapControl('Add course');
      await app.findField('Course name').fill('Cell Biology');
      await app.tapControl('Save');
      await app.pickFile('Import CSV', 'test/fixtures/rosters/excel-mangled-ids.csv');
      await app.tapControl(/^Preview/);
      await app.tapControl(/^All/, 'tab');
    },
  },
];

const writeScreenshots = async (): Promise<void> => {
  const { createServer } = await import('vite');
  const server = await (await createServer({ configFile: 'dev/vite.config.mts' })).listen();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { name, sample, isDark, prepareScreen } of SCENES) {
    const page = await browser.newPage({
      ...PHONE_CONTEXT_OPTIONS,
      deviceScaleFactor: 1.5,
      timezoneId: 'UTC',
      colorScheme: isDark ? 'dark' : 'light',
    });
    await page.clock.setFixedTime(SESSION_START_MS);
    await page.goto(`${server.resolvedUrls?.local[0]}?sample=${sample}`);
    const app = await createAppDriver(page);
    await prepareScreen(app);
    await app.waitUntilSaved();
    await page.screenshot({ path: `docs/images/${name}.png`, animations: 'disabled' });
  }
  await browser.close();
  await server.close();
};

writeScreenshots();

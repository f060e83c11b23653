import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];
type Point = { x: number; y: number };
type FileContent = { name: string; mimeType: string; buffer: Buffer };

/** Operates the preview by touch, for the browser tests, the benchmark and the screenshots. */
export type AppDriver = {
  page: Page;
  findControl: (name: Name, role?: Role) => Locator;
  findField: (label: string) => Locator;
  tapControl: (name: Name, role?: Role) => Promise<void>;
  tapButtons: (...names: Name[]) => Promise<void>;
  longPressButton: (name: Name) => Promise<void>;
  /** Without a pause before the release, the drag ends in a fling, and the next tap only stops that. */
  dragTouch: (from: Point, to: Point, options?: { pauseMs: number }) => Promise<void>;
  /** Taps the button that opens the file picker, and picks a path or in-memory content. */
  pickFile: (buttonName: Name, file: string | FileContent) => Promise<void>;
  setPanelSwitch: (label: string, option: string) => Promise<void>;
  waitUntilSaved: () => Promise<void>;
  /** Replaces the preview's stored database, then opens the app. */
  openWithDatabase: (bytes: Uint8Array) => Promise<void>;
};

const DRAG_STEP_COUNT = 10;

export const getCenterPoint = async (locator: Locator): Promise<Point> => {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
};

export const createCsvFile = (text: string): FileContent => ({
  name: 'class-list.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

/** Runs in the page. The store and key are those of `openBrowserDatabase`. */
const STORE_DATABASE_SCRIPT = `fetch('/database').then((response) => response.bytes()).then((bytes) => new Promise((resolve) => {
  localStorage.clear();
  const request = indexedDB.open('keyval-store');
  request.onupgradeneeded = () => request.result.createObjectStore('keyval');
  request.onsuccess = () => {
    const transaction = request.result.transaction('keyval', 'readwrite');
    transaction.objectStore('keyval').put(bytes, 'database');
    transaction.oncomplete = () => resolve();
  };
}))`;

export const createAppDriver = async (page: Page): Promise<AppDriver> => {
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]): Promise<unknown> =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const findControl: AppDriver['findControl'] = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  // A sheet is last in the document, so its control wins over one of the same name on the screen behind it.
  const tapControl: AppDriver['tapControl'] = (name, role) => findControl(name, role).last().tap();

  return {
    page,
    findControl,
    tapControl,
    findField: (label) => page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible')),
    tapButtons: async (...names) => {
      for (const name of names) await tapControl(name);
    },
    longPressButton: async (name) => {
      await findControl(name).tap({ trial: true });
      await dispatchTouch('touchStart', await getCenterPoint(findControl(name)));
      await page.getByRole('dialog').waitFor();
      await dispatchTouch('touchEnd');
    },
    dragTouch: async (from, to, options) => {
      await dispatchTouch('touchStart', from);
      for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
        const fraction = step / DRAG_STEP_COUNT;
        await dispatchTouch('touchMove', {
          x: from.x + (to.x - from.x) * fraction,
          y: from.y + (to.y - from.y) * fraction,
        });
      }
      if (options) await page.waitForTimeout(options.pauseMs);
      await dispatchTouch('touchEnd');
    },
    pickFile: async (buttonName, file) => {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapControl(buttonName)]);
      await chooser.setFiles(file);
    },
    setPanelSwitch: async (label, option) => {
      await page.locator('#panel').getByLabel(label).selectOption(option);
    },
    waitUntilSaved: () => page.locator('body:not([data-unsaved])').waitFor(),
    openWithDatabase: async (bytes) => {
      await page.route('**/blank', (route) =>
        route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
      );
      await page.route('**/database', (route) => route.fulfill({ body: Buffer.from(bytes) }));
      await page.goto('/blank');
      await page.evaluate(STORE_DATABASE_SCRIPT);
      await page.unrouteAll();
      await page.goto('/');
    },
  };
};

import '../test/nativeModules/tcpSockets';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import initSqlJs from 'sql.js';

import { nativeHaptics } from '../test/nativeModules/device';
import { CACHE_DIRECTORY, setNativePickedFile, storedFiles } from '../test/nativeModules/files';
import { nativeSqlite } from '../test/nativeModules/sqlite';
import { removeGlobalsMissingInHermes } from '../test/support/hermesGlobals';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

let sqlJs;
let restoreGlobals;
beforeAll(async () => {
  sqlJs = await initSqlJs();
  restoreGlobals = removeGlobalsMissingInHermes();
});
afterAll(() => restoreGlobals());
afterEach(() => jest.restoreAllMocks());

const findButton = (name) => screen.findByRole('button', { name, disabled: false }, { timeout: 20_000 });
const pressButton = async (name) => {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
};

const launchApp = async () => {
  nativeSqlite.database = new sqlJs.Database();
  const { RowcallRoot } = require('./main');
  render(<RowcallRoot />);
  await findButton('Add course');
};

const previewRoster = async () => {
  await launchApp();
  await pressButton('Add course');
  fireEvent.changeText(screen.getByLabelText('Course name'), 'Cell Biology');
  await pressButton('Save');
  setNativePickedFile('\uFEFFName,Student ID\nZoë Łęgowska,007\nBen Adler,008\n');
  await pressButton('Import CSV');
  await pressButton('Preview 2 rows');
};

const startFirstSession = async () => {
  await previewRoster();
  for (const name of [
    'Continue with 2',
    'Import 2 students',
    'Seat new students',
    'Save room',
    'Auto-assign',
    'Alphabetical',
    'Done',
    'Start session',
  ])
    await pressButton(name);
};

test.each(['ios', 'android'])('the phone entry imports a roster and marks a seat on %s', async (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await startFirstSession();

  await pressButton('Seat 2, Zoë Łęgowska, Unmarked');

  expect(await findButton('Seat 2, Zoë Łęgowska, Present')).toBeTruthy();
  expect(nativeSqlite.database.exec('SELECT from_value, to_value, source FROM mark_events')[0].values).toEqual([
    ['Unmarked', 'P', 'Tap'],
  ]);
});

test('the haptic pulse comes before the commit', async () => {
  await startFirstSession();
  const seat = await findButton('Seat 1, Ben Adler, Unmarked');
  nativeHaptics.trigger.mockClear();

  fireEvent.press(seat);

  expect([nativeHaptics.trigger.mock.calls.length, nativeSqlite.database.exec('SELECT * FROM marks')]).toEqual([1, []]);
  await findButton('Seat 1, Ben Adler, Present');
});

test('a seat’s accessibility action opens the detail sheet', async () => {
  await startFirstSession();
  fireEvent(await findButton('Seat 1, Ben Adler, Unmarked'), 'accessibilityAction', {
    nativeEvent: { actionName: 'showDetail' },
  });
  expect(await findButton('Edit status')).toBeTruthy();
});

const openSettings = async () => {
  await launchApp();
  await pressButton('Open menu');
  // The drawer becomes accessible through an animated prop, which the test renderer does not update.
  await act(async () => fireEvent.press(screen.getByLabelText('Settings', { includeHiddenElements: true })));
};

test('a native switch carries its label', async () => {
  await openSettings();
  expect((await screen.findByRole('switch', { name: 'Haptic feedback' })).props.accessibilityLabel).toBe(
    'Haptic feedback',
  );
});

test('a screen reader can reorder the statuses', async () => {
  await openSettings();
  fireEvent(await screen.findByLabelText('Reorder Absent, position 2'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  expect(await screen.findByLabelText('Reorder Absent, position 3')).toBeTruthy();
});

test('Android’s back button returns to the previous import step', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await previewRoster();
  const [[, handleBackPress]] = addEventListener.mock.calls;
  await act(async () => handleBackPress());
  expect(await findButton('Preview 2 rows')).toBeTruthy();
});

test('exports of the previous run are deleted at launch', async () => {
  storedFiles.set(`${CACHE_DIRECTORY}/exports/1/attendance.csv`, '');
  await launchApp();
  expect(storedFiles.size).toBe(0);
});

import { readFileSync } from 'node:fs';

import { expect, test } from './fixtures';

const USER_VERSION_OFFSET = 60;

test('acceptance 1: a fresh install shows the empty state and no sample data', async ({ app }) => {
  await expect(app.findText('No courses yet')).toBeVisible();
  expect(await app.listLabels(app.page.getByRole('button'))).toEqual(['Open menu', 'Add course']);
});

test('a corrupt database gives an error screen and is not reset', async ({ app }) => {
  await app.openWithDatabase(Buffer.from('not a database '.repeat(100)));
  await app.tapControl('Try again');
  await app.page.reload();
  await expect(app.findText('Your records could not be opened')).toBeVisible();
});

test('a newer database asks for an update', async ({ app }) => {
  const bytes = readFileSync('test/fixtures/v1/rowcall.db');
  bytes.writeUInt32BE(99, USER_VERSION_OFFSET);
  await app.openWithDatabase(bytes);
  await expect(app.findText('saved by a newer version of Rowcall')).toBeVisible();
});

test('a failed start can be retried', async ({ app }) => {
  await app.setPanelSwitch('Database', 'reads fail');
  await app.page.reload();
  await expect(app.findControl('Try again')).toBeVisible();
  await app.setPanelSwitch('Database', 'works');
  await app.tapControl('Try again');
  await expect(app.findText('No courses yet')).toBeVisible();
});

test('the app works without a network', async ({ app, context }) => {
  await expect(app.findText('No courses yet')).toBeVisible();
  await context.setOffline(true);
  await app.setUpSection();
  await app.holdSession(1);
  await expect(app.findControl(/2 Present, 1 Absent/)).toBeVisible();
});

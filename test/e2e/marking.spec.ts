import { ACCEPTANCE_ROSTER, expect, SMALL_ROSTER, test } from './fixtures';

test.describe('in a seated class of three', () => {
  test.beforeEach(async ({ app }) => {
    await app.setUpSection();
    await app.tapControl('Start session');
  });

  test('marks survive a reload and Courses offers to resume', async ({ app }) => {
    await app.tapSeats(1, 2, 2);
    await expect(app.findControl('1 Present, 1 Absent, 0 Late, 0 Excused', 'group')).toBeVisible();
    await app.page.reload();
    await app.tapControl('Resume Lab A');
    await expect
      .poll(() => app.listLabels(app.findControl(/^Seat/)))
      .toEqual(['Seat 1, Ann Lee, Present', 'Seat 2, Ben Adler, Absent', 'Seat 3, Cy Okafor, Unmarked']);
  });

  test('the bar names the last change and undoes it', async ({ app }) => {
    await app.tapSeats(2, 2);
    await expect(app.findText('Ben Adler · Absent · 09:00:00')).toBeVisible();
    await app.tapControl('Undo');
    await expect(app.findControl('Seat 2, Ben Adler, Present')).toBeVisible();
  });

  test('a failed tap leaves the seat unchanged, and its error outlasts taps on other seats', async ({ app }) => {
    await expect(app.findSeat(1)).toBeVisible();
    await app.setPanelSwitch('Database', 'writes fail');
    await app.tapSeats(1);
    await app.setPanelSwitch('Database', 'works');
    await app.tapSeats(2);
    await expect(app.findControl('Seat 1, Ann Lee, Unmarked')).toBeVisible();
    await expect(app.page.getByRole('alert')).toContainText('The mark for Ann Lee could not be saved');
  });

  for (const buttonNames of [['Undo'], ['Mark the rest…', /as Present/], ['End session', 'Mark them Absent']]) {
    test(`a failed "${buttonNames[0]}" shows an error and leaves the chart unchanged`, async ({ app }) => {
      await app.tapSeats(1);
      await app.setPanelSwitch('Database', 'writes fail');
      await app.tapButtons(...buttonNames);
      await expect(app.page.getByRole('alert')).toContainText('could not be');
      await expect(app.findControl('1 Present, 0 Absent, 0 Late, 0 Excused', 'group')).toBeVisible();
    });
  }

  test('marking the rest Absent asks for confirmation', async ({ app }) => {
    await app.tapSeats(1);
    await app.tapButtons('Mark the rest…', 'Mark all unmarked as Absent (2)');
    await expect(app.findControl('Seat 2, Ben Adler, Unmarked')).toBeVisible();
    await app.tapControl('Mark 2 Absent');
    await expect(app.findControl('1 Present, 2 Absent, 0 Late, 0 Excused', 'group')).toBeVisible();
  });

  test('a closed session ignores taps until it is reopened', async ({ app }) => {
    await app.tapButtons('End session', 'Leave them unmarked');
    await app.tapSeats(1);
    await expect(app.findText('Choose Reopen session')).toBeVisible();
    await app.tapControl('Reopen session');
    await expect(app.findControl('End session')).toBeVisible();
    await app.tapSeats(1);
    await expect(app.findControl('Seat 1, Ann Lee, Present')).toBeVisible();
  });

  test('the view from the desk turns the room and is remembered', async ({ app }) => {
    await app.tapButtons('Session options', 'View from the desk', 'Back', 'Resume session');
    const [front, back] = [await app.findSeat(2).boundingBox(), await app.findSeat(3).boundingBox()];
    expect([back.y < front.y, back.x > front.x]).toEqual([true, true]);
  });

  test('Start asks about an older open session', async ({ app }) => {
    await app.tapControl('Back');
    await app.setTime('2027-01-14T09:00:00');
    await app.tapControl(/^(Start|Resume) session/);
    await expect(app.page.getByRole('dialog')).toContainText('The session of Tue 12 Jan has not been ended');
    await app.tapControl(/^Leave it open/);
    await expect(app.findText('Thu 14 Jan · started 09:00')).toBeVisible();
  });

  test('a session can be added for a past date', async ({ app }) => {
    await app.tapButtons('Back', 'Add a past session', 'Previous month', 'Previous month', 'Previous month');
    await app.tapControl('Tue 20 Oct 2026', 'radio');
    await app.fillFields({ Hour: '14', Minute: '15' });
    await app.tapControl('Save');
    await expect(app.findText('Tue 20 Oct · started 14:15')).toBeVisible();
  });

  test('deleting a session needs the typed confirmation', async ({ app }) => {
    await app.tapButtons('Session options', 'Delete session');
    await expect(app.findControl('Delete session')).toBeDisabled();
    await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
    await app.tapControl('Delete session');
    await expect(app.findControl('No sessions yet', 'heading')).toBeVisible();
  });
});

test('30 students with 3 absent take 7 taps from Start to ended', async ({ app }) => {
  await app.setUpSection(ACCEPTANCE_ROSTER);
  const tapCount = await app.countTaps(async () => {
    await app.tapButtons('Start session', 'Mark the rest…', /as Present/);
    await app.tapSeats(4, 11, 23);
    await app.tapControl('End session');
  });
  await expect(app.findControl('Reopen session')).toBeVisible();
  await expect(app.findControl('27 Present, 3 Absent, 0 Late, 0 Excused', 'group')).toBeVisible();
  expect(tapCount).toBe(7);
});

test('without a room, students are marked in the tray', async ({ app }) => {
  await app.addCourse();
  await app.importRoster(SMALL_ROSTER);
  await app.tapButtons('Done', 'Start session', 'No seat, Ben Adler, Unmarked');
  await expect(app.findControl('No seat, Ben Adler, Present')).toBeVisible();
});

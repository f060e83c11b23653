import { getCenterPoint } from '../../dev/scripts/createAppDriver';
import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.page.goto('/?sample=class');
  await app.openArea('Settings');
});

const chooseOption = async (app, fieldLabel, option) => {
  await app.tapControl(new RegExp(`^${fieldLabel}:`));
  await app.tapControl(option, 'radio');
};

const openChart = async (app) => {
  await app.openArea('Courses');
  await app.tapControl('Resume Lab A');
};

const openDashboard = async (app) => {
  await app.openArea('Courses');
  await app.tapControl(/^Lab A/);
  await app.tapControl('Dashboard', 'tab');
};

test('dragging a status to the top makes it the first tap', async ({ app }) => {
  const findHandle = (name) => app.findControl(new RegExp(`^Reorder ${name}`), 'group');
  await findHandle('Late').tap({ trial: true });
  await app.dragTouch(await getCenterPoint(findHandle('Late')), await getCenterPoint(findHandle('Present')), {
    pauseMs: 300,
  });
  await expect(findHandle('Late, position 1')).toBeVisible();
  await openChart(app);
  await app.tapSeats(1);
  await expect(app.findSeat(1)).toHaveAccessibleName(/Late$/);
});

test('Excused joins the tap cycle', async ({ app }) => {
  await app.tapControl('Include Excused', 'switch');
  await openChart(app);
  await app.tapSeats(1, 1, 1, 1);
  await expect(app.findSeat(1)).toHaveAccessibleName(/Excused$/);
});

test('the 12-hour clock survives a restart', async ({ app }) => {
  await chooseOption(app, 'Time format', '12-hour');
  await app.page.reload();
  await expect(app.findText('session open since 9:00 AM')).toBeVisible();
});

test('the dark theme applies at once', async ({ app }) => {
  await chooseOption(app, 'Theme', 'Dark');
  await expect(app.findControl('Settings', 'heading')).toHaveCSS('color', 'rgb(241, 245, 244)');
});

test('the calendar starts on the chosen weekday', async ({ app }) => {
  await chooseOption(app, 'Week starts on', 'Saturday');
  await openDashboard(app);
  await app
    .findControl(/, rate /)
    .first()
    .tap();
  await expect(app.findText(/^(Sat|Sun|Fri)$/)).toHaveText(['Sat', 'Sun', 'Fri']);
});

test('new absence rules can be applied to existing sections', async ({ app }) => {
  await app.tapControl(/^Absence rules/);
  await app.fillFields({ 'Lates per absence': '2', 'Warning threshold': '5' });
  await app.tapControl(/^Apply to existing sections/, 'checkbox');
  await app.tapControl('Save');
  await openDashboard(app);
  await expect(app.findText('2 lates = 1 absence · threshold 5')).toBeVisible();
});

import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.page.goto('/?sample=hall');
  await app.tapControl('Resume Lecture');
  await expect(app.findSeat(1)).toBeVisible();
});

const findMap = (app) => app.findControl('Overview map of the room', 'img');
const expectNobodyMarked = (app) => expect(app.findControl(/^240 unmarked/)).toBeVisible();

test('only the seats near the viewport are mounted', async ({ app }) => {
  expect(await app.findControl(/^Seat \d/).count()).toBeLessThan(120);
});

test('a diagonal drag pans both ways and marks nobody', async ({ app }) => {
  const viewport = app.page.getByTestId('overview-viewport');
  const before = await findMap(app).boundingBox();
  await app.dragTouch({ x: 330, y: 620 }, { x: 90, y: 380 });
  await expect
    .poll(async () => {
      const after = await viewport.boundingBox();
      return [after.x > before.x + 5, after.y > before.y + 5];
    })
    .toEqual([true, true]);
  await expectNobodyMarked(app);
});

test('a touch that stops a fling marks nobody', async ({ app, context }) => {
  const devTools = await context.newCDPSession(app.page);
  const startSeconds = Date.now() / 1000;
  const swipe = [
    ['touchStart', 360],
    ['touchMove', 320],
    ['touchMove', 280],
    ['touchMove', 240],
    ['touchMove', 200],
    ['touchEnd'],
  ];
  // Explicit timestamps give the swipe a fling's velocity on any machine.
  for (const [index, [type, x]] of [...swipe, ['touchStart', 170], ['touchEnd']].entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: x ? [{ x, y: 450 }] : [],
      timestamp: startSeconds + index * 0.016,
    });
  }
  await expect(app.findSeat(1)).not.toBeInViewport();
  await expectNobodyMarked(app);
});

test('tapping the map jumps there and marks nobody', async ({ app }) => {
  const { width, height } = await findMap(app).boundingBox();
  await findMap(app).tap({ position: { x: width - 3, y: height - 3 } });
  await expect(app.findSeat(240)).toBeInViewport();
  await expectNobodyMarked(app);
});

test('searching by ID jumps to the seat', async ({ app }) => {
  await app.tapControl('Find a student');
  await app.fillFields({ 'Search by name or ID': '00481244' });
  const result = app.findControl(/ID 00481244/);
  const [, seatNo] = /Seat (\d+)/.exec(await result.getAttribute('aria-label'));
  await expect(app.findSeat(seatNo)).not.toBeInViewport();
  await result.tap();
  await expect(app.findSeat(seatNo).getByTestId('seat-highlight')).toBeInViewport();
});

test('the unmarked count leads through the unmarked students in order', async ({ app }) => {
  await app.tapSeats(1, 3);
  for (const expectedSeatNo of [2, 4, 5, 6, 7, 8, 9]) {
    await app.tapControl(/unmarked, go to the next/);
    await expect(app.findSeat(expectedSeatNo).getByTestId('seat-highlight')).toBeInViewport();
  }
});

test('the position in the room survives a bulk action and the session log', async ({ app }) => {
  await findMap(app).tap();
  await app.tapButtons('Mark the rest…', /as Present/, 'Session options', 'Session log', 'Back');
  await expect(app.findSeat(130)).toBeInViewport();
});

test('the map shows a mark in its status colour', async ({ app }) => {
  await app.tapSeats(2, 2);
  await expect(findMap(app).locator('path[fill="#C9293F"]')).toHaveAttribute('d', /^M78 12[^M]*$/);
});

import {expect, test} from '../support/fixtures';
import type {Phone} from '../support/phone';
import {openPreview, openWatchMatch, reloadPreview} from '../support/preview';

const MATCH_POINT = {sideBName: 'Carlos', sets: '6-4 5-0', points: 'AAA'};

function getHistoryCards(phone: Phone, opponentName: string) {
  return phone.screen.getByRole('button', {name: opponentName});
}

test('keeps a match played from the home screen in History after a reload', async ({
  page,
}) => {
  const {watch} = await openPreview(page);
  await watch.tapRows('New match', 'Format', 'One set', 'Opponent');
  await watch.typeName('Carlos');
  await watch.tapRows('Start');

  await watch.tapPoints('BBBB' + 'AAAA'.repeat(6));
  await expect(watch.screen).toContainText('You won');
  const {phone} = await reloadPreview(page);
  await phone.openTab('history');

  await expect(getHistoryCards(phone, 'Carlos')).toHaveAccessibleName(/6 to 1/);
});

test('shows the advantage of the side that wins the point after deuce', async ({
  page,
}) => {
  const {watch} = await openWatchMatch(page, {sideAName: 'A', sideBName: 'B'});

  await watch.tapPoints('AAABBBA');

  await expect(watch.banner).toHaveText('Ad A');
});

test('awards the game to the winner of the golden point', async ({page}) => {
  const {watch} = await openWatchMatch(page, {
    sport: 'padel',
    points: 'AAABBB',
  });

  await watch.tapPoints('B');

  await expect(watch.getHalf('A')).toHaveAccessibleName(
    'Me: points 0, games 0, sets 0',
  );
  await expect(watch.getHalf('B')).toHaveAccessibleName(
    'Opp: points 0, games 1, sets 0',
  );
});

test('records a tiebreak won to love as 7-6(0)', async ({page}) => {
  const {watch} = await openWatchMatch(page, {sets: '6-6'});

  await watch.tapPoints('AAAAAAA');
  await watch.swipeScreen('right');

  await expect(
    watch.screen.getByRole('button', {name: 'Resume'}),
  ).toContainText('7-6(0)');
});

test('returns from 30–15 to 15–0 after two long presses', async ({page}) => {
  const {watch} = await openWatchMatch(page, {points: 'AAB'});

  await watch.holdScreen();
  await watch.holdScreen();

  await expect(watch.getHalf('A')).toHaveAccessibleName(/points 15,/);
  await expect(watch.getHalf('B')).toHaveAccessibleName(/points 0,/);
});

test('scores one point for a double tap', async ({page}) => {
  const {watch} = await openWatchMatch(page, {});
  await page.clock.pauseAt(Date.now() + 60_000);

  await watch.getHalf('A').dblclick();

  await expect(watch.getHalf('A')).toHaveAccessibleName(/points 15,/);
});

test('scores no point for a double tap on Start', async ({page}) => {
  const {watch} = await openPreview(page);
  await watch.tapRows('New match');
  await page.clock.pauseAt(Date.now() + 60_000);

  await watch.screen.getByText('Start', {exact: true}).dblclick();

  await expect(watch.getHalf('A')).toHaveAccessibleName(/points 0,/);
});

test('scores no point for a touch on both halves', async ({page}) => {
  const {watch} = await openWatchMatch(page, {});
  await page.clock.pauseAt(Date.now() + 60_000);

  for (const eventType of ['pointerdown', 'pointerup']) {
    await watch.getHalf('A').dispatchEvent(eventType);
    await watch.getHalf('B').dispatchEvent(eventType);
  }

  await expect(watch.getHalf('A')).toHaveAccessibleName(/points 0,/);
  await expect(watch.getHalf('B')).toHaveAccessibleName(/points 0,/);
});

test('delivers a match finished without the phone once on reconnection', async ({
  page,
}) => {
  const {phone, watch} = await openWatchMatch(page, MATCH_POINT);
  await page.getByRole('switch', {name: 'Watch link'}).uncheck();
  await watch.tapPoints('A');
  await phone.openTab('history');
  await expect(phone.screen.getByText('No matches yet')).toBeVisible();

  await page.getByRole('switch', {name: 'Watch link'}).check();

  await expect(getHistoryCards(phone, 'Carlos')).toHaveCount(1);
});

test('keeps an undelivered result across a restart', async ({page}) => {
  const {watch} = await openWatchMatch(page, MATCH_POINT);
  await page.getByRole('switch', {name: 'Watch link'}).uncheck();
  await watch.tapPoints('A');
  await watch.tapRows('Done', 'New match', 'Start');

  const {phone} = await reloadPreview(page);
  await page.getByRole('switch', {name: 'Watch link'}).check();
  await phone.openTab('history');

  await expect(getHistoryCards(phone, 'Carlos')).toHaveAccessibleName(
    /Set 2: 6 to 0/,
  );
});

test('resumes a running match after a restart', async ({page}) => {
  await openWatchMatch(page, {sets: '6-4 2-1', points: 'AAB'});

  const {watch} = await reloadPreview(page);
  await watch.tapRows('Resume');

  await expect(watch.getHalf('A')).toHaveAccessibleName(
    'Me: points 30, games 2, sets 1',
  );
});

test('reopens a finished match from the result card', async ({page}) => {
  const {watch} = await openWatchMatch(page, MATCH_POINT);
  await watch.tapPoints('A');

  await watch.screen.getByRole('button', {name: 'Undo'}).click();

  await expect(watch.banner).toHaveText('Match point');
});

for (const [controlName, side] of [
  ['Upper button', 'A'],
  ['Lower button', 'B'],
  ['Turn crown up', 'A'],
  ['Turn crown down', 'B'],
] as const) {
  test(`scores for side ${side} with "${controlName}"`, async ({page}) => {
    const {watch} = await openWatchMatch(page, {});

    await page.getByRole('button', {name: controlName}).click();

    await expect(watch.getHalf(side)).toHaveAccessibleName(/points 15,/);
  });
}

test('scores with a button and not with a tap while Touch lock is on', async ({
  page,
}) => {
  const {watch} = await openWatchMatch(page, {});
  await watch.swipeScreen('left');
  await watch.tapRows('Touch lock');
  await watch.swipeScreen('right');

  await watch.getHalf('A').click({force: true});
  await page.getByRole('button', {name: 'Lower button'}).click();

  await expect(watch.getHalf('B')).toHaveAccessibleName(/points 15,/);
  await expect(watch.getHalf('A')).toHaveAccessibleName(/points 0,/);
});

test('moves the serve to the other side after Change server', async ({
  page,
}) => {
  const {watch} = await openWatchMatch(page, {points: 'A'});

  await watch.swipeScreen('left');
  await watch.tapRows('Change server');

  await expect(watch.getHalf('B')).toHaveAccessibleDescription('Serving');
});

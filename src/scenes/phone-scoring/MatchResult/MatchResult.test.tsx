import {screen} from '@testing-library/react-native';
import {STRAIGHT_SETS_WIN_POINTS} from '@wristpoint/domain/testing';

import {failStatements} from '../../../testing/databaseFaults';
import {
  getScoreRegion,
  pressButtons,
  renderPhoneMatch,
} from '../testing/renderPhoneMatch';

const MATCH_POINT_POINTS = STRAIGHT_SETS_WIN_POINTS.slice(0, -1);

async function renderWin(overrides = {}) {
  const app = await renderPhoneMatch(MATCH_POINT_POINTS, {
    sideAName: 'Ana',
    ...overrides,
  });
  await pressButtons(app, 'Point to Ana');
  return app;
}

it('shows a saved win after the last point', async () => {
  await renderWin();

  expect(screen.getByRole('heading', {name: 'You won'})).toBeVisible();
  expect(screen.getByText('0 min · Saved to History')).toBeVisible();
});

it('names the winner of a match in which the user did not play', async () => {
  await renderWin({userSide: null});

  expect(screen.getByRole('heading', {name: 'Ana won'})).toBeVisible();
});

it.each([
  ['Retired: Me', 'You lost'],
  ['Out of time', 'It’s a draw'],
  ['Abandoned', 'Match abandoned'],
])('shows the ending "%s" as "%s"', async (ending, expectedHeadline) => {
  const app = await renderPhoneMatch('A');

  await pressButtons(app, 'Match menu', 'End match', ending);

  expect(screen.getByRole('heading', {name: expectedHeadline})).toBeVisible();
});

describe('Undo', () => {
  it('reopens the match in its last second', async () => {
    const app = await renderWin();
    await app.advanceTime(59_000);

    await app.pressButton('Undo · 1 s');

    expect(getScoreRegion()).toHaveAccessibleName(
      /^Ana 40, Opp 0\. Match point/,
    );
  });

  it('is replaced by New match after 60 s', async () => {
    const app = await renderWin();

    await app.advanceTime(60_000);

    expect(screen.queryByRole('button', {name: /^Undo/})).toBeNull();
    expect(screen.getByRole('button', {name: 'New match'})).toBeVisible();
  });

  it('ignores the second tap of a double tap on the last point', async () => {
    const app = await renderPhoneMatch(MATCH_POINT_POINTS);

    await app.pressButton('Point to Me');
    await app.pressButton('Undo · 60 s');

    expect(screen.getByRole('heading', {name: 'You won'})).toBeVisible();
  });
});

it('shares the result in one tap', async () => {
  const app = await renderWin();
  const shareFile = jest.spyOn(app.services.shareSheet, 'shareFile');

  await app.pressButton('Share result');

  expect(shareFile).toHaveBeenCalledWith(
    expect.objectContaining({message: expect.stringContaining('6-0 6-0')}),
  );
});

it('shares nothing for the second tap of a double tap on the last point', async () => {
  const app = await renderPhoneMatch(MATCH_POINT_POINTS);
  const shareFile = jest.spyOn(app.services.shareSheet, 'shareFile');

  await app.pressButton('Point to Me');
  await app.pressButton('Share result');

  expect(shareFile).not.toHaveBeenCalled();
});

it('opens the match details', async () => {
  const app = await renderWin();

  await app.pressButton('Match details');

  expect(await screen.findByText('Momentum')).toBeVisible();
});

it('does not claim that an unsaved result is in History', async () => {
  const app = await renderPhoneMatch(MATCH_POINT_POINTS);
  await failStatements(app.services);

  await app.pressButton('Point to Me');

  expect(screen.queryByText(/Saved to History/)).toBeNull();
  expect(screen.getByRole('alert')).toHaveTextContent(/^Not saved yet/);
});

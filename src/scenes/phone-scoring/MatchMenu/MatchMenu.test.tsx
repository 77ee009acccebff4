import {screen} from '@testing-library/react-native';
import {ONE_SET_ALL_POINTS} from '@wristpoint/domain/testing';

import {failStatements} from '../../../testing/databaseFaults';
import {
  getScoreRegion,
  pressButtons,
  renderPhoneMatch,
} from '../testing/renderPhoneMatch';

async function renderMenu(pointWinners, overrides = {}) {
  const app = await renderPhoneMatch(pointWinners, overrides);
  await pressButtons(app, 'Match menu');
  return app;
}

it('names the score that Undo returns to', async () => {
  await renderMenu('ABA');

  expect(screen.getByText('Back to 15–15')).toBeVisible();
});

it('changes the server and keeps the points', async () => {
  const app = await renderMenu('A');

  await app.pressButton('Change server');

  expect(getScoreRegion()).toHaveAccessibleName(/^Me 15, Opp 0\. Opp to serve/);
});

it('ignores the second tap of a double tap that closed it', async () => {
  const app = await renderMenu('A');

  await app.pressButton('Change server');
  await app.pressButton('Point to Opp');

  expect(getScoreRegion()).toHaveAccessibleName(/^Me 15, Opp 0/);
});

describe('Super tiebreak', () => {
  it.each([
    ['full', 'Super tiebreak'],
    ['super10', 'Tennis · Set 3'],
  ])('switches the final set %s to "%s"', async (finalSet, expectedTitle) => {
    const app = await renderMenu(ONE_SET_ALL_POINTS, {format: {finalSet}});

    await app.pressControl('switch', 'Super tiebreak');
    await app.pressButton('Close');

    expect(screen.getByRole('heading', {name: expectedTitle})).toBeVisible();
  });

  it('is not offered after the first point of the final set', async () => {
    await renderMenu(`${ONE_SET_ALL_POINTS}A`);

    expect(screen.queryByRole('switch', {name: 'Super tiebreak'})).toBeNull();
  });
});

it('switches the swap ends reminder off', async () => {
  const app = await renderMenu('AAAA');

  await app.pressControl('switch', 'Swap ends reminder');

  expect(screen.queryByText('Swap ends')).toBeNull();
});

describe('Call score aloud', () => {
  it('calls the current score', async () => {
    const app = await renderMenu('AB');
    const speakText = jest.spyOn(app.services.speech, 'speakText');

    await app.pressControl('switch', 'Call score aloud');

    expect(speakText).toHaveBeenCalledWith('Fifteen all', 'en');
  });

  it('tells the user that the phone has no speech engine', async () => {
    const app = await renderMenu('AB');
    jest
      .spyOn(app.services.speech, 'speakText')
      .mockRejectedValue(new Error('no speech engine'));

    await app.pressControl('switch', 'Call score aloud');

    expect(screen.getByText(/^Couldn’t call the score/)).toBeOnTheScreen();
  });
});

it('opens Big score on the phone match', async () => {
  const app = await renderMenu('AB');

  await app.pressButton('Big score');

  expect(screen.queryByRole('button', {name: 'Point to Me'})).toBeNull();
  expect(getScoreRegion()).toHaveAccessibleName(/^Me 15, Opp 15/);
});

it('does not offer End match before the first point', async () => {
  await renderMenu('');

  expect(screen.queryByRole('button', {name: 'End match'})).toBeNull();
});

describe('Discard match', () => {
  it('returns to an empty Live once confirmed', async () => {
    const app = await renderMenu('AB');

    await pressButtons(app, 'Discard match', 'Discard match');

    expect(screen.getByText('Start a match on your watch')).toBeVisible();
  });

  it('keeps the match when cancelled', async () => {
    const app = await renderMenu('AB');

    await pressButtons(app, 'Discard match', 'Cancel');

    expect(getScoreRegion()).toHaveAccessibleName(/^Me 15, Opp 15/);
  });

  it('shows a failure to save the discard', async () => {
    const app = await renderMenu('AB');
    await failStatements(app.services);

    await pressButtons(app, 'Discard match', 'Discard match');

    expect(screen.getByText(/^The match couldn’t be discarded/)).toBeVisible();
  });
});

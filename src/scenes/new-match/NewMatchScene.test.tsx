import {fireEvent, screen} from '@testing-library/react-native';
import {DEFAULT_FORMATS} from '@wristpoint/domain';

import {selectLatestMatch} from '../../features/matches/latestMatchesSlice';
import {defaultFormatChanged} from '../../features/settings/settingsSlice';
import {renderApp} from '../../testing/renderApp';
import {createTestResults} from '../../testing/testResults';
import {
  getScoreRegion,
  pressButtons,
  renderAutosavedMatch,
} from '../phone-scoring/testing/renderPhoneMatch';

async function renderNewMatch(options = {}) {
  const app = await renderApp(options);
  await app.pressButton('Score on this phone');
  return app;
}

async function renderOverRunningMatch(pointWinners, overrides = {}) {
  const app = await renderAutosavedMatch(pointWinners, overrides);
  await app.openTab('History');
  await app.pressButton('Start a match');
  return app;
}

async function startMatch(app) {
  await app.pressButton('Start match');
  return selectLatestMatch(app.runtime.store.getState(), 'phone');
}

it('opens the scoring scene with the default names', async () => {
  const app = await renderNewMatch();

  await app.pressButton('Start match');

  expect(screen.getByRole('button', {name: 'Point to Opp'})).toBeVisible();
});

it('starts the match that the form describes', async () => {
  const app = await renderNewMatch();
  await app.pressControl('radio', 'Padel');
  fireEvent.changeText(screen.getByLabelText('Opponents'), 'Javi & Marta');
  await app.pressControl('radio', 'Star');
  await app.pressControl('radio', 'Javi & Marta');

  const match = await startMatch(app);

  expect(match).toMatchObject({
    sport: 'padel',
    isDoubles: true,
    sideBName: 'Javi & Marta',
    firstServer: 'B',
    format: {deuceMode: 'star'},
  });
});

it('applies the default format of the chosen sport', async () => {
  const app = await renderNewMatch();
  const format = {...DEFAULT_FORMATS.padel, finalSet: 'super10'};
  await app.triggerEvent(() =>
    app.runtime.store.dispatch(defaultFormatChanged({sport: 'padel', format})),
  );
  await app.pressControl('radio', 'Best of 5');

  await app.pressControl('radio', 'Padel');

  expect((await startMatch(app)).format).toEqual(format);
});

it('keeps an edited format when the selected sport is pressed', async () => {
  const app = await renderNewMatch();
  await app.pressControl('radio', 'Best of 5');

  await app.pressControl('radio', 'Tennis');

  expect(screen.getByRole('radio', {name: 'Best of 5'})).toBeChecked();
});

it('starts a match in which the user does not play', async () => {
  const app = await renderNewMatch();
  await app.pressControl('switch', 'I’m not playing');

  const match = await startMatch(app);

  expect(match).toMatchObject({
    userSide: null,
    sideAName: 'Player 1',
    sideBName: 'Player 2',
  });
});

it('fills in a recent opponent', async () => {
  const app = await renderNewMatch({records: createTestResults(2)});

  await app.pressButton('Play against Rival 2');

  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Rival 2');
});

it('asks before Back loses a typed name', async () => {
  const app = await renderNewMatch();
  fireEvent.changeText(screen.getByLabelText('Opponent'), 'Carlos');

  await app.pressButton('Back');

  expect(screen.getByText('Leave without starting?')).toBeVisible();
});

describe('after a restart', () => {
  it('selects the last sport', async () => {
    await renderOverRunningMatch('', {sport: 'padel'});

    expect(screen.getByRole('radio', {name: 'Padel'})).toBeChecked();
  });

  it('fills in the previous name of the user’s side', async () => {
    await renderOverRunningMatch('', {sport: 'padel', sideAName: 'Me & Lucía'});

    expect(screen.getByLabelText('Your side')).toHaveDisplayValue('Me & Lucía');
  });

  it('fills in no name from a match in which the user did not play', async () => {
    await renderOverRunningMatch('', {sideAName: 'Ana', userSide: null});

    expect(screen.getByLabelText('Your side')).toHaveDisplayValue('');
  });
});

describe('over a running phone match', () => {
  it.each([
    ['AB', /will be saved as abandoned/],
    ['', /has no points and will be discarded/],
  ])(
    'asks before it replaces the points "%s"',
    async (pointWinners, expectedMessage) => {
      const app = await renderOverRunningMatch(pointWinners);

      await app.pressButton('Start match');

      expect(screen.getByText(expectedMessage)).toBeVisible();
    },
  );

  it('starts the new match once confirmed', async () => {
    const app = await renderOverRunningMatch('AB');

    await pressButtons(app, 'Start match', 'Start new match');

    expect(getScoreRegion()).toHaveAccessibleName(/^Me 0, Opp 0/);
  });

  it('can resume that match after Cancel', async () => {
    const app = await renderOverRunningMatch('AB');

    await pressButtons(app, 'Start match', 'Cancel', 'Resume');

    expect(getScoreRegion()).toHaveAccessibleName(/^Me 15, Opp 15/);
  });
});

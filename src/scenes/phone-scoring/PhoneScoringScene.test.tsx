import {screen} from '@testing-library/react-native';
import {playTestMatch} from '@wristpoint/domain/testing';

import {failStatements} from '../../testing/databaseFaults';
import {
  getScoreRegion,
  pressButtons,
  renderAutosavedMatch,
  renderPhoneMatch,
} from './testing/renderPhoneMatch';

describe('input', () => {
  it('scores a point for each tapped panel', async () => {
    const app = await renderPhoneMatch('');

    await pressButtons(app, 'Point to Me', 'Point to Me', 'Point to Opp');

    expect(getScoreRegion()).toHaveAccessibleName(/^Me 30, Opp 15/);
  });

  it.each([
    ['Point to Me', /^Me 40, Opp 0/],
    ['Undo', /^Me 15, Opp 0/],
  ])('acts once for a double tap on "%s"', async (name, expectedScore) => {
    const app = await renderPhoneMatch('AA');

    await app.pressButton(name);
    await app.advanceTime(299);
    await app.pressButton(name);

    expect(getScoreRegion()).toHaveAccessibleName(expectedScore);
  });

  it('counts every quick tap on alternating panels', async () => {
    const app = await renderPhoneMatch('');

    await app.pressButton('Point to Me');
    await app.pressButton('Point to Opp');
    await app.pressButton('Point to Me');

    expect(getScoreRegion()).toHaveAccessibleName(/^Me 30, Opp 15/);
  });

  it('ignores the second tap of a double tap that opened the scene', async () => {
    const app = await renderAutosavedMatch('A');

    await app.pressButton('Resume scoring');
    await app.pressButton('Point to Opp');

    expect(getScoreRegion()).toHaveAccessibleName(/^Me 15, Opp 0/);
  });

  it('disables Undo before the first point', async () => {
    await renderPhoneMatch('');

    expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });
});

it.each([
  ['Tap to score', '', {}],
  ['You serve from the left', 'A', {}],
  ['Carlos serves from the right', '', {sideBName: 'Carlos', firstServer: 'B'}],
  [
    'Ana & Bea serve from the right',
    '',
    {sideAName: 'Ana & Bea', userSide: null},
  ],
  ['Receiver chooses the side', 'AAABBB', {sport: 'padel'}],
  ['Break point', 'BBB', {}],
  ['Swap ends', 'AAAA', {}],
])(
  'shows "%s" after the points "%s"',
  async (expectedText, pointWinners, overrides) => {
    await renderPhoneMatch(pointWinners, overrides);

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it('keeps the screen on until it is left', async () => {
  const app = await renderAutosavedMatch('');
  const setKeepScreenOn = jest.spyOn(
    app.services.screenWakeLock,
    'setKeepScreenOn',
  );

  await pressButtons(app, 'Resume scoring', 'Back');

  expect(setKeepScreenOn.mock.calls).toEqual([[true], [false]]);
});

describe('a failed save', () => {
  it('is shown while scoring continues', async () => {
    const app = await renderPhoneMatch('');
    await failStatements(app.services);

    await pressButtons(app, 'Point to Me', 'Point to Me');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Not saved yet/);
    expect(getScoreRegion()).toHaveAccessibleName(/^Me 30, Opp 0/);
  });

  it('is cleared by a successful Retry', async () => {
    const app = await renderPhoneMatch('');
    const failureSpy = await failStatements(app.services);
    await app.pressButton('Point to Me');
    failureSpy.mockRestore();

    await app.pressButton('Retry');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('on Live', () => {
  it('shows the phone match with Resume scoring after a restart', async () => {
    await renderAutosavedMatch('AAB');

    expect(getScoreRegion()).toHaveAccessibleName(/^Me 30, Opp 15/);
    expect(screen.getByRole('button', {name: 'Resume scoring'})).toBeVisible();
  });

  it('shows both matches while the watch runs one', async () => {
    const app = await renderAutosavedMatch('AAB', {sideBName: 'Priya'});

    await app.sendFromWatch(playTestMatch('B', {sideBName: 'Carlos'}));

    expect(getScoreRegion()).toHaveAccessibleName(/^Me 0, Carlos 15/);
    expect(screen.getByText('On this phone')).toBeVisible();
    expect(screen.getByText('Priya')).toBeVisible();
  });

  it('resumes the phone match while the watch runs one', async () => {
    const app = await renderAutosavedMatch('AAB', {sideBName: 'Priya'});
    await app.sendFromWatch(playTestMatch('B'));

    await app.pressButton('Resume scoring');

    expect(getScoreRegion()).toHaveAccessibleName(/^Me 30, Priya 15/);
  });
});

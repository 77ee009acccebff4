import {screen} from '@testing-library/react-native';
import {createSnapshot, MS_PER_MINUTE} from '@wristpoint/domain';
import {
  applyTestAction,
  playTestMatch,
  SIX_GAMES_ALL_POINTS,
  STRAIGHT_SETS_WIN_POINTS,
} from '@wristpoint/domain/testing';

import {failStatements} from '../../testing/databaseFaults';
import {renderApp} from '../../testing/renderApp';
import {createTestResults} from '../../testing/testResults';

async function renderWatchMatch(pointWinners) {
  const app = await renderApp();
  await app.sendFromWatch(playTestMatch(pointWinners));
  return app;
}

function setConnectionState(app, state) {
  return app.triggerEvent(() =>
    app.services.wearableClient.setConnectionState(state),
  );
}

describe('with no match', () => {
  it('asks for a match on the watch', async () => {
    await renderApp();

    expect(screen.getByText('Start a match on your watch')).toBeVisible();
  });

  it('leads with the phone when no watch is paired', async () => {
    const app = await renderApp();

    await setConnectionState(app, 'not_paired');

    expect(screen.getByText('Ready for a match?')).toBeVisible();
  });

  it('shows only the last result', async () => {
    await renderApp({records: createTestResults(2)});

    expect(screen.getByText(/^Rival/)).toHaveTextContent('Rival 1');
  });

  it.each(['not_paired', 'api_unavailable', 'app_missing'])(
    'shows no banner in the state %s',
    async state => {
      const app = await renderApp();

      await setConnectionState(app, state);

      expect(screen.queryByRole('alert')).toBeNull();
    },
  );

  it('asks for an update after a message of a newer protocol', async () => {
    const app = await renderApp();
    const payload = JSON.stringify({
      ...createSnapshot(playTestMatch('A')),
      protocolVersion: 2,
    });

    await app.triggerEvent(() =>
      app.services.wearableClient.sendMessage(payload),
    );

    expect(screen.getByText('Update the app')).toBeVisible();
  });
});

describe('with a running match', () => {
  it('mirrors the points', async () => {
    await renderWatchMatch('AAB');

    expect(screen.getByLabelText(/^Me 30, Opp 15/)).toBeVisible();
  });

  it('shows tiebreak points 2–1 at 6–6 after A, A, B', async () => {
    await renderWatchMatch(`${SIX_GAMES_ALL_POINTS}AAB`);

    expect(screen.getByLabelText(/^Me 2, Opp 1.*Set 1: 6 to 6$/)).toBeVisible();
  });

  it('shows the age of the last update', async () => {
    const app = await renderWatchMatch('');

    await app.advanceTime(4 * MS_PER_MINUTE);

    expect(screen.getByText('Updated 4 min ago')).toBeVisible();
  });

  it('returns to the empty state after a discard', async () => {
    const app = await renderWatchMatch('AAB');

    await app.sendFromWatch(applyTestAction(playTestMatch('AAB'), 'discard'));

    expect(screen.getByText('Start a match on your watch')).toBeVisible();
  });

  it('offers Mute once the score is called', async () => {
    const app = await renderWatchMatch('A');

    await app.pressButton('Call score');

    expect(screen.getByRole('button', {name: 'Mute'})).toBeVisible();
  });
});

describe('with a disconnected watch', () => {
  async function renderDisconnectedMatch(pointWinners) {
    const app = await renderWatchMatch(pointWinners);
    await setConnectionState(app, 'disconnected');
    return app;
  }

  it('shows the banner over the last known score', async () => {
    const app = await renderDisconnectedMatch('AAB');

    await app.sendFromWatch(playTestMatch('AABB'));

    expect(screen.getByText('Watch disconnected')).toBeVisible();
    expect(screen.getByLabelText(/^Me 30, Opp 15/)).toBeVisible();
  });

  it('shows the missed points after reconnecting', async () => {
    const app = await renderDisconnectedMatch('AAB');
    await app.sendFromWatch(playTestMatch('AABB'));

    await setConnectionState(app, 'connected');

    expect(screen.getByLabelText(/^Me 30, Opp 30/)).toBeVisible();
  });

  it('saves the last known score with the chosen ending', async () => {
    const app = await renderDisconnectedMatch('AAB');

    await app.pressButton('End match');
    await app.pressButton('Retired: Opp');

    expect(screen.getByLabelText(/Won by Me/)).toBeVisible();
  });

  it('discards a match with no point', async () => {
    const app = await renderDisconnectedMatch('');

    await app.pressButton('End match');

    expect(screen.getByText('Start a match on your watch')).toBeVisible();
  });

  it('shows an error when the result cannot be saved', async () => {
    const app = await renderDisconnectedMatch('AAB');
    await failStatements(app.services);

    await app.pressButton('End match');
    await app.pressButton('Abandoned');

    expect(
      await screen.findByText(/^Couldn’t save the result/),
    ).toBeOnTheScreen();
  });
});

describe('with a finished match', () => {
  it('confirms that the result is saved', async () => {
    await renderWatchMatch(STRAIGHT_SETS_WIN_POINTS);

    expect(screen.getByText('Saved to History')).toBeVisible();
  });

  it('goes live again when undo reopens it', async () => {
    const app = await renderWatchMatch(STRAIGHT_SETS_WIN_POINTS);

    await app.sendFromWatch(
      applyTestAction(playTestMatch(STRAIGHT_SETS_WIN_POINTS), 'undo'),
    );

    expect(screen.getByText('Match point')).toBeVisible();
  });

  it('becomes the last result 10 minutes after its end', async () => {
    const matchDurationMs = 24 * MS_PER_MINUTE;
    const app = await renderWatchMatch(STRAIGHT_SETS_WIN_POINTS);

    await app.advanceTime(matchDurationMs + 10 * MS_PER_MINUTE);

    expect(screen.getByText('Last result')).toBeVisible();
  });
});

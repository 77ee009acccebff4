import {act, screen} from '@testing-library/react-native';
import {endMatchEarly} from '@wristpoint/domain';
import {createTestMatchId, playTestMatch} from '@wristpoint/domain/testing';

import {shareStopRequested} from '../../features/spectator/sharingSlice';
import {setUpTestBackend} from '../../features/spectator/testing/testBackend';
import {startSharingRuntime} from '../../features/spectator/testing/testPlayer';
import {
  findResponseText,
  renderConnectedApp,
} from '../../features/spectator/testing/testScreens';

const backend = setUpTestBackend();

let player;
let spectator;
let code;

beforeEach(async () => {
  ({runtime: player, code} = await startSharingRuntime(
    backend,
    playTestMatch('A'),
  ));
  spectator = await renderConnectedApp(backend);
});

function openLink(linkCode) {
  return spectator.triggerEvent(() =>
    spectator.services.deepLinks.openUrl(`https://example.com/s/${linkCode}`),
  );
}

function setSpectatorOnline(isOnline) {
  return spectator.triggerEvent(() =>
    spectator.services.networkMonitor.setOnline(isOnline),
  );
}

function sendFromPlayerWatch(match) {
  return spectator.triggerEvent(() => player.sendFromWatch(match));
}

describe('opening a link', () => {
  it.each(['K7MQ4Z', 'K7'])(
    'shows "Code not found" for the code %s',
    async unknownCode => {
      await openLink(unknownCode);

      expect(await findResponseText('Code not found')).toBeVisible();
    },
  );

  it('leads from an unknown code to code entry', async () => {
    await openLink('K7');

    await spectator.pressButton('Enter a code');

    expect(screen.getByText('Enter the match code')).toBeVisible();
  });

  it('loads the score once the phone is online', async () => {
    await setSpectatorOnline(false);
    await openLink(code);
    await findResponseText('No connection');

    await setSpectatorOnline(true);

    expect(await findResponseText('15')).toBeVisible();
  });
});

describe('following a match', () => {
  beforeEach(async () => {
    await openLink(code);
    await findResponseText('15');
  });

  it('shows a point from the watch within 3 seconds', async () => {
    await sendFromPlayerWatch(playTestMatch('AA'));

    expect(await findResponseText('30')).toBeVisible();
  });

  it('keeps the score visible with "Waiting for updates" after 30 seconds', async () => {
    await spectator.advanceTime(31_000);

    expect(screen.getByText('Waiting for updates')).toBeVisible();
    expect(screen.getByText('15')).toBeVisible();
  });

  it.each([
    [{status: 'time_expired'}, 'Draw · Out of time'],
    [{status: 'retired', retiredSide: 'A'}, 'Opp won · Retired'],
  ])('shows "Match ended" after %j', async (ending, expectedResult) => {
    await sendFromPlayerWatch(
      endMatchEarly(playTestMatch('A'), ending, Date.now()),
    );

    expect(await findResponseText('Match ended')).toBeVisible();
    expect(screen.getByText(expectedResult)).toBeVisible();
  });

  it('shows that the player stopped sharing', async () => {
    player.store.dispatch(shareStopRequested({code}));

    expect(await findResponseText('Sharing stopped')).toBeVisible();
  });

  it('shows a missed point after reconnecting', async () => {
    await setSpectatorOnline(false);
    await findResponseText('Reconnecting…');
    await sendFromPlayerWatch(playTestMatch('AA'));

    await setSpectatorOnline(true);

    expect(await findResponseText('30')).toBeVisible();
  });

  it('shows that sharing stopped while the phone was offline', async () => {
    await setSpectatorOnline(false);
    await backend.expireCodes();

    await setSpectatorOnline(true);

    expect(await findResponseText('Sharing stopped')).toBeVisible();
  });

  it('follows the code of a second link', async () => {
    const secondMatch = playTestMatch('BBB', {matchId: createTestMatchId(2)});
    const secondShare = await act(() =>
      startSharingRuntime(backend, secondMatch),
    );

    await openLink(secondShare.code);

    expect(await findResponseText('40')).toBeVisible();
  });

  it('updates the big score', async () => {
    await spectator.pressButton('Big score');

    await sendFromPlayerWatch(playTestMatch('AA'));

    expect(await findResponseText('30')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Close'})).toBeVisible();
  });

  it('closes only the big score on the system Back', async () => {
    await spectator.pressButton('Big score');

    await spectator.triggerEvent(() =>
      spectator.services.backButton.pressBack(),
    );

    expect(screen.getByText(code)).toBeVisible();
  });
});

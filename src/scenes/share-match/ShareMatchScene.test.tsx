import {fireEvent, screen} from '@testing-library/react-native';
import {REOPEN_WINDOW_MS} from '@wristpoint/domain';
import {
  createTestMatchId,
  createTestRecord,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
  TEST_STARTED_AT_MS,
} from '@wristpoint/domain/testing';

import {entitlementGranted} from '../../features/premium/premiumSlice';
import {
  selectIsMatchShared,
  selectShares,
} from '../../features/spectator/sharingSlice';
import {setUpTestBackend} from '../../features/spectator/testing/testBackend';
import {
  signInRuntime,
  startSharingRuntime,
  terminateRuntime,
} from '../../features/spectator/testing/testPlayer';
import {
  completeSignInForm,
  findResponseText,
  renderConnectedApp,
} from '../../features/spectator/testing/testScreens';
import {renderApp} from '../../testing/renderApp';

const NAME_OFFER_TEXT = 'Show your name instead of “Me”';

const backend = setUpTestBackend();

async function renderSignedInApp(match = playTestMatch('A')) {
  const app = await renderConnectedApp(backend, {
    records: [createTestRecord(match)],
    isPremium: true,
  });
  await app.triggerEvent(() => signInRuntime(app.runtime, backend));
  return app;
}

/** Resolves once the first state is published and its interval has passed. */
async function renderSharingApp(match = playTestMatch('A')) {
  const app = await renderSignedInApp(match);
  await app.pressButton('Share with spectators');
  await findResponseText('Send link');
  await app.advanceTime(1000);
  const [share] = selectShares(app.runtime.store.getState());
  return {app, share};
}

it('stops the link of a finished match from its details', async () => {
  const {app, share} = await renderSharingApp();
  await app.pressButton('Back');
  await app.sendFromWatch(playTestMatch(STRAIGHT_SETS_WIN_POINTS));
  await app.advanceTime(REOPEN_WINDOW_MS);

  await app.pressButton('Match details');
  await app.pressButton('Stop');

  expect(await backend.getView(share.code)).toBeNull();
});

it('shows on Live that a point has not reached the spectators', async () => {
  const {app} = await renderSharingApp();
  await app.pressButton('Back');
  app.services.networkMonitor.setOnline(false);

  await app.sendFromWatch(playTestMatch('AA'));

  expect(
    screen.getByRole('button', {name: 'Can’t reach spectators'}),
  ).toBeVisible();
});

describe('starting', () => {
  it('continues by itself after Premium and sign-in', async () => {
    const app = await renderConnectedApp(backend, {
      records: [createTestRecord(playTestMatch('A'))],
    });
    await app.pressButton('Share with spectators');

    await app.pressButton(/^Buy/);
    await completeSignInForm(app, backend);

    expect(await findResponseText(/\/s\/[A-Z2-9]{6}$/)).toBeVisible();
  });

  it('starts on Retry after an offline attempt', async () => {
    const app = await renderSignedInApp();
    app.services.networkMonitor.setOnline(false);
    await app.pressButton('Share with spectators');
    await findResponseText('Couldn’t start sharing');
    app.services.networkMonitor.setOnline(true);

    await app.pressButton('Retry');

    expect(await findResponseText('Send link')).toBeVisible();
  });

  it('continues after sign-in when the token has expired', async () => {
    const app = await renderSignedInApp();
    await backend.revokeToken(app.services);
    await app.pressButton('Share with spectators');
    await findResponseText('Sign in again');

    await completeSignInForm(app, backend);

    expect(await findResponseText('Send link')).toBeVisible();
  });

  it('offers Premium again for a refunded purchase', async () => {
    const app = await renderSignedInApp();
    const refundedPurchase = {
      purchaseToken: 'refunded',
      verifiedAt: '2026-03-01T00:00:00.000Z',
    };
    await app.triggerEvent(() =>
      app.runtime.store.dispatch(entitlementGranted(refundedPurchase)),
    );

    await app.pressButton('Share with spectators');

    await findResponseText(
      'Google Play couldn’t confirm your Premium purchase.',
    );
    expect(await screen.findByRole('button', {name: /^Buy/})).toBeVisible();
  });
});

describe('while sharing', () => {
  it('sends the link with the names', async () => {
    const {app, share} = await renderSharingApp(
      playTestMatch('A', {sideAName: 'Alex', sideBName: 'Marta'}),
    );
    const shareText = jest.spyOn(app.services.shareSheet, 'shareText');

    await app.pressButton('Send link');

    expect(shareText).toHaveBeenCalledWith(
      `Follow Alex vs Marta live: ${share.link}`,
    );
  });

  it('copies the link', async () => {
    const {app, share} = await renderSharingApp();
    const copyText = jest.spyOn(app.services.clipboard, 'copyText');

    await app.pressButton('Copy link');

    expect(copyText).toHaveBeenCalledWith(share.link);
  });

  it('replaces "Me" for spectators with the name that the user enters', async () => {
    const {app, share} = await renderSharingApp(
      playTestMatch('A', {sideAName: 'Me & Lucía'}),
    );
    await app.pressButton(NAME_OFFER_TEXT);

    fireEvent.changeText(screen.getByLabelText('Name'), 'Alex');
    await app.pressButton('Done');

    expect(await backend.getView(share.code)).toMatchObject({
      sideAName: 'Alex & Lucía',
    });
  });

  it.each([{sideAName: 'Mercedes'}, {userSide: null}])(
    'does not ask for a name in a match with %j',
    async overrides => {
      await renderSharingApp(playTestMatch('A', overrides));

      expect(screen.queryByText(NAME_OFFER_TEXT)).toBeNull();
    },
  );

  it('warns when a point cannot be published', async () => {
    const {app} = await renderSharingApp();
    app.services.networkMonitor.setOnline(false);

    await app.sendFromWatch(playTestMatch('AB'));

    expect(screen.getByText('Can’t reach spectators')).toBeVisible();
  });

  it('stops after a confirmation', async () => {
    const {app, share} = await renderSharingApp();
    await app.pressButton('Stop sharing');

    await app.pressButton('Stop');

    expect(screen.getByText('Sharing stopped')).toBeVisible();
    expect(await backend.getView(share.code)).toBeNull();
  });

  it('does not share the next match by itself', async () => {
    const {app} = await renderSharingApp();
    const matchId = createTestMatchId(2);

    await app.sendFromWatch(
      playTestMatch('', {matchId, startedAtMs: TEST_STARTED_AT_MS + 60_000}),
    );

    expect(screen.getByText('Sharing stopped')).toBeVisible();
    expect(selectIsMatchShared(app.runtime.store.getState(), matchId)).toBe(
      false,
    );
  });

  it('opens Sign in from Live after a 401, and then continues', async () => {
    const {app} = await renderSharingApp();
    await app.pressButton('Back');
    await backend.revokeToken(app.services);
    await app.sendFromWatch(playTestMatch('AB'));

    await completeSignInForm(app, backend);

    expect(await findResponseText('Sharing live · Show code')).toBeVisible();
  });
});

it('opens Sign in at launch for a stored share without a token', async () => {
  const {runtime} = await startSharingRuntime(backend, playTestMatch('A'));
  const services = await terminateRuntime(runtime, backend);
  await services.tokenStore.deleteToken();

  await renderApp({services});

  expect(screen.getByText(/^Sharing is paused/)).toBeVisible();
});

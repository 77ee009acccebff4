import {playTestMatch} from '@wristpoint/domain/testing';

import {createTestServices, startTestRuntime} from '../../testing/testRuntime';
import {selectLatestMatch} from '../matches/latestMatchesSlice';
import {entitlementGranted, selectIsPremium} from '../premium/premiumSlice';
import {languageChanged} from '../settings/settingsSlice';
import {selectShares} from '../spectator/sharingSlice';
import {setUpTestBackend} from '../spectator/testing/testBackend';
import {
  signInRuntime,
  startSharingRuntime,
  startSignedInRuntime,
  terminateRuntime,
  TEST_EMAIL,
} from '../spectator/testing/testPlayer';
import {selectIsSignedIn} from './accountSlice';
import {callApi, callApiWithSession} from './callApi';
import {deleteCloudData} from './deleteCloudData';
import {requestSignInCode, signIn} from './signIn';
import {signOut} from './signOut';
import {verifyEntitlement} from './verifyEntitlement';

const backend = setUpTestBackend();

async function startSignedOutRuntime() {
  const services = backend.connectServices(await createTestServices());
  return startTestRuntime({services, isPremium: true});
}

describe('signIn', () => {
  it('requests the email in the language of the app', async () => {
    const {store} = await startSignedOutRuntime();
    store.dispatch(languageChanged('es'));

    await store.dispatch(requestSignInCode(TEST_EMAIL));

    expect((await backend.getLatestMail()).text).toContain('código');
  });

  it('keeps the token out of the Redux state', async () => {
    const {store, services} = await startSignedInRuntime(backend);

    const token = await services.tokenStore.getToken();

    expect(token).toEqual(expect.any(String));
    expect(JSON.stringify(store.getState())).not.toContain(token);
  });

  it('stays signed out when the keychain rejects the token', async () => {
    const {store, services} = await startSignedOutRuntime();
    jest
      .spyOn(services.tokenStore, 'setToken')
      .mockRejectedValue(new Error('keystore failure'));
    await store.dispatch(requestSignInCode(TEST_EMAIL));

    const result = await store.dispatch(
      signIn(TEST_EMAIL, await backend.getSignInCode()),
    );

    expect(result).toEqual({kind: 'unexpected'});
    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  it('keeps a new session when a request of the previous one gets a 401', async () => {
    const runtime = await startSignedInRuntime(backend);

    await runtime.store.dispatch(
      callApiWithSession(async () => {
        await signInRuntime(runtime, backend);
        return {kind: 'unauthorized'};
      }),
    );

    expect(selectIsSignedIn(runtime.store.getState())).toBe(true);
  });
});

describe('restoreAccount', () => {
  it('stays signed in after a restart', async () => {
    const services = await terminateRuntime(
      await startSignedInRuntime(backend),
      backend,
    );

    const {store} = await startTestRuntime({services});

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  it('is signed out when the email is restored without the token', async () => {
    const services = await terminateRuntime(
      await startSignedInRuntime(backend),
      backend,
    );
    await services.tokenStore.deleteToken();

    const {store} = await startTestRuntime({services});

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });
});

describe('signOut', () => {
  it('revokes the token', async () => {
    const {store, services, waitUntilIdle} =
      await startSignedInRuntime(backend);
    const token = await services.tokenStore.getToken();

    await store.dispatch(signOut());
    await waitUntilIdle();

    expect(
      await store.dispatch(callApi(api => api.deleteAccount(), token)),
    ).toEqual({kind: 'unauthorized'});
  });

  it('deletes the token while offline', async () => {
    const {store, services} = await startSignedInRuntime(backend);
    services.networkMonitor.setOnline(false);

    await store.dispatch(signOut());

    expect(await services.tokenStore.getToken()).toBeNull();
  });

  it('stops an active share', async () => {
    const {runtime, code} = await startSharingRuntime(
      backend,
      playTestMatch('A'),
    );

    await runtime.store.dispatch(signOut());

    expect(await backend.getView(code)).toBeNull();
  });

  it('stays signed in when a share cannot be stopped', async () => {
    const {runtime} = await startSharingRuntime(backend, playTestMatch('A'));
    runtime.services.networkMonitor.setOnline(false);

    const result = await runtime.store.dispatch(signOut());

    expect(result).toEqual({kind: 'unreachable'});
    expect(selectIsSignedIn(runtime.store.getState())).toBe(true);
  });
});

describe('deleteCloudData', () => {
  it('removes an active share from the backend and the phone', async () => {
    const {runtime, code} = await startSharingRuntime(
      backend,
      playTestMatch('A'),
    );

    await runtime.store.dispatch(deleteCloudData());

    expect(await backend.getView(code)).toBeNull();
    expect(selectShares(runtime.store.getState())).toEqual([]);
  });

  it('keeps the matches and Premium', async () => {
    const {runtime} = await startSharingRuntime(backend, playTestMatch('A'));

    await runtime.store.dispatch(deleteCloudData());

    const state = runtime.store.getState();
    expect(selectLatestMatch(state, 'watch').pointWinners).toBe('A');
    expect(selectIsPremium(state)).toBe(true);
  });
});

describe('verifyEntitlement', () => {
  it('confirms a purchase without sign-in', async () => {
    const {store} = await startSignedOutRuntime();

    expect(await store.dispatch(verifyEntitlement())).toMatchObject({
      kind: 'ok',
    });
  });

  it('revokes a purchase that Google Play denies', async () => {
    const {store} = await startSignedOutRuntime();
    store.dispatch(
      entitlementGranted({
        purchaseToken: 'refunded',
        verifiedAt: '2026-03-01T00:00:00.000Z',
      }),
    );

    await store.dispatch(verifyEntitlement());

    expect(selectIsPremium(store.getState())).toBe(false);
  });

  it('keeps the entitlement during an outage', async () => {
    const {store, services} = await startSignedOutRuntime();
    services.networkMonitor.setOnline(false);

    await store.dispatch(verifyEntitlement());

    expect(selectIsPremium(store.getState())).toBe(true);
  });
});

import {
  createRestartServices,
  createTestServices,
  startTestRuntime,
} from '../../testing/testRuntime';
import {selectPremiumStatus} from './premiumSlice';
import {buyPremium, fetchPrice, restorePurchase} from './purchases';

function getPremiumStatus(runtime) {
  return selectPremiumStatus(runtime.store.getState());
}

async function resumeApp(runtime) {
  runtime.services.appLifecycle.resumeApp();
  await runtime.waitUntilIdle();
}

/** Returns the list to which the URL of every later backend request is appended. */
function recordRequestUrls({httpClient}) {
  const urls = [];
  httpClient.interceptors.request.use(request => {
    urls.push(request.url);
    return request;
  });
  return urls;
}

describe('buyPremium', () => {
  it.each([
    ['purchased', 'owned'],
    ['pending', 'pending'],
    ['cancelled', 'free'],
    ['error', 'free'],
  ])(
    'maps the outcome %s to the status %s',
    async (buyStatus, expectedStatus) => {
      const runtime = await startTestRuntime();
      runtime.services.billing.storeState.buyStatus = buyStatus;

      await runtime.store.dispatch(buyPremium());
      await runtime.waitUntilIdle();

      expect(getPremiumStatus(runtime)).toBe(expectedStatus);
    },
  );

  it('keeps Premium after a restart without a connection to the store', async () => {
    const runtime = await startTestRuntime();
    await runtime.store.dispatch(buyPremium());
    const services = await createRestartServices(runtime);
    services.billing.storeState.isAvailable = false;

    const restartedRuntime = await startTestRuntime({services});

    expect(getPremiumStatus(restartedRuntime)).toBe('owned');
  });

  it('reports a rejected billing call and resolves with error', async () => {
    const {store, services} = await startTestRuntime();
    const error = new Error('no current activity');
    jest.spyOn(services.billing, 'buy').mockRejectedValue(error);

    const status = await store.dispatch(buyPremium());

    expect(status).toBe('error');
    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  });
});

describe('fetchPrice', () => {
  it('resolves with null when the billing call rejects', async () => {
    const {store, services} = await startTestRuntime();
    jest
      .spyOn(services.billing, 'getPrice')
      .mockRejectedValue(new Error('disconnected'));

    expect(await store.dispatch(fetchPrice())).toBeNull();
  });
});

describe('backend verification', () => {
  it.each([
    ['purchase', buyPremium],
    ['restore', restorePurchase],
  ])('follows a %s', async (_name, createThunk) => {
    const runtime = await startTestRuntime();
    const requestUrls = recordRequestUrls(runtime.services);
    runtime.services.billing.storeState.ownership = 'purchased';

    await runtime.store.dispatch(createThunk());
    await runtime.waitUntilIdle();

    expect(requestUrls).toEqual([
      expect.stringMatching(/\/entitlement\/verify$/),
    ]);
  });

  it('is not repeated on resume for the cached purchase', async () => {
    const runtime = await startTestRuntime({isPremium: true});
    const requestUrls = recordRequestUrls(runtime.services);

    await resumeApp(runtime);

    expect(requestUrls).toEqual([]);
  });
});

describe('startPurchaseSync', () => {
  it('unlocks Premium at the first start after a reinstall', async () => {
    const services = await createTestServices();
    services.billing.storeState.ownership = 'purchased';

    const runtime = await startTestRuntime({services});

    expect(getPremiumStatus(runtime)).toBe('owned');
  });

  it('unlocks Premium when a pending purchase completes', async () => {
    const services = await createTestServices();
    services.billing.storeState.ownership = 'pending';
    const runtime = await startTestRuntime({services});

    services.billing.completePendingPurchase();
    await runtime.waitUntilIdle();

    expect(getPremiumStatus(runtime)).toBe('owned');
  });

  it('clears a pending purchase on resume once the store has cancelled it', async () => {
    const services = await createTestServices();
    services.billing.storeState.ownership = 'pending';
    const runtime = await startTestRuntime({services});
    services.billing.storeState.ownership = 'not_owned';

    await resumeApp(runtime);

    expect(getPremiumStatus(runtime)).toBe('free');
  });

  it('revokes Premium on resume after a refund', async () => {
    const runtime = await startTestRuntime({isPremium: true});
    runtime.services.billing.storeState.ownership = 'not_owned';

    await resumeApp(runtime);

    expect(getPremiumStatus(runtime)).toBe('free');
  });

  it('keeps Premium on resume during a store outage', async () => {
    const runtime = await startTestRuntime({isPremium: true});
    runtime.services.billing.storeState.isAvailable = false;

    await resumeApp(runtime);

    expect(getPremiumStatus(runtime)).toBe('owned');
  });

  it.each([
    ['purchased', 'owned'],
    ['pending', 'pending'],
  ])(
    'ignores a response to a query that started before the outcome %s',
    async (buyStatus, expectedStatus) => {
      const runtime = await startTestRuntime();
      const {billing, appLifecycle} = runtime.services;
      let resolveQuery;
      jest
        .spyOn(billing, 'restore')
        .mockReturnValue(new Promise(resolve => (resolveQuery = resolve)));
      billing.storeState.buyStatus = buyStatus;
      appLifecycle.resumeApp();
      await runtime.store.dispatch(buyPremium());

      resolveQuery({status: 'not_owned'});
      await runtime.waitUntilIdle();

      expect(getPremiumStatus(runtime)).toBe(expectedStatus);
    },
  );
});

import {createBilling} from './billing';

const OK = 0;
const USER_CANCELED = 1;
const SERVICE_UNAVAILABLE = 2;
const ITEM_ALREADY_OWNED = 7;

const newPurchase = {
  productIds: ['premium'],
  purchaseToken: 'token-1',
  purchaseState: 1,
  isAcknowledged: false,
};
const acknowledgedPurchase = {...newPurchase, isAcknowledged: true};
const pendingPurchase = {...newPurchase, purchaseState: 2};
const otherProductPurchase = {...newPurchase, productIds: ['coins']};
const purchasedOutcome = {status: 'purchased', purchaseToken: 'token-1'};

function createTestBilling() {
  const billingModule = {
    queryPrice: jest.fn(),
    launchPurchase: jest.fn(),
    queryPurchases: jest.fn(),
    acknowledgePurchase: jest.fn().mockResolvedValue(OK),
    onPurchasesUpdated: jest.fn(),
  };
  const crashReporter = {reportError: jest.fn()};
  const billing = createBilling(billingModule, crashReporter);
  return {billing, billingModule, crashReporter};
}

describe('buy', () => {
  it.each([
    ['a completed purchase', OK, [newPurchase], purchasedOutcome],
    ['a pending payment', OK, [pendingPurchase], {status: 'pending'}],
    ['a dismissed purchase sheet', USER_CANCELED, [], {status: 'cancelled'}],
    ['a store outage', SERVICE_UNAVAILABLE, [], {status: 'error'}],
    ['a success without the product', OK, [], {status: 'error'}],
  ])(
    'maps %s to its outcome',
    async (_title, responseCode, purchases, expected) => {
      const {billing, billingModule} = createTestBilling();
      billingModule.launchPurchase.mockResolvedValue({responseCode, purchases});

      expect(await billing.buy()).toEqual(expected);
    },
  );

  it('returns the existing purchase when the product is already owned', async () => {
    const {billing, billingModule} = createTestBilling();
    billingModule.launchPurchase.mockResolvedValue({
      responseCode: ITEM_ALREADY_OWNED,
      purchases: [],
    });
    billingModule.queryPurchases.mockResolvedValue({
      responseCode: OK,
      purchases: [acknowledgedPurchase],
    });

    expect(await billing.buy()).toEqual(purchasedOutcome);
  });
});

describe('restore', () => {
  it.each([
    ['an owned product', OK, [acknowledgedPurchase], purchasedOutcome],
    [
      'a pending and a completed purchase',
      OK,
      [pendingPurchase, newPurchase],
      purchasedOutcome,
    ],
    ['no purchase', OK, [], {status: 'not_owned'}],
    ['another product', OK, [otherProductPurchase], {status: 'not_owned'}],
    ['a store outage', SERVICE_UNAVAILABLE, [], {status: 'error'}],
  ])(
    'maps %s to its outcome',
    async (_title, responseCode, purchases, expected) => {
      const {billing, billingModule} = createTestBilling();
      billingModule.queryPurchases.mockResolvedValue({responseCode, purchases});

      expect(await billing.restore()).toEqual(expected);
    },
  );
});

describe('acknowledgement', () => {
  it.each([
    ['is sent for a new purchase', newPurchase, [['token-1']]],
    ['is not repeated', acknowledgedPurchase, []],
    ['is not sent for a pending purchase', pendingPurchase, []],
  ])('%s', async (_title, purchase, expectedCalls) => {
    const {billing, billingModule} = createTestBilling();
    billingModule.queryPurchases.mockResolvedValue({
      responseCode: OK,
      purchases: [purchase],
    });

    await billing.restore();

    expect(billingModule.acknowledgePurchase.mock.calls).toEqual(expectedCalls);
  });

  it('grants premium and reports the response code when it fails', async () => {
    const {billing, billingModule, crashReporter} = createTestBilling();
    billingModule.launchPurchase.mockResolvedValue({
      responseCode: OK,
      purchases: [newPurchase],
    });
    billingModule.acknowledgePurchase.mockResolvedValue(SERVICE_UNAVAILABLE);

    const outcome = await billing.buy();

    expect(outcome).toEqual(purchasedOutcome);
    expect(crashReporter.reportError).toHaveBeenCalledWith(
      new Error('acknowledgePurchase returned responseCode 2'),
    );
  });
});

describe('addPurchaseListener', () => {
  it.each([
    [
      'reports a pending payment that completes',
      [newPurchase],
      [[purchasedOutcome]],
    ],
    ['ignores an update without the product', [otherProductPurchase], []],
  ])('%s', async (_title, purchases, expectedCalls) => {
    const {billing, billingModule} = createTestBilling();
    const listener = jest.fn();
    billing.addPurchaseListener(listener);
    const [emitUpdate] = billingModule.onPurchasesUpdated.mock.lastCall;

    await emitUpdate({responseCode: OK, purchases});

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});

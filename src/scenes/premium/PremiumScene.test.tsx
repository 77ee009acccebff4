import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp} from '../../testing/renderApp';
import {createTestResults} from '../../testing/testResults';
import {createTestServices} from '../../testing/testRuntime';

const BUY_LABEL = 'Buy for €6.99';

async function openPremium(options) {
  const app = await renderApp(options);
  await app.openTab('Settings');
  await app.pressButton('Unlock Premium');
  return app;
}

async function buyWithOutcome(buyStatus) {
  const app = await openPremium();
  app.services.billing.storeState.buyStatus = buyStatus;
  await app.pressButton(BUY_LABEL);
  return app;
}

async function openPremiumWithoutStore() {
  const services = await createTestServices();
  services.billing.storeState.isAvailable = false;
  return openPremium({services});
}

it('counts the matches that the free limit hides', async () => {
  await openPremium({records: createTestResults(23)});

  expect(screen.getByText('3 older matches are waiting')).toBeVisible();
});

describe('price', () => {
  it('disables Buy while it loads', async () => {
    const services = await createTestServices();
    jest
      .spyOn(services.billing, 'getPrice')
      .mockReturnValue(new Promise(() => {}));

    await openPremium({services});

    expect(
      screen.getByRole('button', {name: 'Getting the price'}),
    ).toBeDisabled();
  });

  it('is replaced with a notice when the store is unavailable', async () => {
    await openPremiumWithoutStore();

    expect(screen.getByText('Can’t reach Google Play')).toBeVisible();
  });

  it('loads on Retry once the store is available', async () => {
    const app = await openPremiumWithoutStore();
    app.services.billing.storeState.isAvailable = true;

    await app.pressButton('Retry');

    expect(screen.getByRole('button', {name: BUY_LABEL})).toBeEnabled();
  });
});

describe('Buy', () => {
  it.each([
    ['purchased', 'Premium is yours'],
    ['pending', 'Pending'],
    ['cancelled', 'Purchase cancelled. You weren’t charged.'],
    ['error', 'The purchase didn’t go through'],
  ])('shows the outcome %s as "%s"', async (buyStatus, expectedText) => {
    await buyWithOutcome(buyStatus);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('leaves the user free, with no error, after a cancelled purchase', async () => {
    const app = await buyWithOutcome('cancelled');

    await app.pressButton('Close');

    expect(screen.getByRole('button', {name: 'Unlock Premium'})).toBeVisible();
    expect(app.services.crashReporter.reportError).not.toHaveBeenCalled();
  });

  it('unlocks Premium when the pending payment is confirmed', async () => {
    const app = await buyWithOutcome('pending');

    await app.triggerEvent(() =>
      app.services.billing.completePendingPurchase(),
    );

    expect(
      screen.getByRole('heading', {name: 'Premium is yours'}),
    ).toBeVisible();
  });

  it('starts one purchase for a double tap', async () => {
    const app = await openPremium();
    const buy = jest.spyOn(app.services.billing, 'buy');
    const button = screen.getByRole('button', {name: BUY_LABEL});

    await app.triggerEvent(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(buy).toHaveBeenCalledTimes(1);
  });

  it('disables Restore during the purchase', async () => {
    const app = await openPremium();
    jest
      .spyOn(app.services.billing, 'buy')
      .mockReturnValue(new Promise(() => {}));

    await app.pressButton(BUY_LABEL);

    expect(screen.getByRole('button', {name: 'Restore'})).toBeDisabled();
  });
});

describe('Restore', () => {
  it.each([
    [{ownership: 'purchased'}, 'Premium is yours'],
    [{ownership: 'pending'}, 'Pending'],
    [{ownership: 'not_owned'}, 'Nothing to restore'],
    [{isAvailable: false}, 'Can’t reach Google Play'],
  ])('shows the store state %j as "%s"', async (storeState, expectedText) => {
    const app = await openPremium();
    Object.assign(app.services.billing.storeState, storeState);

    await app.pressButton('Restore');

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

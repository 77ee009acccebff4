import {expect} from '../support/fixtures';
import {definePhoneScreenshot} from '../support/screenshots';
import {pressSettingsRow} from '../support/settings';
import {expectText, pressButton} from '../support/translatedControls';

const BUY_BUTTON = {name: '€6.99'};

const TEXT_KEYS_BY_BUY_STATUS = [
  ['purchased', 'premium.ownedMessage'],
  ['pending', 'premium.checkPayment'],
  ['cancelled', 'premium.cancelled'],
  ['error', 'premium.notices.buyFailed.title'],
] as const;

definePhoneScreenshot(
  'premium-offer',
  {scenario: 'season-free'},
  async context => {
    await pressSettingsRow(context, 'settings.unlockPremium');
    await expect(context.page.getByRole('button', BUY_BUTTON)).toBeVisible();
  },
);

definePhoneScreenshot('premium-price-loading', {}, async context => {
  const {phone} = context;
  await phone.evaluate(({services, hangCall}) => {
    services.billing.getPrice = hangCall;
  });
  await pressSettingsRow(context, 'settings.unlockPremium');
  await expectText(context, 'premium.loadingPrice');
});

definePhoneScreenshot('premium-store-unavailable', {}, async context => {
  const {phone} = context;
  await phone.setConditions({isStoreAvailable: false});
  await pressSettingsRow(context, 'settings.unlockPremium');
  await expectText(context, 'premium.notices.storeUnavailable.title');
});

definePhoneScreenshot('premium-buying', {}, async context => {
  const {page, phone} = context;
  await pressSettingsRow(context, 'settings.unlockPremium');
  await phone.evaluate(({services, hangCall}) => {
    services.billing.buy = hangCall;
  });
  await page.getByRole('button', BUY_BUTTON).click();
  await expect(page.getByRole('button', BUY_BUTTON)).toBeDisabled();
});

for (const [buyStatus, textKey] of TEXT_KEYS_BY_BUY_STATUS) {
  definePhoneScreenshot(`premium-${buyStatus}`, {}, async context => {
    const {page, phone} = context;
    await phone.setConditions({buyStatus});
    await pressSettingsRow(context, 'settings.unlockPremium');
    await page.getByRole('button', BUY_BUTTON).click();
    await expectText(context, textKey);
  });
}

definePhoneScreenshot('premium-nothing-to-restore', {}, async context => {
  await pressSettingsRow(context, 'settings.unlockPremium');
  await pressButton(context, 'premium.restore');
  await expectText(context, 'premium.notices.nothingToRestore.title');
});

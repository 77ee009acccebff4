import {expect} from '../support/fixtures';
import {definePhoneScreenshot} from '../support/screenshots';
import {pressSettingsRow} from '../support/settings';
import {expectText} from '../support/translatedControls';

definePhoneScreenshot('settings-free', {}, async context => {
  const {phone} = context;
  await phone.openTab('settings');
  await expectText(context, 'settings.unlockPremium');
});

definePhoneScreenshot(
  'settings-premium',
  {scenario: 'season'},
  async ({page, phone}) => {
    await phone.openTab('settings');
    const version = page.getByText(/\d+\.\d+\.\d+/);
    await version.scrollIntoViewIfNeeded();
    await expect(version).toBeInViewport();
  },
);

definePhoneScreenshot('settings-pending', {}, async context => {
  const {phone} = context;
  await phone.setConditions({ownership: 'pending'});
  await phone.evaluate(({services}) => services.appLifecycle.resumeApp());
  await phone.openTab('settings');
  await expectText(context, 'premium.notices.pending.title');
});

definePhoneScreenshot('settings-language', {}, async context => {
  await pressSettingsRow(context, 'settings.language');
  await expect(
    context.page.getByRole('radio', {name: 'Español'}),
  ).toBeVisible();
});

definePhoneScreenshot('settings-name', {scenario: 'season'}, async context => {
  const {page, names} = context;
  await pressSettingsRow(context, 'settings.userName.title');
  await page.getByRole('textbox').fill(names.sideBName);
  await page.getByRole('textbox').press('Enter');
  await pressSettingsRow(context, 'settings.userName.title');
  await expect(page.getByRole('textbox')).toHaveValue(names.sideBName);
});

definePhoneScreenshot('settings-export-empty', {}, async context => {
  const {phone} = context;
  await phone.setPremium(true);
  await pressSettingsRow(context, 'csvExport.title');
  await expectText(context, 'csvExport.empty');
});

definePhoneScreenshot(
  'settings-export-failed',
  {scenario: 'season'},
  async context => {
    const {phone} = context;
    await phone.evaluate(({services, failCall}) => {
      services.fileStore.writeCacheFile = failCall;
    });
    await pressSettingsRow(context, 'csvExport.title');
    await expectText(context, 'csvExport.failed');
  },
);

definePhoneScreenshot('settings-default-format', {}, async context => {
  const {page, translate} = context;
  await pressSettingsRow(context, 'settings.defaultFormat.title');
  await page
    .getByRole('radio', {name: translate('score.sports.padel')})
    .click();
  await expectText(context, 'format.deuceMode.golden.description');
});

import {expect} from '../support/fixtures';
import {definePhoneScreenshot} from '../support/screenshots';
import {pressSettingsRow} from '../support/settings';
import {expectText} from '../support/translatedControls';

definePhoneScreenshot(
  'widget-guide-results',
  {scenario: 'season'},
  async context => {
    const {page, names} = context;
    await pressSettingsRow(context, 'widget.guide.title');
    await expect(page.getByText(names.sideBName).last()).toBeVisible();
  },
);

definePhoneScreenshot('widget-guide-empty', {}, async context => {
  await pressSettingsRow(context, 'widget.guide.title');
  await expectText(context, 'widget.emptyMessage');
});

definePhoneScreenshot('widget-guide-loading', {}, async context => {
  await context.phone.setConditions({databaseMode: 'hanging'});
  await pressSettingsRow(context, 'widget.guide.title');
  await expect(context.page.getByRole('progressbar')).toBeVisible();
});

definePhoneScreenshot('widget-guide-error', {}, async context => {
  const {phone} = context;
  await phone.setConditions({databaseMode: 'failing'});
  await pressSettingsRow(context, 'widget.guide.title');
  await expectText(context, 'widget.guide.previewFailed');
});

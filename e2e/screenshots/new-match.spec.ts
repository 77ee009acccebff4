import {expect} from '../support/fixtures';
import {openNewMatch, seedPhoneMatch} from '../support/phoneScoring';
import {
  definePhoneScreenshot,
  type ScreenshotContext,
} from '../support/screenshots';

async function fillPadelMatch(context: ScreenshotContext) {
  const {page, translate, names} = context;
  await openNewMatch(context);
  await page
    .getByRole('radio', {name: translate('score.sports.padel')})
    .click();
  await page.getByLabel(translate('newMatch.yourSide')).fill(names.sideAName);
  await page.getByLabel(translate('newMatch.opponents')).fill(names.sideBName);
  await expect(page.getByRole('radio', {name: names.sideBName})).toBeAttached();
}

async function openOverRunningMatch(context: ScreenshotContext) {
  await seedPhoneMatch(context, {sideBName: 'Carlos', sets: '3-2'});
  await openNewMatch(context);
  await expect(
    context.page.getByText(context.translate('newMatch.running.title')),
  ).toBeVisible();
}

async function openDialog({page}: ScreenshotContext, buttonName: string) {
  await page.getByRole('button', {name: buttonName}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
}

definePhoneScreenshot('new-match-first', {}, async context => {
  await openNewMatch(context);
  await expect(
    context.page.getByLabel(context.translate('newMatch.yourSide')),
  ).toBeEmpty();
});

definePhoneScreenshot('new-match-padel', {scenario: 'season'}, fillPadelMatch);

definePhoneScreenshot(
  'new-match-not-playing',
  {scenario: 'season'},
  async context => {
    const {page, translate} = context;
    await openNewMatch(context);
    await page
      .getByRole('switch', {name: translate('newMatch.notPlaying')})
      .click();
    await expect(
      page.getByRole('radio', {name: translate('newMatch.neutralNames.A')}),
    ).toBeVisible();
  },
);

definePhoneScreenshot('new-match-more-rules', {}, async context => {
  await openNewMatch(context);
  await openDialog(context, context.translate('format.moreRules'));
});

definePhoneScreenshot('new-match-leave', {}, async context => {
  await fillPadelMatch(context);
  await openDialog(context, context.translate('common.back'));
});

definePhoneScreenshot('new-match-running', {}, openOverRunningMatch);

definePhoneScreenshot('new-match-replace', {}, async context => {
  await openOverRunningMatch(context);
  await openDialog(context, context.translate('newMatch.start'));
});

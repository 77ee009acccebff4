import {expect} from '../support/fixtures';
import {
  definePhoneScreenshot,
  rotatePhone,
  type ScreenshotContext,
} from '../support/screenshots';

async function openBigScore({page, translate}: ScreenshotContext) {
  await page.getByRole('button', {name: translate('bigScore.title')}).click();
  await expect(
    page.getByRole('button', {name: translate('common.close')}),
  ).toBeVisible();
}

async function openLandscapeBigScore(context: ScreenshotContext) {
  await rotatePhone(context);
  await openBigScore(context);
}

definePhoneScreenshot('big-score-portrait', {scenario: 'live'}, openBigScore);

definePhoneScreenshot(
  'big-score-disconnected',
  {scenario: 'live'},
  async context => {
    await openBigScore(context);
    await context.phone.setConditions({connectionState: 'disconnected'});
    await expect(
      context.page
        .getByText(context.translate('score.statuses.lastScore'))
        .last(),
    ).toBeVisible();
  },
);

definePhoneScreenshot(
  'big-score-landscape',
  {scenario: 'live'},
  openLandscapeBigScore,
);

definePhoneScreenshot(
  'big-score-landscape-final',
  {scenario: 'live'},
  async context => {
    await openLandscapeBigScore(context);
    await context.phone.scoreWatchPoints('A');
    await expect(
      context.page
        .getByText(context.translate('score.statuses.final'), {exact: true})
        .last(),
    ).toBeVisible();
  },
);

definePhoneScreenshot('big-score-empty', {}, async context => {
  await context.phone.startWatchMatch();
  await openBigScore(context);
  await context.phone.evaluate(handle => handle.discardWatchMatch());
  await expect(
    context.page.getByText(context.translate('bigScore.emptyTitle')),
  ).toBeVisible();
});

import {MS_PER_DAY} from '@wristpoint/domain';
import {expect} from '../support/fixtures';
import {
  definePhoneScreenshot,
  type ScreenshotContext,
} from '../support/screenshots';

/** Moves the clock until the season is older than the default period. */
async function openStatsAfterSeason({page, phone}: ScreenshotContext) {
  await page.clock.setFixedTime(Date.now() + 220 * MS_PER_DAY);
  await phone.openTab('stats');
}

async function openPeriodSheet({page, phone, translate}: ScreenshotContext) {
  await phone.openTab('stats');
  await page
    .getByRole('button', {name: translate('stats.period.title')})
    .click();
}

definePhoneScreenshot(
  'stats-summary',
  {scenario: 'season'},
  async ({page, phone, translate}) => {
    await phone.openTab('stats');
    await expect(page.getByText(translate('stats.bestStreak'))).toBeVisible();
    await expect(page.getByRole('img', {name: /\d{4}:/})).not.toBeEmpty();
  },
);

definePhoneScreenshot(
  'stats-head-to-head',
  {scenario: 'season'},
  async ({page, phone, translate}) => {
    await phone.openTab('stats');
    const lastRow = page
      .getByRole('button', {name: translate('stats.headToHead.recentForm')})
      .last();
    await lastRow.scrollIntoViewIfNeeded();
    await expect(lastRow).toBeInViewport();
  },
);

definePhoneScreenshot(
  'stats-period-sheet',
  {scenario: 'season'},
  async context => {
    await openPeriodSheet(context);
    await expect(context.page.getByRole('radio')).toHaveCount(4);
  },
);

definePhoneScreenshot(
  'stats-twelve-months',
  {scenario: 'season'},
  async context => {
    await openPeriodSheet(context);
    await context.page.getByRole('radio', {name: '12'}).click();
    await expect(
      context.page.getByRole('img', {name: /(\d{4}:.*){12}/}),
    ).toBeVisible();
  },
);

definePhoneScreenshot(
  'stats-first-match',
  {},
  async ({page, phone, translate}) => {
    await phone.setPremium(true);
    await phone.startWatchMatch({sets: '6-4 6-2'});
    await phone.openTab('stats');
    await expect(
      page.getByText(translate('stats.headToHead.empty')),
    ).toBeVisible();
  },
);

definePhoneScreenshot('stats-empty', {}, async ({page, phone, translate}) => {
  await phone.openTab('stats');
  await expect(page.getByText(translate('stats.empty.title'))).toBeVisible();
});

definePhoneScreenshot(
  'stats-empty-period',
  {scenario: 'season'},
  async context => {
    await openStatsAfterSeason(context);
    await expect(
      context.page.getByText(context.translate('stats.emptyPeriod.title')),
    ).toBeVisible();
  },
);

definePhoneScreenshot(
  'stats-locked',
  {scenario: 'season-free'},
  async ({page, phone, translate}) => {
    await phone.openTab('stats');
    await expect(
      page.getByText(translate('premium.offerMessage')),
    ).toBeVisible();
  },
);

definePhoneScreenshot(
  'stats-loading',
  {scenario: 'season'},
  async ({page, phone}) => {
    await phone.setConditions({databaseMode: 'hanging'});
    await phone.openTab('stats');
    await expect(page.getByRole('progressbar')).toBeVisible();
  },
);

definePhoneScreenshot(
  'stats-error',
  {scenario: 'season'},
  async ({page, phone, translate}) => {
    await phone.setConditions({databaseMode: 'failing'});
    await phone.openTab('stats');
    await expect(page.getByText(translate('stats.loadFailed'))).toBeVisible();
  },
);

definePhoneScreenshot(
  'stats-opponent',
  {scenario: 'season'},
  async ({page, phone, names}) => {
    await phone.openTab('stats');
    await page.getByRole('button', {name: names.sideBName}).click();
    await expect(page.getByRole('list')).toContainText(names.sideBName);
  },
);

import {expect} from '../support/fixtures';
import {
  definePhoneScreenshot,
  type ScreenshotContext,
} from '../support/screenshots';

async function searchHistory(
  {page, phone, translate}: ScreenshotContext,
  text: string,
) {
  await phone.openTab('history');
  await page
    .getByRole('button', {name: translate('history.search.open')})
    .click();
  await page.getByRole('textbox').fill(text);
}

definePhoneScreenshot(
  'history-list',
  {scenario: 'season'},
  async ({page, phone, names}) => {
    await phone.openTab('history');
    await expect(page.getByRole('list')).toContainText(names.sideBName);
  },
);

definePhoneScreenshot(
  'history-endings',
  {scenario: 'season'},
  async ({page, phone, translate}) => {
    await phone.openTab('history');
    const card = page
      .getByRole('list')
      .getByRole('button', {name: translate('score.outcomes.scored')});
    await card.evaluate(element => element.scrollIntoView(false));
    await expect(card).toBeInViewport();
  },
);

definePhoneScreenshot(
  'history-free-limit',
  {scenario: 'season-free'},
  async ({page, phone, translate}) => {
    await phone.openTab('history');
    const row = page.getByRole('button', {
      name: translate('history.hidden.title', {count: 25}),
    });
    // Scrolling renders more cards, which moves the row.
    await expect(async () => {
      await row.evaluate(element => element.scrollIntoView());
      expect(await page.getByRole('list').getByRole('button').count()).toBe(21);
    }).toPass();
    await row.evaluate(element => element.scrollIntoView());
    await expect(row).toBeInViewport();
  },
);

definePhoneScreenshot('history-search', {scenario: 'season'}, async context => {
  await searchHistory(context, 'first');
  await expect(context.page.getByRole('list').getByRole('button')).toHaveCount(
    2,
  );
});

definePhoneScreenshot(
  'history-no-results',
  {scenario: 'season-free'},
  async context => {
    await searchHistory(context, 'Nadal');
    await expect(
      context.page.getByText(context.translate('history.noResults.title')),
    ).toBeVisible();
  },
);

definePhoneScreenshot('history-empty', {}, async ({page, phone, translate}) => {
  await phone.openTab('history');
  await expect(page.getByText(translate('history.empty.title'))).toBeVisible();
});

definePhoneScreenshot(
  'history-loading',
  {scenario: 'season'},
  async ({page, phone}) => {
    await phone.setConditions({databaseMode: 'hanging'});
    await phone.openTab('history');
    await expect(page.getByRole('progressbar')).toBeVisible();
  },
);

definePhoneScreenshot(
  'history-error',
  {scenario: 'season'},
  async ({page, phone, translate}) => {
    await phone.setConditions({databaseMode: 'failing'});
    await phone.openTab('history');
    await expect(page.getByText(translate('history.loadFailed'))).toBeVisible();
  },
);

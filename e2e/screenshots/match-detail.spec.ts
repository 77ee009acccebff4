import {getPastMatchId} from '../../dev/scenarios/season';
import type {TranslationKey} from '../../src/i18n/translator';
import {expect} from '../support/fixtures';
import {
  definePhoneScreenshot,
  type ScreenshotContext,
} from '../support/screenshots';
import {pressButton} from '../support/translatedControls';

function getMatchLink(seasonIndex: number) {
  return `wristpoint://match/${getPastMatchId(seasonIndex)}`;
}

/** Does not scroll, so that the screenshot starts at the top of the match. */
async function expectRenderedText(
  {page, translate}: ScreenshotContext,
  key: TranslationKey,
) {
  await expect(page.getByText(translate(key), {exact: true})).toBeVisible();
}

const PADEL_WIN = {scenario: 'season', link: getMatchLink(0)} as const;
const SEASON_INDEXES = {
  win: 0,
  'match-tiebreak': 2,
  draw: 3,
  retired: 4,
  scored: 6,
};

for (const [name, seasonIndex] of Object.entries(SEASON_INDEXES)) {
  const parameters = {...PADEL_WIN, link: getMatchLink(seasonIndex)};

  definePhoneScreenshot(`match-result-${name}`, parameters, context =>
    expectRenderedText(context, 'matchDetail.momentum.title'),
  );

  definePhoneScreenshot(`match-share-${name}`, parameters, async context => {
    await pressButton(context, 'matchDetail.share.action');
    await expect(
      context.phone.shareSheet.getByRole('img', {name: 'Shared image'}),
    ).toBeVisible();
  });
}

definePhoneScreenshot('match-games', PADEL_WIN, async ({page, translate}) => {
  const heading = page.getByText(translate('matchDetail.games.title'));
  await heading.evaluate(element => element.scrollIntoView());
  await expect(heading).toBeInViewport();
});

definePhoneScreenshot('match-notes', PADEL_WIN, async ({page}) => {
  const notes = page.getByText('Lucía owned the net');
  await notes.scrollIntoViewIfNeeded();
  await expect(notes).toBeInViewport();
});

definePhoneScreenshot('match-edit', PADEL_WIN, async context => {
  await pressButton(context, 'matchDetail.edit.title');
  await expectRenderedText(context, 'common.save');
});

definePhoneScreenshot('match-edit-discard', PADEL_WIN, async context => {
  await pressButton(context, 'matchDetail.edit.title');
  await context.page.getByRole('textbox').last().clear();
  await pressButton(context, 'common.back');
  await expectRenderedText(context, 'matchDetail.discard.title');
});

definePhoneScreenshot('match-edit-failed', PADEL_WIN, async context => {
  await pressButton(context, 'matchDetail.edit.title');
  await context.page.getByRole('textbox').last().clear();
  await context.phone.setConditions({databaseMode: 'failing'});
  await pressButton(context, 'common.save');
  await expectRenderedText(context, 'matchDetail.edit.saveFailed');
});

definePhoneScreenshot('match-delete', PADEL_WIN, async context => {
  await pressButton(context, 'matchDetail.delete.action');
  await expectRenderedText(context, 'matchDetail.delete.title');
});

definePhoneScreenshot('match-state-deleted', PADEL_WIN, async context => {
  await pressButton(context, 'matchDetail.delete.action');
  await pressButton(context, 'common.delete');
  await expectRenderedText(context, 'matchDetail.delete.done');
  await context.phone.openLink(PADEL_WIN.link);
  await expectRenderedText(context, 'matchDetail.unavailable.deleted.title');
});

definePhoneScreenshot(
  'match-state-hidden',
  {scenario: 'season-free', link: getMatchLink(20)},
  context =>
    expectRenderedText(context, 'matchDetail.unavailable.hidden.title'),
);

definePhoneScreenshot(
  'match-state-running',
  {scenario: 'live'},
  async context => {
    const matchId = await context.phone.evaluate(
      ({runtime}) => runtime.store.getState().latestMatches.watch?.id,
    );
    await context.phone.openLink(`wristpoint://match/${matchId}`);
    await expectRenderedText(context, 'matchDetail.unavailable.running.title');
  },
);

definePhoneScreenshot('match-state-unknown', {link: PADEL_WIN.link}, context =>
  expectRenderedText(context, 'matchDetail.unavailable.unknown.title'),
);

definePhoneScreenshot('match-state-loading', {}, async ({page, phone}) => {
  await phone.setConditions({databaseMode: 'hanging'});
  await phone.openTab('live');
  await phone.openLink(PADEL_WIN.link);
  await expect(page.getByRole('progressbar')).toBeVisible();
});

definePhoneScreenshot('match-state-error', {}, async context => {
  await context.phone.setConditions({databaseMode: 'failing'});
  await context.phone.openTab('live');
  await context.phone.openLink(PADEL_WIN.link);
  await expectRenderedText(context, 'matchDetail.loadFailed');
});

import {LONG_NAMES} from '../../dev/scenarios/longContent';
import type {SampleMatch} from '../../dev/scenarios/sampleMatch';
import type {TranslationKey} from '../../src/i18n/translator';
import {expect} from '../support/fixtures';
import {openNewMatch, seedPhoneMatch, tapPanels} from '../support/phoneScoring';
import {
  definePhoneScreenshot,
  rotatePhone,
  type ScreenshotContext,
} from '../support/screenshots';
import {expectText, pressButton} from '../support/translatedControls';

const SINGLES: SampleMatch = {sideBName: 'Carlos', firstServer: 'B'};
const DOUBLES: SampleMatch = {
  sport: 'padel',
  sideAName: 'Me & Lucía',
  sideBName: 'Javi & Marta',
};
const BREAK_POINT = {...SINGLES, sets: '6-4 4-4', points: 'ABABABA'};
const WIN = {...DOUBLES, sets: '7-6(5) 5-3', points: 'AAAA'};

/** Opens the scene at `sample`, whose last point is scored with a tap. */
async function openMatch(
  context: ScreenshotContext,
  sample: SampleMatch & {points: string},
) {
  await seedPhoneMatch(context, {
    ...sample,
    points: sample.points.slice(0, -1),
  });
  await openNewMatch(context);
  await pressButtons(context, 'newMatch.running.resume');
  await tapPanels(context.phone, sample.points.slice(-1));
}

async function pressButtons(
  context: ScreenshotContext,
  ...labelKeys: TranslationKey[]
) {
  for (const key of labelKeys) {
    await pressButton(context, key);
  }
}

definePhoneScreenshot('scoring-start', {}, async context => {
  await openNewMatch(context);
  await pressButtons(context, 'newMatch.start');
  await expectText(context, 'phoneScoring.tapHint');
});

for (const [name, sample, expectedKey] of [
  ['break-point', BREAK_POINT, 'score.keyPoints.breakPoint'],
  [
    'golden-point',
    {...DOUBLES, sets: '7-6(5) 4-6 2-1', points: 'ABABAB'},
    'phoneScoring.serve.receiverChoice',
  ],
  [
    'swap-ends',
    {...DOUBLES, sets: '6-6', points: 'ABABAA'},
    'phoneScoring.swapEnds',
  ],
  [
    'super-tiebreak',
    {
      ...DOUBLES,
      ...LONG_NAMES.padel,
      format: {finalSet: 'super10'},
      sets: '6-4 6-7(10) [8-8]',
      points: 'B',
    },
    'score.keyPoints.matchPoint',
  ],
  ['result-win', WIN, 'phoneScoring.result.details'],
  [
    'result-loss',
    {...SINGLES, sets: '4-6 3-5', points: 'BBBB'},
    'phoneScoring.result.headlines.loss',
  ],
  [
    'result-scored',
    {...WIN, sideAName: 'Pablo & Inés', userSide: null},
    'phoneScoring.result.details',
  ],
] as const) {
  definePhoneScreenshot(`scoring-${name}`, {}, async context => {
    await openMatch(context, sample);
    await expectText(context, expectedKey);
  });
}

definePhoneScreenshot('scoring-landscape', {}, async context => {
  await openMatch(context, BREAK_POINT);
  await rotatePhone(context);
  await expect(
    context.page.getByText(context.translate('phoneScoring.shareLive'), {
      exact: true,
    }),
  ).toBeHidden();
});

definePhoneScreenshot('scoring-result-landscape', {}, async context => {
  await rotatePhone(context);
  await openMatch(context, WIN);
  await expectText(context, 'phoneScoring.result.details');
});

for (const [name, labelKeys, expectedKey] of [
  ['menu', [], 'phoneScoring.menu.changeServer'],
  ['end-match', ['live.endMatch'], 'score.endMatch.title'],
  ['discard', ['phoneScoring.discard.action'], 'phoneScoring.discard.title'],
] as const) {
  definePhoneScreenshot(`scoring-${name}`, {}, async context => {
    await openMatch(context, BREAK_POINT);
    await pressButtons(context, 'phoneScoring.menu.open', ...labelKeys);
    await expectText(context, expectedKey);
  });
}

definePhoneScreenshot('scoring-result-undo-expired', {}, async context => {
  await openMatch(context, BREAK_POINT);
  await context.page.clock.install();
  await pressButtons(
    context,
    'phoneScoring.menu.open',
    'live.endMatch',
    'score.earlyEndings.abandoned',
  );
  await expectText(context, 'phoneScoring.result.details');
  await context.page.clock.fastForward('01:01');
  await expectText(context, 'newMatch.title');
});

definePhoneScreenshot('scoring-save-failed', {}, async context => {
  await openMatch(context, BREAK_POINT);
  await context.phone.setConditions({databaseMode: 'failing'});
  await tapPanels(context.phone, 'B');
  await expectText(context, 'phoneScoring.saveFailed.title');
});

definePhoneScreenshot('scoring-discard-failed', {}, async context => {
  await openMatch(context, BREAK_POINT);
  await context.phone.setConditions({databaseMode: 'failing'});
  await pressButtons(
    context,
    'phoneScoring.menu.open',
    'phoneScoring.discard.action',
    'phoneScoring.discard.action',
  );
  await expectText(context, 'phoneScoring.discardFailed');
});

definePhoneScreenshot(
  'live-phone-match',
  {scenario: 'not-paired'},
  async context => {
    await openMatch(context, BREAK_POINT);
    await pressButtons(context, 'common.back');
    await expectText(context, 'live.resumeScoring');
  },
);

definePhoneScreenshot('live-both-matches', {}, async context => {
  await openMatch(context, BREAK_POINT);
  await context.phone.startWatchMatch({
    ...DOUBLES,
    ...context.names,
    sets: '6-3 2-1',
    points: 'ABA',
  });
  await pressButtons(context, 'common.back');
  await context.page
    .getByRole('button', {name: context.translate('live.resumeScoring')})
    .scrollIntoViewIfNeeded();
  await expectText(context, 'live.onThisPhone');
});

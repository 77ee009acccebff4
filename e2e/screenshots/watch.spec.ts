import {readFileSync} from 'node:fs';
import path from 'node:path';

import type {Page} from '@playwright/test';

import {lengthenMatch} from '../../dev/scenarios/longContent';
import type {SampleMatch} from '../../dev/scenarios/sampleMatch';
import {expect, test} from '../support/fixtures';
import {openPreview} from '../support/preview';
import {saveScreenshot} from '../support/screenshots';
import type {Watch} from '../support/watch';

/** A string is the resource name of a row to tap. */
type Step = string | ((watch: Watch, page: Page) => Promise<void>);

interface WatchState {
  match?: SampleMatch;
  steps?: Step[];
  /** The resource name of a text that identifies the state. */
  expectedResource: string;
}

const RESOURCE_DIRECTORY = path.join(__dirname, '../../wear/app/src/main/res');

/** Each name has 12 characters, the watch's limit. */
const LONG_NAMES = {sideAName: 'Mamen & Juan', sideBName: 'Marcos & Ana'};

const VARIANTS = [
  {
    language: 'en',
    size: 'Large',
    valuesDirectory: 'values',
    adaptMatch: (match: SampleMatch) => match,
  },
  {
    language: 'es',
    size: 'Small',
    valuesDirectory: 'values-es',
    adaptMatch: (match: SampleMatch) => ({
      ...(match.sets ? lengthenMatch(match) : match),
      ...LONG_NAMES,
    }),
  },
] as const;

const openMenu: Step = watch => watch.swipeScreen('left');
const goBack: Step = watch => watch.swipeScreen('right');
const scrollToEnd: Step = watch =>
  watch.screen.evaluate(screen => screen.scrollTo(0, screen.scrollHeight));
const scrollToMiddle: Step = watch =>
  watch.screen.evaluate(screen =>
    screen.scrollTo(0, (screen.scrollHeight - screen.clientHeight) / 2),
  );
const enterAmbientMode: Step = (_watch, page) =>
  page.getByRole('button', {name: 'Ambient'}).click();

const RUNNING: SampleMatch = {sets: '6-4 2-1', points: 'AAB', firstServer: 'B'};
const WON: SampleMatch = {sets: '7-6(5) 6-3', sideBName: 'Javi & Marta'};
const MENU_STEPS = ['resume', openMenu];

function defineScoreboard(
  match: SampleMatch,
  expectedResource: string,
): WatchState {
  return {match, steps: ['resume'], expectedResource};
}

const STATES: Record<string, WatchState> = {
  'home-empty': {expectedResource: 'new_match'},
  'home-result': {match: WON, expectedResource: 'outcome_letter_win'},
  'home-resume': {match: RUNNING, expectedResource: 'resume'},
  'home-replace': {
    match: RUNNING,
    steps: ['new_match'],
    expectedResource: 'replace_message',
  },
  'home-replace-no-points': {
    match: {},
    steps: ['new_match'],
    expectedResource: 'replace_message_no_points',
  },

  setup: {steps: ['new_match'], expectedResource: 'start'},
  'setup-middle': {
    steps: ['new_match', 'sport', scrollToMiddle],
    expectedResource: 'doubles',
  },
  'setup-end': {
    steps: ['new_match', scrollToEnd],
    expectedResource: 'deuce_mode',
  },
  'setup-name': {
    match: WON,
    steps: ['new_match', 'side_b_name'],
    expectedResource: 'side_b_name',
  },
  'setup-keyboard': {
    steps: ['new_match', 'side_a_name', 'type_name'],
    expectedResource: 'done',
  },
  'setup-best-of': {
    steps: ['new_match', 'best_of'],
    expectedResource: 'best_of_one',
  },
  'setup-set-type': {
    steps: ['new_match', 'set_type'],
    expectedResource: 'set_type_short',
  },
  'setup-final-set': {
    steps: ['new_match', 'final_set'],
    expectedResource: 'final_set_full_detail',
  },
  'setup-deuce': {
    steps: ['new_match', 'deuce_mode'],
    expectedResource: 'golden_point',
  },

  score: defineScoreboard(RUNNING, 'serve_left'),
  'score-start': defineScoreboard({}, 'scoring_hint'),
  'score-advantage': defineScoreboard({points: 'AAABBBA'}, 'advantage_label'),
  'score-break-point': defineScoreboard({points: 'AAABBBB'}, 'break_point'),
  'score-golden-point': defineScoreboard(
    {sport: 'padel', sets: '4-3', points: 'AAABBB'},
    'golden_point',
  ),
  'score-match-point': defineScoreboard(
    {sets: '6-4 5-3', points: 'AAA'},
    'match_point',
  ),
  'score-swap-ends': defineScoreboard({sets: '3-2'}, 'swap_ends'),
  'score-tiebreak': defineScoreboard({sets: '6-6'}, 'tiebreak'),
  'score-touch-lock': {
    match: RUNNING,
    steps: [...MENU_STEPS, 'touch_lock', goBack],
    expectedResource: 'serve_left',
  },
  'score-ambient': {
    match: RUNNING,
    steps: ['resume', enterAmbientMode],
    expectedResource: 'games',
  },

  menu: {match: RUNNING, steps: MENU_STEPS, expectedResource: 'undo_detail'},
  'menu-no-points': {
    match: {},
    steps: MENU_STEPS,
    expectedResource: 'undo_unavailable',
  },
  'menu-corrections': {
    match: {points: 'A'},
    steps: [...MENU_STEPS, scrollToMiddle],
    expectedResource: 'change_server',
  },
  'menu-end': {
    match: RUNNING,
    steps: [...MENU_STEPS, scrollToEnd],
    expectedResource: 'discard',
  },
  'menu-end-match': {
    match: RUNNING,
    steps: [...MENU_STEPS, 'end_match'],
    expectedResource: 'ending_time_expired',
  },
  'menu-who-retired': {
    match: RUNNING,
    steps: [...MENU_STEPS, 'end_match', 'ending_retired'],
    expectedResource: 'who_retired',
  },
  'menu-discard': {
    match: RUNNING,
    steps: [...MENU_STEPS, 'discard'],
    expectedResource: 'discard_message',
  },

  'result-win': {
    match: {sets: '7-6(5) 5-3', points: 'AAA'},
    steps: ['resume', watch => watch.tapPoints('A')],
    expectedResource: 'outcome_win',
  },
  'result-loss': {
    match: {sets: '4-6 6-3 4-5', points: 'BBB'},
    steps: ['resume', watch => watch.tapPoints('B')],
    expectedResource: 'outcome_loss',
  },
  'result-draw': {
    match: {sets: '4-4'},
    steps: [...MENU_STEPS, 'end_match', 'ending_time_expired'],
    expectedResource: 'outcome_draw',
  },
  'result-abandoned': {
    match: RUNNING,
    steps: [...MENU_STEPS, 'end_match', 'ending_abandoned'],
    expectedResource: 'outcome_unfinished',
  },
};

/** Returns the text of a string resource, up to its first format specifier. */
function readString(valuesDirectory: string, resourceName: string): string {
  const xml = readFileSync(
    path.join(RESOURCE_DIRECTORY, valuesDirectory, 'strings.xml'),
    'utf8',
  );
  const text = xml.match(`name="${resourceName}">([^<%]+)`)?.[1];
  if (text === undefined) {
    throw new Error(
      `${valuesDirectory} has no string with name "${resourceName}"`,
    );
  }
  return text;
}

test.describe.configure({mode: 'parallel'});

for (const {language, size, valuesDirectory, adaptMatch} of VARIANTS) {
  for (const [name, {match, steps = [], expectedResource}] of Object.entries(
    STATES,
  )) {
    test(`${name} (${language})`, async ({page}) => {
      await page.emulateMedia({reducedMotion: 'reduce'});
      const {phone, watch} = await openPreview(page, {language});
      await page
        .getByRole('group', {name: 'Watch size'})
        .getByText(size)
        .click();
      if (match) {
        await phone.startWatchMatch(adaptMatch(match));
      }

      for (const step of steps) {
        await (typeof step === 'string'
          ? watch.tapRows(readString(valuesDirectory, step))
          : step(watch, page));
      }

      await expect(
        watch.screen
          .getByText(readString(valuesDirectory, expectedResource))
          .first(),
      ).toBeInViewport();
      await saveScreenshot(
        page.getByTestId('watch'),
        `watch/${name}.${language}`,
        'allow',
      );
    });
  }
}

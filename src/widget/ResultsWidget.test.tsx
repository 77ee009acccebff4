import {
  applyTestAction,
  createGamePoints,
  createTestRecord,
  playTestMatch,
  SIX_GAMES_ALL_POINTS,
  STRAIGHT_SETS_LOSS_POINTS,
} from '@wristpoint/domain/testing';
import {buildWidgetTree} from 'react-native-android-widget/src/api/build-widget-tree';

import {createTranslator} from '../i18n/translator';
import {createTestResults} from '../testing/testResults';
import {ResultsWidget} from './ResultsWidget';
import {DEFAULT_WIDGET_SIZE, listWidgetTexts} from './testing/widgetTree';

const MIN_WIDGET_SIZE = {widthDp: 250, heightDp: 110};

function buildWidget(results, size = DEFAULT_WIDGET_SIZE) {
  return buildWidgetTree(
    <ResultsWidget
      results={results}
      size={size}
      translator={createTranslator('en')}
    />,
  );
}

it.each([
  [
    'a loss',
    playTestMatch(STRAIGHT_SETS_LOSS_POINTS, {
      sport: 'padel',
      sideBName: 'Javi & Marta',
    }),
    ['L', 'Javi & Marta', 'Padel · 14 Mar', '0-6 0-6'],
  ],
  [
    'a win by retirement',
    applyTestAction(playTestMatch(createGamePoints('B')), 'retireB'),
    ['W', 'Opp', 'Tennis · 14 Mar · Retired', '0-1'],
  ],
  [
    'a match that the user only scored',
    playTestMatch(STRAIGHT_SETS_LOSS_POINTS, {
      userSide: null,
      sideAName: 'Noa',
      sideBName: 'Leo',
    }),
    ['•', 'Noa vs Leo', 'Tennis · 14 Mar', '0-6 0-6'],
  ],
])('shows %s', (_description, match, expectedTexts) => {
  const widget = buildWidget([createTestRecord(match)]);

  expect(listWidgetTexts(widget)).toEqual(['Wristpoint', ...expectedTexts]);
});

it('opens History on a tap', () => {
  expect(buildWidget([]).props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: {uri: 'wristpoint://history'},
  });
});

it('describes its results to TalkBack', () => {
  const widget = buildWidget(createTestResults(1));

  expect(widget.props.accessibilityLabel).toBe(
    'Wristpoint. Win, Rival 1, 6-0 6-0, Tennis · 13 Mar',
  );
});

it('omits the header instead of a result at the minimum size', () => {
  const texts = listWidgetTexts(
    buildWidget(createTestResults(3), MIN_WIDGET_SIZE),
  );

  expect(texts).not.toContain('Wristpoint');
  expect(texts).toContain('Rival 3');
});

it('shows a long score instead of the details in a narrow widget', () => {
  const tiebreakSetPoints = `${SIX_GAMES_ALL_POINTS}${'AB'.repeat(10)}AA`;
  const match = playTestMatch(tiebreakSetPoints.repeat(3), {
    format: {bestOf: 5},
  });

  const widget = buildWidget([createTestRecord(match)], MIN_WIDGET_SIZE);

  expect(listWidgetTexts(widget)).toEqual([
    'W',
    'Opp',
    '7-6(10) 7-6(10) 7-6(10)',
  ]);
});

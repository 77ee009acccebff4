import {render, screen} from '@testing-library/react-native';
import {createScoreboard} from '@wristpoint/domain';
import {ScoreboardCard} from '.';
import {createTestLiveState} from '../testing/createTestLiveState';

const SIX_GAMES_ALL = 'AAAABBBB'.repeat(6);
const RETIREMENT = {status: 'retired', winner: 'B'};

function renderCard(state, isStale = false) {
  render(
    <ScoreboardCard
      names={{sideAName: 'Ana', sideBName: 'Bea'}}
      sport="tennis"
      scoreboard={createScoreboard(state)}
      isStale={isStale}
    />,
  );
}

describe('ScoreboardCard', () => {
  it.each([
    ['Live', 'a running match', 'A', {}],
    ['Tennis · Set 1', 'the first set', 'A', {}],
    ['Tennis · Tiebreak', 'a set at 6–6', SIX_GAMES_ALL, {}],
    ['Ad Ana', "the server's advantage", 'AAABBBA', {}],
    ['Break point', '0–40', 'BBB', {}],
    ['Final', 'a finished match', 'AAAA', RETIREMENT],
    ['Tennis · Retired', 'a retirement', 'AAAA', RETIREMENT],
  ])(
    'shows "%s" for %s',
    (expectedText, _description, pointWinners, overrides) => {
      renderCard(createTestLiveState(pointWinners, overrides));

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('labels a stale score as the last score', () => {
    renderCard(createTestLiveState('A'), true);

    expect(screen.getByText('Last score')).toBeOnTheScreen();
  });

  it.each([
    ['Ana 30, Bea 15. Ana to serve. Set 1: 0 to 0', 'AAB', {}],
    ['Advantage Bea. Break point. Ana to serve. Set 1: 0 to 0', 'AAABBBB', {}],
    [
      'Ana 0, Bea 0. Ana to serve, player 2. Set 1: 1 to 1',
      'AAAABBBB',
      {isDoubles: true},
    ],
    ['Ana against Bea. Won by Bea. Set 1: 1 to 0', 'AAAA', RETIREMENT],
  ])('announces "%s"', (expectedLabel, pointWinners, overrides) => {
    renderCard(createTestLiveState(pointWinners, overrides));

    expect(screen.getByLabelText(expectedLabel)).toHaveProp(
      'aria-live',
      'polite',
    );
  });
});

import {fireEvent, render, screen} from '@testing-library/react-native';
import {MatchCard} from '.';

const MATCH = {
  id: 'match-1',
  sport: 'padel',
  sideAName: 'Me',
  sideBName: 'Carlos',
  userSide: 'A',
  startedAt: '2027-01-08T17:18:00.000Z',
  endedAt: '2027-01-08T18:43:00.000Z',
  utcOffsetMinutes: 60,
  status: 'completed',
  winner: 'A',
  sets: [{gamesA: 7, gamesB: 6, tiebreakA: 7, tiebreakB: 5}],
};

function renderCard(overrides = {}) {
  const onPress = jest.fn();
  render(<MatchCard match={{...MATCH, ...overrides}} onPress={onPress} />);
  return onPress;
}

describe('MatchCard', () => {
  it.each([
    ['Win', {}],
    ['Loss', {winner: 'B'}],
    ['Draw', {status: 'time_expired', winner: null}],
    ['Unfinished', {status: 'abandoned', winner: null}],
    ['Scored', {userSide: null}],
    ['Fri 8 Jan · Padel · 1 h 25 min', {}],
    ['Fri 8 Jan · Padel · Retired', {status: 'retired'}],
  ])('shows "%s" for %j', (expectedText, overrides) => {
    renderCard(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('has the whole result as its accessible name', () => {
    renderCard();

    expect(screen.getByRole('button')).toHaveAccessibleName(
      'Win. Me against Carlos. Won by Me. Set 1: 7 to 6, tiebreak 7 to 5. Fri 8 Jan · Padel · 1 h 25 min',
    );
  });

  it('passes the match id to onPress', () => {
    const onPress = renderCard();

    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledWith('match-1');
  });
});

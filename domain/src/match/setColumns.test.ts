import {listSetColumns} from './setColumns';

function createSet(gamesA, gamesB, [tiebreakA, tiebreakB] = [null, null]) {
  return {gamesA, gamesB, tiebreakA, tiebreakB};
}

describe('listSetColumns', () => {
  it('lists the completed sets, then the set in play', () => {
    const columns = listSetColumns(
      [createSet(4, 6), createSet(2, 1)],
      'in_progress',
    );

    expect(columns).toEqual([
      {
        values: {A: 4, B: 6},
        tiebreakPoints: null,
        winner: 'B',
        isInPlay: false,
      },
      {
        values: {A: 2, B: 1},
        tiebreakPoints: null,
        winner: null,
        isInPlay: true,
      },
    ]);
  });

  it.each([
    ['shows', 'in_progress', 2],
    ['omits', 'retired', 1],
  ])('%s a 0-0 set when the status is %s', (_verb, status, expectedCount) => {
    const columns = listSetColumns([createSet(6, 4), createSet(0, 0)], status);

    expect(columns).toHaveLength(expectedCount);
  });

  it('gives the last set of a completed match a winner', () => {
    const [column] = listSetColumns([createSet(6, 4)], 'completed');

    expect(column).toMatchObject({winner: 'A', isInPlay: false});
  });

  it.each(['retired', 'time_expired', 'abandoned'])(
    'gives the unfinished set no winner when the status is %s',
    status => {
      const [column] = listSetColumns([createSet(5, 2)], status);

      expect(column).toMatchObject({winner: null, isInPlay: false});
    },
  );

  it('shows the points of a finished tiebreak beside the games', () => {
    const [column] = listSetColumns([createSet(7, 6, [7, 5])], 'completed');

    expect(column).toMatchObject({
      values: {A: 7, B: 6},
      tiebreakPoints: {A: 7, B: 5},
    });
  });

  it('omits the points of a tiebreak in play', () => {
    const [column] = listSetColumns([createSet(6, 6, [2, 1])], 'in_progress');

    expect(column.tiebreakPoints).toBeNull();
  });

  it('shows the points of a tiebreak that a retirement interrupted', () => {
    const [column] = listSetColumns([createSet(6, 6, [2, 1])], 'retired');

    expect(column.tiebreakPoints).toEqual({A: 2, B: 1});
  });

  it('shows the points of a match tiebreak in place of games', () => {
    const [column] = listSetColumns([createSet(0, 1, [8, 10])], 'completed');

    expect(column).toMatchObject({values: {A: 8, B: 10}, tiebreakPoints: null});
  });
});

import {formatSharedSideNames, formatSideNames} from './sideNames';
import {createTranslator} from './translator';

const english = createTranslator('en');
const spanish = createTranslator('es');

describe('formatSideNames', () => {
  it('translates both default names', () => {
    const names = formatSideNames({sideAName: 'Me', sideBName: 'Opp'}, spanish);

    expect(names).toEqual({sideAName: 'Yo', sideBName: 'Rival'});
  });

  it('translates only whole player names within a pair', () => {
    const names = formatSideNames(
      {sideAName: 'Me & Mercedes', sideBName: 'Oppel'},
      spanish,
    );

    expect(names).toEqual({sideAName: 'Yo & Mercedes', sideBName: 'Oppel'});
  });
});

describe('formatSharedSideNames', () => {
  it.each([
    ['Me', 'Alex', 'Alex'],
    ['Me & Lucía', ' Alex ', 'Alex & Lucía'],
    ['Lucía / yo', 'Alex', 'Lucía / Alex'],
    ['Me', '  ', 'Me'],
    ['Carlos', 'Alex', 'Carlos'],
    ['Me & Lucía', 'Alexandra Montenegro', 'Alexandra & Lucía'],
    ['Me & Inmaculada Martínez', 'Alexandra', 'Alexandra & Inmaculada M'],
  ])(
    'formats "%s" with the user name "%s" as "%s"',
    (sideAName, userName, expectedName) => {
      const match = {sideAName, sideBName: 'Opp', userSide: 'A'};

      const names = formatSharedSideNames(match, userName, english);

      expect(names.sideAName).toBe(expectedName);
    },
  );

  it('omits the user name from a match that the user only scored', () => {
    const match = {sideAName: 'Me', sideBName: 'Opp', userSide: null};

    const names = formatSharedSideNames(match, 'Alex', english);

    expect(names).toEqual({sideAName: 'Me', sideBName: 'Opp'});
  });
});

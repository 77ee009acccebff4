import {listPlayerNames, replacePlayerName} from './sideName';

describe('listPlayerNames', () => {
  it.each(['Javi & Marta', 'Javi/Marta', 'Javi + Marta', 'Javi, Marta'])(
    'splits %j into two players',
    sideName => {
      expect(listPlayerNames(sideName)).toEqual(['Javi', 'Marta']);
    },
  );

  it('keeps a name with a space or a hyphen whole', () => {
    expect(listPlayerNames('Ana Ruiz-Gil')).toEqual(['Ana Ruiz-Gil']);
  });

  it.each(['&', ' / , '])('finds no player in %j', sideName => {
    expect(listPlayerNames(sideName)).toEqual([]);
  });
});

describe('replacePlayerName', () => {
  it.each([
    ['replaces a single player', 'Me', 'Alex'],
    ['keeps the partner and separator', 'Me & Lucía', 'Alex & Lucía'],
    ['ignores case', 'Lucía/me', 'Lucía/Alex'],
    ['keeps a name that only contains playerName', 'Mercedes', 'Mercedes'],
  ])('%s', (_description, sideName, expectedName) => {
    expect(replacePlayerName(sideName, 'Me', 'Alex')).toBe(expectedName);
  });

  it('inserts a replacement with dollar signs literally', () => {
    expect(replacePlayerName('Me', 'Me', 'A$$ $&')).toBe('A$$ $&');
  });
});

import {countCodePoints, foldText, normalizeLine, normalizeName} from './text';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('Ana🎾')).toBe(4);
  });
});

describe('normalizeLine', () => {
  it.each([
    ['trims both ends', '  Ana ', 'Ana'],
    ['collapses repeated spaces', 'Ana   Ruiz', 'Ana Ruiz'],
    ['replaces line ends and tabs', 'Ana\r\n\tRuiz', 'Ana Ruiz'],
    ['replaces a no-break space', 'Ana\u00a0Ruiz', 'Ana Ruiz'],
    ['replaces a zero-width space', 'Ana\u200bRuiz', 'Ana Ruiz'],
    ['replaces a control character', 'Ana\u0000Ruiz', 'Ana Ruiz'],
    ['composes a decomposed accent', 'Luci\u0301a', 'Luc\u00eda'],
    ['keeps the joiner of an emoji sequence', '👩\u200d🦰', '👩\u200d🦰'],
  ])('%s', (_description, text, expectedLine) => {
    expect(normalizeLine(text)).toBe(expectedLine);
  });
});

describe('normalizeName with maxLength 4', () => {
  it.each([
    ['keeps a name at the limit', 'Javi', 'Javi'],
    ['truncates a longer name', 'Javier', 'Javi'],
    ['never splits a surrogate pair', 'Ana🎾🎾', 'Ana🎾'],
    ['trims before it truncates', '   Javi', 'Javi'],
    ['trims after it truncates', 'Ana Ruiz', 'Ana'],
    ['counts a decomposed accent with its letter', 'Jose\u0301', 'Jos\u00e9'],
  ])('%s', (_description, text, expectedName) => {
    expect(normalizeName(text, 4)).toBe(expectedName);
  });
});

describe('foldText', () => {
  it.each([
    ['MARTA', 'marta'],
    ['Íñigo Müller', 'inigo muller'],
    [' ana   ruiz ', 'ana ruiz'],
    ['李娜', '李娜'],
  ])('folds %j to %j', (text, expectedText) => {
    expect(foldText(text)).toBe(expectedText);
  });
});

import {
  getSpectatorPagePath,
  isSpectatorCode,
  normalizeSpectatorCode,
} from './spectatorCode';

describe('normalizeSpectatorCode', () => {
  it.each([
    ['lower case', 'k7m2qx'],
    ['spaces and a line end', ' K7M 2QX\r\n'],
    ['a hyphen', 'K7M-2QX'],
    ['a trailing full stop', 'K7M2QX.'],
    ['an en dash', 'K7M\u20132QX'],
    ['invisible format characters', '\u200eK7M\u200b2QX'],
    ['a link', 'https://example.com/s/K7M2QX'],
    ['a link with a trailing slash', 'https://example.com/s/k7m2qx/'],
    ['a link with a query', 'https://example.com/s/K7M2QX?from=chat#score'],
    [
      'a link inside a message',
      'Follow us: https://example.com/s/K7M2QX. Enjoy!',
    ],
  ])('reads the code from input with %s', (_description, input) => {
    expect(normalizeSpectatorCode(input)).toBe('K7M2QX');
  });

  it('reads 0 as O and 1 as I', () => {
    expect(normalizeSpectatorCode('A0B1C0')).toBe('AOBICO');
  });

  it('does not truncate input that is too long', () => {
    expect(normalizeSpectatorCode('K7M2QXZ')).toBe('K7M2QXZ');
  });
});

describe('isSpectatorCode', () => {
  it('accepts six characters from A-Z and 2-9', () => {
    expect(isSpectatorCode('AZ29OI')).toBe(true);
  });

  it.each([
    '',
    'K7M2Q',
    'K7M2QXZ',
    'k7m2qx',
    'K7M2Q0',
    'K7M2Q1',
    'K7M2QÑ',
    'K7M2QX\n',
  ])('rejects %j', text => {
    expect(isSpectatorCode(text)).toBe(false);
  });
});

describe('getSpectatorPagePath', () => {
  it('puts the code under /s/', () => {
    expect(getSpectatorPagePath('K7M2QX')).toBe('/s/K7M2QX');
  });
});

import {getRequestedCode} from './getRequestedCode';

describe('getRequestedCode', () => {
  it.each([
    ['/s/K7MQ4Z', 'K7MQ4Z'],
    ['/s/k7m%20q4z', 'K7MQ4Z'],
    ['/s?code=k7m+q', 'K7MQ'],
    ['/s', ''],
    ['/', ''],
  ])('reads %s as "%s"', (path, expectedCode) => {
    const url = new URL(path, 'https://example.com');

    expect(getRequestedCode(url)).toBe(expectedCode);
  });
});

import {getRequestedCode, sanitizeTypedCode} from './typedCode';

describe('sanitizeTypedCode', () => {
  it.each([
    ['k7m-q4x', 'K7MQ4X'],
    ['K7!?', 'K7'],
    ['K7MQ4XZ', 'K7MQ4X'],
    ['Follow us: https://example.com/s/K7MQ4X', 'K7MQ4X'],
  ])('converts %s to %s', (text, expectedCode) => {
    expect(sanitizeTypedCode(text)).toBe(expectedCode);
  });
});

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

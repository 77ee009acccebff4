import {sanitizeTypedCode} from './typedCode';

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

import {createTranslator} from './translator';
import {formatUpdateAge} from './updateAge';

describe('formatUpdateAge', () => {
  it.each([
    [-5_000, 'Updated just now'],
    [59_999, 'Updated just now'],
    [60_000, 'Updated 1 min ago'],
    [3_599_999, 'Updated 59 min ago'],
    [3_600_000, 'Updated 1 h ago'],
    [86_400_000, 'Updated 1 day ago'],
    [259_200_000, 'Updated 3 days ago'],
  ])('formats %d ms as "%s"', (ageMs, expectedText) => {
    expect(formatUpdateAge(ageMs, createTranslator('en'))).toBe(expectedText);
  });
});

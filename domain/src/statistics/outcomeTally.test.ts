import {getWinRate} from './outcomeTally';

it.each([
  [2, 1, 67],
  [0, 3, 0],
  [0, 0, null],
])('gives %i won and %i lost the win rate %s', (won, lost, expectedWinRate) => {
  expect(getWinRate({won, lost})).toBe(expectedWinRate);
});

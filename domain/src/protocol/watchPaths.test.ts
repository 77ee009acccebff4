import {getOutboxItemPath, isOutboxItemPath} from './watchPaths';

describe('getOutboxItemPath', () => {
  it('includes the match id and seq', () => {
    expect(getOutboxItemPath('6f9619ff', 48)).toBe('/match/6f9619ff/48');
  });
});

describe('isOutboxItemPath', () => {
  it.each([
    [true, '/match/6f9619ff/48'],
    [false, '/live'],
    [false, '/matches'],
  ])('is %s for %s', (expected, path) => {
    expect(isOutboxItemPath(path)).toBe(expected);
  });
});

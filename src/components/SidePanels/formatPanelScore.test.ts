import {createScoreboard} from '@wristpoint/domain';
import {createTestLiveState} from '../testing/createTestLiveState';
import {formatPanelScore} from './formatPanelScore';

describe('formatPanelScore', () => {
  it.each([
    ['the points of a running match', 2, 'in_progress', '30'],
    ['the games of a match that ended in its first set', 20, 'retired', '5'],
    ['the sets won in a longer match', 48, 'completed', '2'],
  ])('returns %s', (_description, pointCount, status, expectedText) => {
    const state = createTestLiveState('A'.repeat(pointCount), {status});

    expect(formatPanelScore(createScoreboard(state), 'A')).toBe(expectedText);
  });
});

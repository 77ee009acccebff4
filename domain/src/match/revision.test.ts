import {isNewerRevision} from './revision';

describe('isNewerRevision', () => {
  it.each([
    [true, 6],
    [false, 5],
    [false, 4],
  ])('is %s for seq %i after seq 5', (expected, seq) => {
    expect(isNewerRevision({seq}, {seq: 5})).toBe(expected);
  });

  it.each([
    [true, 'abandoned', 'in_progress'],
    [true, 'abandoned', undefined],
    [false, 'in_progress', 'abandoned'],
    [false, 'completed', 'completed'],
  ])(
    'is %s for status %s after %s at equal seq',
    (expected, candidateStatus, currentStatus) => {
      const candidate = {seq: 5, status: candidateStatus};
      const current = {seq: 5, status: currentStatus};

      expect(isNewerRevision(candidate, current)).toBe(expected);
    },
  );

  it('is true for a running revision after an ended one with a lower seq', () => {
    const candidate = {seq: 6, status: 'in_progress'};
    const current = {seq: 5, status: 'completed'};

    expect(isNewerRevision(candidate, current)).toBe(true);
  });
});

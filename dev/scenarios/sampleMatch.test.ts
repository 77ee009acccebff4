import {formatSetScores, replayPointLog} from '@wristpoint/domain';

import {playSampleMatch} from './sampleMatch';

const PLAY_OPTIONS = {matchId: 'match-1', lastPointAtMs: Date.UTC(2027, 0, 8)};

it.each(['6-4 2-1', '7-6(5) 6-7(10) 6-0', '6-4 3-6 [10-8]', '6-6(3-2)'])(
  'generates points that replay to %s',
  sets => {
    const finalSet = sets.includes('[') ? 'super10' : 'full';

    const match = playSampleMatch({sets, format: {finalSet}}, PLAY_OPTIONS);

    expect(formatSetScores(replayPointLog(match).sets)).toBe(sets);
  },
);

it('rejects a set score that the format cannot reach', () => {
  expect(() => playSampleMatch({sets: '6-0 6-0 1-0'}, PLAY_OPTIONS)).toThrow(
    'setScore "1-0" is unreachable at setIndex 2',
  );
});

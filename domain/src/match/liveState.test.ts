import {DEFAULT_FORMATS} from '../scoring';
import {playTestMatch} from '../testing';
import {getPublishedPointLog} from './liveState';
import {createSnapshot} from './matchSnapshot';

describe('getPublishedPointLog', () => {
  const {state} = createSnapshot(playTestMatch('AAB', {sport: 'padel'}));

  it('returns the point log of a complete state', () => {
    expect(
      getPublishedPointLog({...state, serverChangeGameIndexes: [1]}),
    ).toEqual({
      format: DEFAULT_FORMATS.padel,
      isDoubles: true,
      firstServer: 'A',
      pointWinners: 'AAB',
      serverChangeGameIndexes: [1],
    });
  });

  it.each(['format', 'firstServer', 'pointWinners'])(
    'returns null without %s',
    fieldName => {
      expect(
        getPublishedPointLog({...state, [fieldName]: undefined}),
      ).toBeNull();
    },
  );

  it.each([
    ['isDoubles', false],
    ['serverChangeGameIndexes', []],
  ])('defaults %s to %j', (fieldName, expectedValue) => {
    const log = getPublishedPointLog({...state, [fieldName]: undefined});

    expect(log).toHaveProperty(fieldName, expectedValue);
  });
});

import {getMatchOutcome} from '@wristpoint/domain';

import {createPastRecord} from './createPastRecord';
import {lengthenMatch} from './longContent';
import {SEASON} from './season';

it('has every ending and no running match', () => {
  const statuses = SEASON.map(createPastRecord).map(record => record.status);

  expect(new Set(statuses)).toEqual(
    new Set(['completed', 'retired', 'time_expired', 'abandoned']),
  );
});

it('has every outcome', () => {
  const outcomes = SEASON.map(createPastRecord).map(getMatchOutcome);

  expect(new Set(outcomes)).toEqual(
    new Set(['win', 'loss', 'draw', 'unfinished', 'scored']),
  );
});

it('has five sets in every lengthened match', () => {
  const records = SEASON.map(lengthenMatch).map(createPastRecord);

  expect(new Set(records.map(record => record.sets.length))).toEqual(
    new Set([5]),
  );
});

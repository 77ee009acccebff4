import fc from 'fast-check';
import completedSnapshot from '../../../fixtures/wire/snapshot-completed.json';
import retiredSnapshot from '../../../fixtures/wire/snapshot-retired.json';
import tiebreakSnapshot from '../../../fixtures/wire/snapshot-tiebreak.json';
import {createMatchRecord, createSnapshot, getRecordLiveState} from '../match';
import {
  FUZZ_TEST_OPTIONS,
  matchArbitrary,
  PROPERTY_TEST_OPTIONS,
} from '../testing/arbitraries';
import {parseWatchSnapshot} from './watchSnapshot';

const snapshotArbitrary = fc.constantFrom(
  completedSnapshot,
  retiredSnapshot,
  tiebreakSnapshot,
);

const fieldNameArbitrary = fc.constantFrom(
  ...Object.keys(completedSnapshot),
  ...Object.keys(completedSnapshot.state),
  ...Object.keys(completedSnapshot.state.format),
  ...Object.keys(completedSnapshot.state.sets[0]),
);

/** Includes values of the right type, which reach the consistency checks. */
const fieldValueArbitrary = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.integer({min: -1, max: 12}),
  fc.maxSafeInteger(),
  fc.string({unit: fc.constantFrom('A', 'B')}),
  fc.constantFrom(
    undefined,
    null,
    true,
    false,
    'A',
    'B',
    'completed',
    'discarded',
  ),
);

const replacedFieldPayloadArbitrary = fc
  .tuple(snapshotArbitrary, fieldNameArbitrary, fieldValueArbitrary)
  .map(([snapshot, fieldName, fieldValue]) =>
    JSON.stringify(snapshot, (key, value) =>
      key === fieldName ? fieldValue : value,
    ),
  );

/** A valid payload as a prefix and a non-empty suffix. */
const splitPayloadArbitrary = snapshotArbitrary
  .map(snapshot => JSON.stringify(snapshot))
  .chain(payload =>
    fc.nat(payload.length - 1).map(index => ({
      prefix: payload.slice(0, index),
      suffix: payload.slice(index),
    })),
  );

const replacedCharacterPayloadArbitrary = fc
  .tuple(splitPayloadArbitrary, fc.string({unit: 'binary-ascii', maxLength: 1}))
  .map(
    ([{prefix, suffix}, replacement]) => prefix + replacement + suffix.slice(1),
  );

describe('parseWatchSnapshot', () => {
  it('accepts the snapshot of any played match unchanged', () => {
    fc.assert(
      fc.property(matchArbitrary, match => {
        const snapshot = createSnapshot(match);

        const result = parseWatchSnapshot(JSON.stringify(snapshot));

        expect(result).toEqual({kind: 'accepted', snapshot});
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it.each([
    ['arbitrary text', fc.string({unit: 'binary'})],
    ['arbitrary JSON', fc.json()],
    ['a truncated payload', splitPayloadArbitrary.map(({prefix}) => prefix)],
  ])('rejects %s as malformed', (_description, payloadArbitrary) => {
    fc.assert(
      fc.property(payloadArbitrary, payload => {
        expect(parseWatchSnapshot(payload).reason).toBe('malformed');
      }),
      FUZZ_TEST_OPTIONS,
    );
  });

  it.each([
    ['field', replacedFieldPayloadArbitrary],
    ['character', replacedCharacterPayloadArbitrary],
  ])(
    'accepts a payload with one replaced %s only if a replay reproduces its state',
    (_description, payloadArbitrary) => {
      const payloads = fc.sample(payloadArbitrary, FUZZ_TEST_OPTIONS);

      const acceptedResults = payloads
        .map(parseWatchSnapshot)
        .filter(result => result.kind === 'accepted');

      expect.hasAssertions();
      for (const {snapshot} of acceptedResults) {
        const record = createMatchRecord(snapshot, 'watch');
        expect(getRecordLiveState(record)).toEqual(snapshot.state);
      }
    },
  );
});

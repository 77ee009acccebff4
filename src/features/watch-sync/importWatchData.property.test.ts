import {createSnapshot} from '@wristpoint/domain';
import {
  applyTestAction,
  createTestRecord,
  playTestMatch,
} from '@wristpoint/domain/testing';
import {
  newMatchArbitrary,
  PROPERTY_TEST_OPTIONS,
} from '@wristpoint/domain/testing/arbitraries';
import fc from 'fast-check';

import {selectMatches} from '../../data/sqlite/matchRows';
import {startTestRuntime} from '../../testing/testRuntime';
import {importWatchMessage} from './importWatchData';

const actionsArbitrary = fc.array(
  fc.oneof(
    {arbitrary: fc.constantFrom('pointA', 'pointB', 'undo'), weight: 20},
    {
      arbitrary: fc.constantFrom('retireA', 'expireTime', 'changeServer'),
      weight: 6,
    },
    {arbitrary: fc.constant('discard'), weight: 1},
  ),
  {maxLength: 30, size: 'max'},
);

/** Every revision of one match, in order. */
const revisionsArbitrary = fc
  .tuple(newMatchArbitrary, actionsArbitrary)
  .map(([newMatch, actions]) => {
    const revisions = [newMatch];
    actions.forEach(action =>
      revisions.push(applyTestAction(revisions.at(-1), action)),
    );
    return revisions;
  });

/** Some revisions, lost, repeated and reordered, followed by the latest one. */
const deliveriesArbitrary = revisionsArbitrary.chain(revisions =>
  fc
    .array(fc.constantFrom(...revisions))
    .map(deliveries => [...deliveries, revisions.at(-1)]),
);

function listStoredMatches(runtime) {
  return runtime.database.runQuery(client => selectMatches(client, undefined));
}

it('stores exactly the latest revision after any mix of lost, repeated and reordered snapshots', async () => {
  await fc.assert(
    fc.asyncProperty(deliveriesArbitrary, async deliveries => {
      const runtime = await startTestRuntime();
      const latestRevision = deliveries.at(-1);
      const expectedRecords =
        latestRevision.status === 'discarded'
          ? []
          : [createTestRecord(latestRevision)];

      for (const match of deliveries) {
        runtime.services.wearableClient.sendMessage(
          JSON.stringify(createSnapshot(match)),
        );
      }
      await runtime.waitUntilIdle();

      expect(await listStoredMatches(runtime)).toEqual(expectedRecords);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

it('leaves the stored match unchanged after any invalid message', async () => {
  const record = createTestRecord(playTestMatch('A'));
  const runtime = await startTestRuntime({records: [record]});
  const newerPayload = JSON.stringify(createSnapshot(playTestMatch('AB')));
  const invalidPayloadArbitrary = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.json(),
    fc
      .nat(newerPayload.length - 1)
      .map(length => newerPayload.slice(0, length)),
  );

  await fc.assert(
    fc.asyncProperty(invalidPayloadArbitrary, async payload => {
      await runtime.store.dispatch(importWatchMessage(payload));

      expect(await listStoredMatches(runtime)).toEqual([record]);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

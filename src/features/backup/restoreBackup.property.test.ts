import {parseBackup, serializeBackup} from '@wristpoint/domain';
import {PROPERTY_TEST_OPTIONS} from '@wristpoint/domain/testing/arbitraries';
import fc from 'fast-check';

import {listAllResults} from '../../data/sqlite/historyRepository';
import {createTestResults} from '../../testing/testResults';
import {startTestRuntime} from '../../testing/testRuntime';
import {restoreText} from './testing/restoreText';

const [storedRecord, ...backupRecords] = createTestResults(3);
const backupText = serializeBackup(backupRecords);
const backupJson = JSON.parse(backupText);
const [firstMatch, lastMatch] = backupJson.matches;

const truncatedBackupArbitrary = fc
  .nat(backupText.length - 1)
  .map(length => backupText.slice(0, length));

/** No field of a match accepts any of these values. Undefined removes the field. */
const invalidValueArbitrary = fc.oneof(
  fc.constant(undefined),
  fc.object(),
  fc.array(fc.string(), {minLength: 1}),
  fc.integer({max: -10_000}),
  fc.string({minLength: 1}).map(text => `?${text}`.repeat(500)),
);

const invalidFieldBackupArbitrary = fc
  .tuple(fc.constantFrom(...Object.keys(lastMatch)), invalidValueArbitrary)
  .map(([field, value]) =>
    JSON.stringify({
      ...backupJson,
      matches: [firstMatch, {...lastMatch, [field]: value}],
    }),
  );

const changedCharacterBackupArbitrary = fc
  .tuple(fc.nat(backupText.length - 1), fc.constantFrom(...'AB019-",:}\\'))
  .map(
    ([index, character]) =>
      backupText.slice(0, index) + character + backupText.slice(index + 1),
  );

it.each([
  ['text', fc.string({unit: 'binary'})],
  ['JSON', fc.json()],
  ['truncated backup', truncatedBackupArbitrary],
  ['backup with one invalid field', invalidFieldBackupArbitrary],
])(
  'rejects any %s without an error or a write',
  async (_description, textArbitrary) => {
    const runtime = await startTestRuntime({records: [storedRecord]});

    await fc.assert(
      fc.asyncProperty(textArbitrary, async text => {
        const result = await restoreText(runtime, text);

        expect(result.kind).toBe('rejected');
        expect(
          runtime.services.crashReporter.reportError,
        ).not.toHaveBeenCalled();
        expect(await listAllResults(runtime.database)).toEqual([storedRecord]);
      }),
      PROPERTY_TEST_OPTIONS,
    );
  },
);

it('stores only valid matches from a backup with any one character changed', async () => {
  await fc.assert(
    fc.asyncProperty(changedCharacterBackupArbitrary, async text => {
      const runtime = await startTestRuntime();

      await restoreText(runtime, text);

      const records = await listAllResults(runtime.database);
      expect(runtime.services.crashReporter.reportError).not.toHaveBeenCalled();
      expect(parseBackup(serializeBackup(records))).toEqual({
        kind: 'accepted',
        records,
      });
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

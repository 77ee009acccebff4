import {createTranslator} from '../../i18n/translator';
import {describeRestoreResult} from './describeRestoreResult';

const {translate} = createTranslator('en');
const ZERO_COUNTS = {
  addedCount: 0,
  updatedCount: 0,
  unchangedCount: 0,
  deletedCount: 0,
};

it.each([
  [
    {addedCount: 12, deletedCount: 1},
    'Backup restored',
    '12 matches added.\n1 match that you deleted stays deleted.',
  ],
  [{updatedCount: 1}, 'Backup restored', '1 match updated.'],
  [
    {unchangedCount: 3},
    'Nothing new in this backup',
    '3 matches were already here.',
  ],
  [{}, 'Nothing new in this backup', 'Nothing was changed.'],
])('describes the counts %j', (counts, title, message) => {
  const result = {kind: 'restored', summary: {...ZERO_COUNTS, ...counts}};

  expect(describeRestoreResult(result, translate)).toEqual({title, message});
});

it.each([
  [{reason: 'not_backup'}, 'Not a Wristpoint backup'],
  [{reason: 'corrupted'}, 'incomplete or damaged'],
  [{reason: 'newer_version'}, 'Update Wristpoint'],
  [{reason: 'too_large'}, '50 MB at most'],
  [
    {reason: 'invalid_field', matchIndex: 1, fieldPath: 'startedAt'},
    'In match 2, “startedAt” is missing or wrong',
  ],
  [
    {reason: 'impossible_result', matchIndex: 0, fieldPath: ''},
    'The points of match 1',
  ],
])('names the cause of %j', (failure, expectedText) => {
  const {title, message} = describeRestoreResult(
    {kind: 'rejected', ...failure},
    translate,
  );

  expect(`${title}. ${message}`).toContain(expectedText);
});

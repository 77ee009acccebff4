import fc from 'fast-check';
import {isFinishedStatus} from '../match';
import {
  createTestRecord,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
} from '../testing';
import {matchArbitrary, PROPERTY_TEST_OPTIONS} from '../testing/arbitraries';
import {parseBackup, serializeBackup} from './backupFile';

const record = createTestRecord(
  playTestMatch(STRAIGHT_SETS_WIN_POINTS, {sideBName: 'Inés'}),
);
const backupText = serializeBackup([record]);

describe('parseBackup', () => {
  it('returns any finished match, with any notes, as it was serialized', () => {
    const finishedMatchArbitrary = matchArbitrary.filter(match =>
      isFinishedStatus(match.status),
    );

    fc.assert(
      fc.property(
        finishedMatchArbitrary,
        fc.string({unit: 'binary'}),
        (match, notes) => {
          const records = [createTestRecord(match, {notes})];

          expect(parseBackup(serializeBackup(records))).toEqual({
            kind: 'accepted',
            records,
          });
        },
      ),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it.each([
    ['a byte-order mark', `\ufeff${backupText}`],
    [
      'CRLF line endings',
      JSON.stringify(JSON.parse(backupText), null, 2).replaceAll('\n', '\r\n'),
    ],
    ['decomposed accents', backupText.normalize('NFD')],
    ['an unknown field', backupText.replace('"seq"', '"court":3,"seq"')],
  ])('accepts a file with %s', (_description, text) => {
    expect(parseBackup(text)).toEqual({kind: 'accepted', records: [record]});
  });

  it.each([
    ['500 emoji', '🎾'.repeat(500)],
    ['a pasted replacement character', 'caf\ufffd'],
  ])('accepts notes with %s', (_description, notes) => {
    const text = serializeBackup([{...record, notes}]);

    expect(parseBackup(text)).toMatchObject({records: [{notes}]});
  });

  it.each([
    ['a CSV file', 'not_backup', 'date,sport\r\n2026-03-14,tennis'],
    ['an image', 'not_backup', '\ufffdPNG\r\n\u001a\n'],
    ['other JSON', 'not_backup', '{"version":7,"matches":[]}'],
    ['JSON null', 'not_backup', 'null'],
    ['an empty file', 'corrupted', ''],
    ['a truncated file', 'corrupted', backupText.slice(0, -20)],
    [
      'a file without matches',
      'corrupted',
      '{"type":"wristpoint-backup","version":1}',
    ],
    ['version 2', 'newer_version', '{"type":"wristpoint-backup","version":2}'],
    [
      'a file saved as Latin-1',
      'invalid_encoding',
      Buffer.from(backupText, 'latin1').toString('utf8'),
    ],
  ])('rejects %s as %s', (_description, reason, text) => {
    expect(parseBackup(text)).toEqual({kind: 'rejected', reason});
  });

  it.each([
    ['the wrong winner', {winner: 'B'}],
    ['too few points', {pointWinners: 'AAAA'}],
    [
      'a point after match point',
      {pointWinners: `${STRAIGHT_SETS_WIN_POINTS}A`},
    ],
  ])('rejects a completed match with %s', (_description, changes) => {
    const text = serializeBackup([record, {...record, ...changes}]);

    expect(parseBackup(text)).toMatchObject({
      reason: 'impossible_result',
      matchIndex: 1,
    });
  });

  it.each([
    ['pointWinners', 'has 5,001 points', 'A'.repeat(5001)],
    ['status', 'is in_progress', 'in_progress'],
    ['endedAt', 'is null', null],
    ['startedAt', 'is not ISO 8601', '14/03/2026 10:00'],
    ['sideBName', 'is blank', ' '],
    ['notes', 'has 501 characters', 'x'.repeat(501)],
    ['id', 'is missing', undefined],
  ])('names the field %s when it %s', (fieldPath, _description, value) => {
    const text = serializeBackup([record, {...record, [fieldPath]: value}]);

    expect(parseBackup(text)).toEqual({
      kind: 'rejected',
      reason: 'invalid_field',
      matchIndex: 1,
      fieldPath,
    });
  });
});

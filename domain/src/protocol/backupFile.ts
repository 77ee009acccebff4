import {z} from 'zod';
import type {MatchRecord} from '../match';
import {backupMatchSchema, createBackupMatch} from './backupMatch';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const BACKUP_TYPE = 'wristpoint-backup';
const BACKUP_VERSION = 1;

/** A UTF-8 decoder outputs this character for each invalid byte sequence. */
const REPLACEMENT_CHARACTER = '\ufffd';

export type BackupRejection =
  | {
      kind: 'rejected';
      reason: 'not_backup' | 'corrupted' | 'newer_version' | 'invalid_encoding';
    }
  | {
      kind: 'rejected';
      reason: 'invalid_field' | 'impossible_result';
      matchIndex: number;
      /** Such as "format.bestOf". Empty for an impossible result. */
      fieldPath: string;
    };

export type BackupParseResult =
  {kind: 'accepted'; records: MatchRecord[]} | BackupRejection;

const anyVersionSchema = z.object({type: z.literal(BACKUP_TYPE)});
const newerVersionSchema = z.object({version: z.int().gt(BACKUP_VERSION)});
const currentVersionSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  matches: z.array(z.unknown()),
});

/** `results` must be finished matches that are not deleted. */
export function serializeBackup(results: MatchRecord[]): string {
  const json = JSON.stringify({
    type: BACKUP_TYPE,
    version: BACKUP_VERSION,
    matches: results.map(createBackupMatch),
  });
  // Escaped in the user's text, so that an unescaped one always means a decoding error.
  return json.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

/** Accepts `text` only if every match in it is valid. The caller enforces `MAX_BACKUP_BYTES`. */
export function parseBackup(text: string): BackupParseResult {
  // trim() also removes a byte-order mark.
  const jsonText = text.trim();
  let json: unknown;
  try {
    json = JSON.parse(jsonText);
  } catch {
    const isPartialBackup = jsonText === '' || jsonText.includes(BACKUP_TYPE);
    return {
      kind: 'rejected',
      reason: isPartialBackup ? 'corrupted' : 'not_backup',
    };
  }

  if (!anyVersionSchema.safeParse(json).success) {
    return {kind: 'rejected', reason: 'not_backup'};
  }
  if (newerVersionSchema.safeParse(json).success) {
    return {kind: 'rejected', reason: 'newer_version'};
  }
  if (jsonText.includes(REPLACEMENT_CHARACTER)) {
    return {kind: 'rejected', reason: 'invalid_encoding'};
  }
  const backup = currentVersionSchema.safeParse(json);
  return backup.success
    ? parseMatches(backup.data.matches)
    : {kind: 'rejected', reason: 'corrupted'};
}

/** Stops at the first invalid match. An array schema would collect the issues of all of them. */
function parseMatches(matches: unknown[]): BackupParseResult {
  const records: MatchRecord[] = [];
  for (const [matchIndex, match] of matches.entries()) {
    const record = backupMatchSchema.safeParse(match);
    if (!record.success) {
      const fieldPath = record.error.issues[0]?.path.join('.') ?? '';
      const reason = fieldPath === '' ? 'impossible_result' : 'invalid_field';
      return {kind: 'rejected', reason, matchIndex, fieldPath};
    }
    records.push(record.data);
  }
  return {kind: 'accepted', records};
}

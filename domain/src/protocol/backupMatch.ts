import {z} from 'zod';
import {
  countCodePoints,
  FINISHED_STATUSES,
  MATCH_SOURCES,
  type MatchRecord,
  MAX_NOTES_LENGTH,
} from '../match';
import {countPointsWon, pickPointLog, replayPointLog} from '../scoring';
import {
  matchIdSchema,
  pointLogSchema,
  seqSchema,
  sideNameSchema,
  sideSchema,
  sportSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from './fieldSchemas';
import {isResultConsistent} from './resultConsistency';

/** A match in a backup file. Its sets and totals are derived again from the point log. */
type BackupMatch = Omit<
  MatchRecord,
  'sets' | 'pointsA' | 'pointsB' | 'deleted'
>;

const notesSchema = z
  .string()
  .refine(notes => countCodePoints(notes) <= MAX_NOTES_LENGTH);

export const backupMatchSchema: z.ZodType<MatchRecord> = pointLogSchema
  .extend({
    id: matchIdSchema,
    source: z.enum(MATCH_SOURCES),
    seq: seqSchema,
    sport: sportSchema,
    sideAName: sideNameSchema,
    sideBName: sideNameSchema,
    userSide: sideSchema.nullable(),
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    updatedAt: timestampSchema,
    utcOffsetMinutes: utcOffsetMinutesSchema,
    status: z.enum(FINISHED_STATUSES),
    winner: sideSchema.nullable(),
    notes: notesSchema,
    editedAt: timestampSchema.nullable(),
  })
  // By default a refinement also runs after a failed length check of `pointWinners`.
  .refine(isResultConsistent, {when: ({issues}) => issues.length === 0})
  .transform(createRestoredRecord);

export function createBackupMatch(record: MatchRecord): BackupMatch {
  return {
    id: record.id,
    source: record.source,
    seq: record.seq,
    sport: record.sport,
    sideAName: record.sideAName,
    sideBName: record.sideBName,
    userSide: record.userSide,
    startedAt: record.startedAt,
    endedAt: record.endedAt,
    updatedAt: record.updatedAt,
    utcOffsetMinutes: record.utcOffsetMinutes,
    status: record.status,
    winner: record.winner,
    notes: record.notes,
    editedAt: record.editedAt,
    ...pickPointLog(record),
  };
}

function createRestoredRecord(match: BackupMatch): MatchRecord {
  return {
    ...match,
    sets: replayPointLog(match).sets,
    pointsA: countPointsWon(match, 'A'),
    pointsB: countPointsWon(match, 'B'),
    deleted: false,
  };
}

// Schemas of the fields that watch messages, the HTTP API and the backup file share.
import {z} from 'zod';
import {countCodePoints, MAX_NAME_LENGTH, normalizeLine} from '../match';
import {
  BEST_OF_VALUES,
  DEUCE_MODES,
  FINAL_SETS,
  MAX_POINT_COUNT,
  SET_TYPES,
  SIDES,
  SPORTS,
} from '../scoring';

const MAX_SET_COUNT = 5;
const MAX_SEQ = 1_000_000_000;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_EPOCH_MS = Date.UTC(3000, 0, 1);

export const sideSchema = z.enum(SIDES);
export const sportSchema = z.enum(SPORTS);
export const matchIdSchema = z.guid().toLowerCase();
export const seqSchema = z.int().min(0).max(MAX_SEQ);
export const countSchema = z.int().min(0).max(MAX_POINT_COUNT);
export const epochMsSchema = z.int().min(0).max(MAX_EPOCH_MS);

export const utcOffsetMinutesSchema = z
  .int()
  .min(-MAX_UTC_OFFSET_MINUTES)
  .max(MAX_UTC_OFFSET_MINUTES);

/** Outputs UTC with milliseconds, so that timestamps sort as strings. */
export const timestampSchema = z.iso
  .datetime({offset: true})
  .transform(text => Date.parse(text))
  .pipe(epochMsSchema)
  .transform(epochMs => new Date(epochMs).toISOString());

export const sideNameSchema = z
  .string()
  .transform(normalizeLine)
  .refine(name => name !== '' && countCodePoints(name) <= MAX_NAME_LENGTH, {
    error: `must have 1 to ${MAX_NAME_LENGTH} characters`,
  });

export const matchFormatSchema = z.object({
  bestOf: z.literal(BEST_OF_VALUES),
  setType: z.enum(SET_TYPES),
  tiebreakAt6: z.boolean(),
  finalSet: z.enum(FINAL_SETS),
  deuceMode: z.enum(DEUCE_MODES),
});

export const setScoresSchema = z
  .array(
    z.object({
      gamesA: countSchema,
      gamesB: countSchema,
      tiebreakA: countSchema.nullable(),
      tiebreakB: countSchema.nullable(),
    }),
  )
  .max(MAX_SET_COUNT);

export const pointLogSchema = z.object({
  format: matchFormatSchema,
  isDoubles: z.boolean(),
  firstServer: sideSchema,
  pointWinners: z
    .string()
    .max(MAX_POINT_COUNT)
    .regex(/^[AB]*$/),
  serverChangeGameIndexes: z.array(countSchema).max(MAX_POINT_COUNT),
});

/** Describes the first issue by its path and rule. It never includes the rejected value. */
export function describeValidationError(error: z.ZodError): string {
  const [issue] = error.issues;
  if (issue === undefined || issue.path.length === 0) {
    return issue?.message ?? error.message;
  }
  return `${issue.path.join('.')}: ${issue.message}`;
}

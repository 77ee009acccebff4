import {z} from 'zod';
import {
  createLiveState,
  type LiveState,
  MATCH_STATUSES,
  type PublishedState,
} from '../match';
import {
  countSchema,
  epochMsSchema,
  matchIdSchema,
  pointLogSchema,
  seqSchema,
  setScoresSchema,
  sideSchema,
} from './fieldSchemas';
import {isResultConsistent} from './resultConsistency';

const requiredFieldsSchema = z.object({
  matchId: matchIdSchema,
  seq: seqSchema,
  ts: epochMsSchema,
  sets: setScoresSchema,
  currentGamePointsA: countSchema,
  currentGamePointsB: countSchema,
  inTiebreak: z.boolean(),
  server: sideSchema,
});

const detailSchema = pointLogSchema.extend({
  status: z.enum(MATCH_STATUSES),
  winner: sideSchema.nullable(),
});

export const publishedStateSchema: z.ZodType<PublishedState> =
  requiredFieldsSchema.extend(detailSchema.partial().shape);

export const liveStateSchema: z.ZodType<LiveState> = requiredFieldsSchema
  .extend(detailSchema.shape)
  .refine(isScoreConsistent, {error: 'score does not match pointWinners'})
  .refine(isResultConsistent, {
    error: 'status or winner does not match pointWinners',
  });

function isScoreConsistent(state: LiveState): boolean {
  return (
    serializeScore(state) === serializeScore(createLiveState(state, state))
  );
}

function serializeScore(state: LiveState): string {
  return JSON.stringify([
    state.sets.map(set => [
      set.gamesA,
      set.gamesB,
      set.tiebreakA,
      set.tiebreakB,
    ]),
    state.currentGamePointsA,
    state.currentGamePointsB,
    state.inTiebreak,
    state.server,
  ]);
}

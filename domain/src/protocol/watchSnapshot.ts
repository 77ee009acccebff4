import {z} from 'zod';
import {
  isFinishedStatus,
  type MatchSnapshot,
  WATCH_PROTOCOL_VERSION,
} from '../match';
import {
  describeValidationError,
  sideNameSchema,
  sideSchema,
  sportSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from './fieldSchemas';
import {liveStateSchema} from './liveStateSchemas';

const MAX_WATCH_PAYLOAD_BYTES = 100_000;

export type RejectionReason = 'too_large' | 'malformed' | 'newer_protocol';

export type SnapshotParseResult =
  | {kind: 'accepted'; snapshot: MatchSnapshot}
  | {kind: 'rejected'; reason: RejectionReason; detail: string};

const newerProtocolSchema = z.object({
  protocolVersion: z.int().gt(WATCH_PROTOCOL_VERSION),
});

const matchSnapshotSchema: z.ZodType<MatchSnapshot> = z
  .object({
    protocolVersion: z.literal(WATCH_PROTOCOL_VERSION),
    sport: sportSchema,
    sideAName: sideNameSchema,
    sideBName: sideNameSchema,
    userSide: sideSchema.nullable(),
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
    utcOffsetMinutes: utcOffsetMinutesSchema,
    state: liveStateSchema,
  })
  .refine(
    ({endedAt, state}) => (endedAt !== null) === isFinishedStatus(state.status),
    {error: 'endedAt must be set exactly when the match is finished'},
  );

/** Validates a payload from the watch. A rejection's `detail` contains no user text. */
export function parseWatchSnapshot(payload: string): SnapshotParseResult {
  const byteCount = new TextEncoder().encode(payload).length;
  if (byteCount > MAX_WATCH_PAYLOAD_BYTES) {
    const detail = `payload has ${byteCount} bytes, limit is ${MAX_WATCH_PAYLOAD_BYTES}`;
    return {kind: 'rejected', reason: 'too_large', detail};
  }

  let json: unknown;
  try {
    json = JSON.parse(payload);
  } catch {
    return {kind: 'rejected', reason: 'malformed', detail: 'invalid JSON'};
  }

  const newerProtocol = newerProtocolSchema.safeParse(json);
  if (newerProtocol.success) {
    const detail = `protocolVersion is ${newerProtocol.data.protocolVersion}, expected ${WATCH_PROTOCOL_VERSION}`;
    return {kind: 'rejected', reason: 'newer_protocol', detail};
  }

  const snapshot = matchSnapshotSchema.safeParse(json);
  if (!snapshot.success) {
    const detail = describeValidationError(snapshot.error);
    return {kind: 'rejected', reason: 'malformed', detail};
  }
  return {kind: 'accepted', snapshot: snapshot.data};
}

import {z} from 'zod';
import {WATCH_PROTOCOL_VERSION} from '../match';
import {matchFormatSchema, sideNameSchema, sportSchema} from './fieldSchemas';
import {LANGUAGES} from './language';

export const MAX_RECENT_OPPONENT_COUNT = 8;

/** The settings that the phone sends to the watch. */
export const watchSettingsSchema = z.object({
  protocolVersion: z.literal(WATCH_PROTOCOL_VERSION),
  language: z.enum(LANGUAGES),
  haptics: z.boolean(),
  defaultFormats: z.record(sportSchema, matchFormatSchema),
  /** Most recent first, each truncated to the watch's name length. */
  recentOpponents: z.array(sideNameSchema).max(MAX_RECENT_OPPONENT_COUNT),
});

export type WatchSettings = z.infer<typeof watchSettingsSchema>;

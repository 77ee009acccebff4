import type {WatchConnectionState} from '../../src/services/WearableClient';
import {lengthenMatch} from './longContent';
import type {SampleMatch} from './sampleMatch';
import {CARLOS, JAVI_AND_MARTA, type PastMatch, SEASON} from './season';

/** The state of a phone and its watch. Whatever is omitted is as on a fresh install. */
export interface Scenario {
  label: string;
  isPremium?: boolean;
  history?: PastMatch[];
  watchMatch?: SampleMatch;
  /** Time since the last point of `watchMatch`. */
  idleMinutes?: number;
  connectionState?: WatchConnectionState;
  isDatabaseFailing?: boolean;
}

/** Omits today's result, which a finished `MATCH_POINT` would seem to duplicate. */
const MATCH_DAY = {isPremium: true, history: SEASON.slice(1)};

const MATCH_POINT: SampleMatch = {
  ...JAVI_AND_MARTA,
  firstServer: 'B',
  sets: '7-6(5) 5-3',
  points: 'ABABA',
};

export const SCENARIOS = {
  fresh: {label: 'Fresh install'},
  season: {label: 'Season, Premium', isPremium: true, history: SEASON},
  'season-free': {label: 'Season, free', history: SEASON},
  live: {label: 'Match point', ...MATCH_DAY, watchMatch: MATCH_POINT},
  tiebreak: {
    label: 'Tiebreak',
    ...MATCH_DAY,
    watchMatch: {...CARLOS, sets: '4-6 6-6', points: 'AABABBA'},
  },
  finished: {
    label: 'Just finished',
    ...MATCH_DAY,
    watchMatch: {...MATCH_POINT, points: 'ABABAA'},
  },
  disconnected: {
    label: 'Watch disconnected',
    ...MATCH_DAY,
    watchMatch: MATCH_POINT,
    idleMinutes: 4,
    connectionState: 'disconnected',
  },
  'not-paired': {label: 'No paired watch', connectionState: 'not_paired'},
  'app-missing': {label: 'Watch app missing', connectionState: 'app_missing'},
  'api-unavailable': {label: 'No Wear API', connectionState: 'api_unavailable'},
  'long-names': lengthenScenario({
    label: 'Long names, five sets',
    ...MATCH_DAY,
    watchMatch: MATCH_POINT,
  }),
  'database-error': {label: 'Database fails to open', isDatabaseFailing: true},
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}

/** Gives every match of `scenario` the longest names and five sets. */
export function lengthenScenario(scenario: Scenario): Scenario {
  return {
    ...scenario,
    history: scenario.history?.map(lengthenMatch),
    watchMatch: scenario.watchMatch && lengthenMatch(scenario.watchMatch),
  };
}

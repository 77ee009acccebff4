import {type Language, LANGUAGES} from '@wristpoint/domain';

import {
  isScenarioName,
  lengthenScenario,
  type Scenario,
  SCENARIOS,
} from '../scenarios/scenarios';

const DEFAULT_DEVICE_NAME = 'player';
const SINGLE_USE_PARAMETERS = ['scenario', 'content', 'language', 'link'];

export interface LaunchOptions {
  /** `device=<name>`: each name has its own storage. */
  deviceName: string;
  /** `scenario=<name>`: replaces the stored data. `content=long` lengthens its matches. */
  scenario: Scenario | null;
  /** `language=es` */
  language: Language | null;
  /** `link=<deep link>` */
  link: string | null;
}

/** Returns the page's query, and removes from the address what a reload must not repeat. */
export function consumeLaunchQuery(): URLSearchParams {
  const query = new URLSearchParams(location.search);
  const url = new URL(location.href);
  SINGLE_USE_PARAMETERS.forEach(name => url.searchParams.delete(name));
  history.replaceState(null, '', url);
  return query;
}

export function parseLaunchOptions(query: URLSearchParams): LaunchOptions {
  return {
    deviceName: query.get('device') ?? DEFAULT_DEVICE_NAME,
    scenario: parseScenario(query),
    language: LANGUAGES.find(code => code === query.get('language')) ?? null,
    link: query.get('link'),
  };
}

function parseScenario(query: URLSearchParams): Scenario | null {
  const name = query.get('scenario');
  if (name === null) {
    return null;
  }
  if (!isScenarioName(name)) {
    const names = Object.keys(SCENARIOS).join(', ');
    throw new Error(`scenario must be one of ${names}, received "${name}"`);
  }
  const scenario = SCENARIOS[name];
  return query.get('content') === 'long'
    ? lengthenScenario(scenario)
    : scenario;
}

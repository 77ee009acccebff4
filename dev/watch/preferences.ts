import {
  type BySide,
  DEFAULT_FORMATS,
  DEFAULT_SIDE_NAMES,
  foldText,
  getSideName,
  type MatchSetup,
  type Side,
  type SideNames,
  type Sport,
  type WatchSettings,
} from '@wristpoint/domain';
import {shallowEqual} from 'react-redux';

import {createSetup} from '../scenarios/sampleMatch';

const MAX_RECENT_NAME_COUNT = 8;

export interface Preferences {
  sport: Sport;
  /** The last set-up of each sport. */
  setups: Record<Sport, MatchSetup>;
  /** Names from the matches started on this watch, most recent first. */
  recentNames: BySide<string[]>;
  isSwapEndsReminderOn: boolean;
  isTouchLocked: boolean;
  /** Null until the phone has sent its settings. */
  phoneSettings: WatchSettings | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  sport: 'tennis',
  setups: {
    tennis: createSetup({sport: 'tennis'}),
    padel: createSetup({sport: 'padel'}),
  },
  recentNames: {A: [], B: []},
  isSwapEndsReminderOn: true,
  isTouchLocked: false,
  phoneSettings: null,
};

/** Only a default format that changed on the phone replaces the format of the last set-up. */
export function applyPhoneSettings(
  preferences: Preferences,
  phoneSettings: WatchSettings,
): Preferences {
  const previousFormats =
    preferences.phoneSettings?.defaultFormats ?? DEFAULT_FORMATS;

  function updateSetup(sport: Sport): MatchSetup {
    const setup = preferences.setups[sport];
    const format = phoneSettings.defaultFormats[sport];
    return shallowEqual(format, previousFormats[sport])
      ? setup
      : {...setup, format};
  }

  return {
    ...preferences,
    phoneSettings,
    setups: {tennis: updateSetup('tennis'), padel: updateSetup('padel')},
  };
}

export function addRecentNames(
  recentNames: BySide<string[]>,
  names: SideNames,
): BySide<string[]> {
  function addName(side: Side): string[] {
    return removeDuplicateNames([
      getSideName(names, side),
      ...recentNames[side],
    ])
      .filter(name => name !== DEFAULT_SIDE_NAMES[side])
      .slice(0, MAX_RECENT_NAME_COUNT);
  }
  return {A: addName('A'), B: addName('B')};
}

/** Lists the selected name, names used on the watch, the phone's recent opponents and the default. */
export function listNameChoices(
  preferences: Preferences,
  side: Side,
): string[] {
  const {sport, setups, recentNames, phoneSettings} = preferences;
  const recentOpponents = phoneSettings?.recentOpponents ?? [];
  return removeDuplicateNames([
    getSideName(setups[sport], side),
    ...recentNames[side],
    ...(side === 'B' ? recentOpponents : []),
    DEFAULT_SIDE_NAMES[side],
  ]);
}

function removeDuplicateNames(names: string[]): string[] {
  const keys = names.map(foldText);
  return names.filter((name, index) => keys.indexOf(foldText(name)) === index);
}

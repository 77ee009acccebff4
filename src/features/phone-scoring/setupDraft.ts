// The values of the New match form, and their conversion to a MatchSetup.
import {
  DEFAULT_SIDE_NAMES,
  getSideName,
  isDoublesByDefault,
  type MatchFormat,
  type MatchSetup,
  normalizeLine,
  type Side,
  type Sport,
} from '@wristpoint/domain';

import {formatSideNames} from '../../i18n/sideNames';
import type {Translator} from '../../i18n/translator';
import {parseSideNames} from '../history/matchTexts';

/** A field is absent until the user changes it. Names are as typed. */
export type SetupChanges = Partial<MatchSetup>;

interface SetupDefaults {
  lastSport: Sport;
  defaultFormats: Record<Sport, MatchFormat>;
  ownSideNames: Record<Sport, string>;
}

export function getSportDefaults(
  sport: Sport,
  {defaultFormats}: SetupDefaults,
): Pick<MatchSetup, 'sport' | 'format' | 'isDoubles'> {
  return {
    sport,
    format: defaultFormats[sport],
    isDoubles: isDoublesByDefault(sport),
  };
}

/** Fills the fields that `changes` lacks from the defaults of its sport. A default name is empty. */
export function createSetupDraft(
  changes: SetupChanges,
  defaults: SetupDefaults,
  translator: Translator,
): MatchSetup {
  const {sport = defaults.lastSport, userSide = 'A'} = changes;
  const ownSideName = defaults.ownSideNames[sport];
  const hasOwnSideName =
    userSide !== null && ownSideName !== DEFAULT_SIDE_NAMES.A;
  const names = {sideAName: hasOwnSideName ? ownSideName : '', sideBName: ''};
  return {
    ...getSportDefaults(sport, defaults),
    userSide,
    firstServer: 'A',
    ...formatSideNames(names, translator),
    ...changes,
  };
}

/** Returns the name that `side` gets when its field is empty. */
export function formatDefaultName(
  draft: MatchSetup,
  side: Side,
  {translate}: Translator,
): string {
  return translate(
    draft.userSide === null
      ? `newMatch.neutralNames.${side}`
      : `score.defaultSideNames.${side}`,
  );
}

/** Converts the typed names of `draft` to their stored form. */
export function parseSetupDraft(
  draft: MatchSetup,
  translator: Translator,
): MatchSetup {
  function getNameOrDefault(side: Side): string {
    return (
      normalizeLine(getSideName(draft, side)) ||
      formatDefaultName(draft, side, translator)
    );
  }

  const names = {
    sideAName: getNameOrDefault('A'),
    sideBName: getNameOrDefault('B'),
  };
  return {...draft, ...parseSideNames(names, translator)};
}

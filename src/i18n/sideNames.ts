import {
  countCodePoints,
  DEFAULT_SIDE_NAMES,
  getSideName,
  MAX_NAME_LENGTH,
  normalizeLine,
  normalizeName,
  replacePlayerName,
  type Side,
  type SideNames,
  SIDES,
} from '@wristpoint/domain';
import {score as spanishScore} from './es/score';
import type {Translator} from './translator';

/** The names by which users refer to themselves. */
const FIRST_PERSON_NAMES = [
  DEFAULT_SIDE_NAMES.A,
  spanishScore.defaultSideNames.A,
];

/** Returns the display name of `side`: the stored defaults are translated, also within a pair. */
export function formatSideName(
  names: SideNames,
  side: Side,
  {translate}: Translator,
): string {
  return SIDES.reduce(
    (name, defaultSide) =>
      replacePlayerName(
        name,
        DEFAULT_SIDE_NAMES[defaultSide],
        translate(`score.defaultSideNames.${defaultSide}`),
      ),
    getSideName(names, side),
  );
}

export function formatSideNames(
  names: SideNames,
  translator: Translator,
): SideNames {
  return {
    sideAName: formatSideName(names, 'A', translator),
    sideBName: formatSideName(names, 'B', translator),
  };
}

/**
 * Returns the names that other people see, each within MAX_NAME_LENGTH code points.
 * A non-blank `userName` replaces "Me" or "Yo" on the user's side.
 */
export function formatSharedSideNames(
  match: SideNames & {userSide: Side | null},
  userName: string,
  translator: Translator,
): SideNames {
  const fullName = normalizeLine(userName);

  function formatSharedName(side: Side): string {
    const sideName = formatSideName(match, side, translator);
    const hasUserName = side === match.userSide && fullName !== '';
    return normalizeName(
      hasUserName ? insertUserName(sideName, fullName) : sideName,
      MAX_NAME_LENGTH,
    );
  }

  return {sideAName: formatSharedName('A'), sideBName: formatSharedName('B')};
}

/** Falls back to the first word of `fullName`, so that a partner's name is not truncated. */
function insertUserName(sideName: string, fullName: string): string {
  const withFullName = replaceFirstPersonName(sideName, fullName);
  if (countCodePoints(withFullName) <= MAX_NAME_LENGTH) {
    return withFullName;
  }
  const [firstName = fullName] = fullName.split(' ');
  return replaceFirstPersonName(sideName, firstName);
}

function replaceFirstPersonName(sideName: string, replacement: string): string {
  return FIRST_PERSON_NAMES.reduce(
    (name, firstPersonName) =>
      replacePlayerName(name, firstPersonName, replacement),
    sideName,
  );
}

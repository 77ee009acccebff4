import {
  BEST_OF_VALUES,
  DEUCE_MODES,
  FINAL_SETS,
  type MatchFormat,
  SET_TYPES,
} from '@wristpoint/domain';

import type {IconName} from '../common/Icon';
import type {WatchStrings} from './watchStrings';

/** The fields of a format that have a picker screen. */
export type FormatField = 'bestOf' | 'setType' | 'finalSet' | 'deuceMode';

interface FormatOption {
  /** The name of the title's string resource. */
  titleName: string;
  icon: IconName;
  values: readonly MatchFormat[FormatField][];
}

interface ValueText {
  label: string;
  /** One line that explains the rule. */
  detail?: string;
}

export const FORMAT_OPTIONS: Record<FormatField, FormatOption> = {
  bestOf: {
    titleName: 'best_of',
    icon: 'scoreboard-outline',
    values: BEST_OF_VALUES,
  },
  setType: {titleName: 'set_type', icon: 'ruler', values: SET_TYPES},
  finalSet: {
    titleName: 'final_set',
    icon: 'flag-checkered',
    values: FINAL_SETS,
  },
  deuceMode: {titleName: 'deuce_mode', icon: 'equal', values: DEUCE_MODES},
};

export function describeFormatValue(
  format: MatchFormat,
  field: FormatField,
  {getString}: WatchStrings,
): ValueText {
  const value = format[field];
  if (field === 'bestOf') {
    return {
      label: getString(value === 1 ? 'best_of_one' : 'best_of_count', value),
    };
  }
  const resourceName = `${FORMAT_OPTIONS[field].titleName}_${value}`;
  const hasDecidingPoint = field === 'deuceMode' && value !== 'advantage';
  return {
    label: getString(hasDecidingPoint ? `${value}_point` : resourceName),
    detail: getString(`${resourceName}_detail`),
  };
}

import {
  type EarlyEnding,
  getEarlyEndingWinner,
  type PointLog,
  type SideNames,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {formatSideName} from '../../i18n/sideNames';
import {useTranslator} from '../../i18n/TranslatorContext';
import {ActionSheet} from '../ActionSheet';
import type {SheetVisibility} from '../BottomSheet';
import type {IconName} from '../Icon';

const ENDING_OPTIONS: {ending: EarlyEnding; icon: IconName}[] = [
  {ending: {status: 'time_expired'}, icon: 'timer-off-outline'},
  {ending: {status: 'retired', retiredSide: 'A'}, icon: 'bandage'},
  {ending: {status: 'retired', retiredSide: 'B'}, icon: 'bandage'},
  {ending: {status: 'abandoned'}, icon: 'weather-pouring'},
];

interface EndMatchSheetProps extends SheetVisibility {
  match: SideNames & PointLog;
  onEnd: (ending: EarlyEnding) => void;
}

/** Lists the ways to end a match early, each with the winner that it gives. */
export function EndMatchSheet({
  match,
  onEnd,
  ...visibility
}: EndMatchSheetProps): ReactElement {
  const translator = useTranslator();
  const {translate} = translator;

  function formatLabel(ending: EarlyEnding): string {
    if (ending.status !== 'retired') {
      return translate(`score.earlyEndings.${ending.status}`);
    }
    const name = formatSideName(match, ending.retiredSide, translator);
    return translate('score.endMatch.retired', {name});
  }

  function formatResult(ending: EarlyEnding): string {
    const winner = getEarlyEndingWinner(match, ending);
    if (winner !== null) {
      const name = formatSideName(match, winner, translator);
      return translate('score.endMatch.winner', {name});
    }
    return ending.status === 'time_expired'
      ? translate('score.outcomes.draw')
      : translate('score.endMatch.noWinner');
  }

  return (
    <ActionSheet
      {...visibility}
      title={translate('score.endMatch.title')}
      actions={ENDING_OPTIONS.map(({ending, icon}) => ({
        icon,
        label: formatLabel(ending),
        description: formatResult(ending),
        onPress: () => onEnd(ending),
      }))}
    />
  );
}

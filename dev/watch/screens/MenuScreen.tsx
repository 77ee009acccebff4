import {
  canEndEarly,
  canToggleSuperTiebreak,
  canUndo,
  changeServer,
  formatDuration,
  getSideName,
  MS_PER_MINUTE,
  replayPointLog,
  undoLastAction,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {useNow} from '../../../src/components/hooks/useNow';
import {Icon} from '../../common/Icon';
import {ActionRow, SwitchRow} from '../components/ListRows';
import {ListScreen} from '../components/ListScreen';
import {formatGameScore} from '../scoreLines';
import type {MatchScreenProps} from '../useWatchViewModel';

export function MenuScreen({watch, match}: MatchScreenProps): ReactElement {
  const {getString, getNameLabel, updatePreferences} = watch;
  const {isSwapEndsReminderOn, isTouchLocked} = watch.preferences;
  const nowMs = useNow(MS_PER_MINUTE);
  const isUndoEnabled = canUndo(match, nowMs);
  const undoDetail = isUndoEnabled
    ? getString('undo_detail', formatGameScore(undoLastAction(match, nowMs)))
    : getString('undo_unavailable');
  const serverName = getSideName(match, replayPointLog(match).server);

  return (
    <ListScreen
      title={getString(
        'menu_title',
        formatDuration(nowMs - match.startedAtMs),
      )}>
      <ActionRow
        label={getString('undo')}
        detail={undoDetail}
        icon={<Icon name="undo" />}
        isDisabled={!isUndoEnabled}
        onClick={watch.undoAction}
      />
      <SwitchRow
        label={getString('swap_ends')}
        detail={getString('swap_ends_detail')}
        isChecked={isSwapEndsReminderOn}
        onClick={() =>
          updatePreferences({isSwapEndsReminderOn: !isSwapEndsReminderOn})
        }
      />
      {canEndEarly(match) && (
        <ActionRow
          label={getString('end_match')}
          icon={<Icon name="flag-checkered" />}
          onClick={() => watch.openRoute('endMatch')}
        />
      )}
      <ActionRow
        label={getString('change_server')}
        detail={getString('change_server_detail', getNameLabel(serverName))}
        icon={<Icon name="swap-vertical" />}
        onClick={() => watch.updateMatch(changeServer)}
      />
      {canToggleSuperTiebreak(match) && (
        <SwitchRow
          label={getString('final_set_super10')}
          detail={getString('super_tiebreak_detail')}
          isChecked={match.format.finalSet === 'super10'}
          onClick={watch.switchFinalSet}
        />
      )}
      <SwitchRow
        label={getString('touch_lock')}
        detail={getString('touch_lock_detail')}
        isChecked={isTouchLocked}
        onClick={() => updatePreferences({isTouchLocked: !isTouchLocked})}
      />
      <ActionRow
        label={getString('discard')}
        icon={<Icon name="delete-outline" />}
        variant="destructive"
        onClick={() => watch.openRoute('confirmDiscard')}
      />
    </ListScreen>
  );
}

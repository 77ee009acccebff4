import {
  discardMatch,
  type EarlyEnding,
  endMatchEarly,
  getEarlyEndingWinner,
  getSideName,
  SIDES,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {Icon} from '../../common/Icon';
import {ConfirmationScreen} from '../components/ConfirmationScreen';
import {ActionRow} from '../components/ListRows';
import {ListScreen} from '../components/ListScreen';
import type {
  MatchScreenProps,
  ScreenProps,
  WatchViewModel,
} from '../useWatchViewModel';

export function EndMatchScreen({watch, match}: MatchScreenProps): ReactElement {
  const {getString, getNameLabel} = watch;
  const leader = getEarlyEndingWinner(match, {status: 'time_expired'});
  const leaderDetail =
    leader === null
      ? getString('outcome_draw')
      : getString(
          'ending_time_expired_winner',
          getNameLabel(getSideName(match, leader)),
        );

  return (
    <ListScreen title={getString('end_match')}>
      <ActionRow
        label={getString('ending_time_expired')}
        detail={leaderDetail}
        icon={<Icon name="timer-sand" />}
        onClick={() => endMatch(watch, {status: 'time_expired'})}
      />
      <ActionRow
        label={getString('ending_retired')}
        detail={getString('ending_retired_detail')}
        icon={<Icon name="bandage" />}
        onClick={() => watch.openRoute('retiredSide')}
      />
      <ActionRow
        label={getString('ending_abandoned')}
        detail={getString('ending_abandoned_detail')}
        icon={<Icon name="cancel" />}
        onClick={() => endMatch(watch, {status: 'abandoned'})}
      />
    </ListScreen>
  );
}

export function RetiredSideScreen({
  watch,
  match,
}: MatchScreenProps): ReactElement {
  return (
    <ListScreen title={watch.getString('who_retired')}>
      {SIDES.map(side => (
        <ActionRow
          key={side}
          label={watch.getNameLabel(getSideName(match, side))}
          icon={<Icon name={side === 'A' ? 'account' : 'account-outline'} />}
          onClick={() =>
            endMatch(watch, {status: 'retired', retiredSide: side})
          }
        />
      ))}
    </ListScreen>
  );
}

export function ConfirmDiscardScreen({watch}: ScreenProps): ReactElement {
  return (
    <ConfirmationScreen
      watch={watch}
      title={watch.getString('discard_title')}
      message={watch.getString('discard_message')}
      confirmLabel={watch.getString('discard')}
      onConfirm={() => watch.updateMatch(discardMatch)}
    />
  );
}

function endMatch(watch: WatchViewModel, ending: EarlyEnding): void {
  watch.updateMatch((match, nowMs) => endMatchEarly(match, ending, nowMs));
}

import {canEndEarly, getMatchOutcome} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {Icon} from '../../common/Icon';
import {Wordmark} from '../../common/Wordmark';
import {ConfirmationScreen} from '../components/ConfirmationScreen';
import {ActionRow} from '../components/ListRows';
import {ListScreen} from '../components/ListScreen';
import {formatFinalScore, formatRunningScore} from '../scoreLines';
import type {MatchScreenProps, ScreenProps} from '../useWatchViewModel';

export function HomeScreen({watch}: ScreenProps): ReactElement {
  const {getString, runningMatch, lastResult} = watch;

  return (
    <ListScreen title={<Wordmark />}>
      {runningMatch && (
        <ActionRow
          label={getString('resume')}
          detail={formatRunningScore(runningMatch)}
          icon={<Icon name="play" />}
          variant="primary"
          onClick={() => watch.openRoute('scoreboard')}
        />
      )}
      <ActionRow
        label={getString('new_match')}
        icon={<Icon name="plus" />}
        variant={runningMatch ? undefined : 'primary'}
        onClick={() =>
          watch.openRoute(runningMatch ? 'confirmReplace' : 'setup')
        }
      />
      {lastResult && <LastResultRow watch={watch} match={lastResult} />}
    </ListScreen>
  );
}

export function ConfirmReplaceScreen({
  watch,
  match,
}: MatchScreenProps): ReactElement {
  const {getString} = watch;
  return (
    <ConfirmationScreen
      watch={watch}
      title={getString('replace_title')}
      message={getString(
        canEndEarly(match) ? 'replace_message' : 'replace_message_no_points',
      )}
      confirmLabel={getString('new_match')}
      onConfirm={() => watch.resetBackStack('setup')}
    />
  );
}

function LastResultRow({watch, match}: MatchScreenProps): ReactElement {
  const {getString, getNameLabel} = watch;
  const outcome = getMatchOutcome(match);

  return (
    <ActionRow
      label={formatFinalScore(match)}
      detail={getString('versus', getNameLabel(match.sideBName))}
      icon={
        <span
          className={`outcome ${outcome}`}
          role="img"
          aria-label={getString(`outcome_${outcome}`)}>
          {getString(`outcome_letter_${outcome}`)}
        </span>
      }
      onClick={() => watch.openRoute('result')}
    />
  );
}

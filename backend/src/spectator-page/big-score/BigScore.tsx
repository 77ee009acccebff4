/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {countCodePoints, SIDES} from '@wristpoint/domain';
import type {VNode} from 'preact';
import {Icon} from '../components/Icon';
import {Tag} from '../components/Tag';
import {useMessages} from '../i18n';
import {MainScore} from '../match/MainScore';
import type {MatchViewModel} from '../match/matchViewModel';
import {SetCells} from '../match/SetCells';
import {SideMarker} from '../match/SideMarker';
import {useFullscreenDialog} from './useFullscreenDialog';
import {useWakeLock} from './useWakeLock';

/** A longer name sets both names in a smaller size. */
const MAX_SHORT_NAME_LENGTH = 14;

interface BigScoreProps {
  match: MatchViewModel;
  onClose: () => void;
}

export function BigScore({match, onClose}: BigScoreProps): VNode {
  const messages = useMessages();
  const {dialogRef, contentRef, closeDialog} = useFullscreenDialog();
  useWakeLock();

  return (
    <dialog
      ref={dialogRef}
      class="big-score"
      aria-label={messages.bigScore}
      onClose={onClose}>
      <div ref={contentRef} class="big-score__content" data-phase={match.phase}>
        <header class="big-score__header">
          <StatusLine match={match} />
          <button
            class="big-score__close"
            type="button"
            aria-label={messages.closeBigScore}
            onClick={closeDialog}>
            <Icon name="close" />
          </button>
        </header>
        <ScoreTable match={match} />
        <p class="visually-hidden" role="status">
          {match.summary}
        </p>
      </div>
    </dialog>
  );
}

function StatusLine({match}: {match: MatchViewModel}): VNode {
  const messages = useMessages();

  return (
    <p class="big-score__status">
      <Tag {...match.statusTag} />
      <span>{match.caption}</span>
      {match.keyPoint !== null && <Tag tone="gold" label={match.keyPoint} />}
      {match.connection === 'connected' ? (
        <span class="update-status">{match.result ?? match.updateStatus}</span>
      ) : (
        <strong class="update-status update-status--warning" role="alert">
          {messages[match.connection].title}
        </strong>
      )}
    </p>
  );
}

function ScoreTable({match}: {match: MatchViewModel}): VNode {
  const {names, scoreboard, mainScore} = match;
  const hasLongName = SIDES.some(
    side => countCodePoints(names[side]) > MAX_SHORT_NAME_LENGTH,
  );

  return (
    <table
      class="big-score__table"
      data-set-count={scoreboard.setColumns.length}
      data-long-names={hasLongName}>
      <tbody>
        {SIDES.map(side => (
          <tr key={side} data-side={side}>
            <th class="big-score__name" scope="row">
              <SideMarker scoreboard={scoreboard} side={side} />
              {names[side]}
            </th>
            <SetCells columns={scoreboard.setColumns} side={side} />
            <td class="big-score__points">
              <MainScore value={mainScore[side]} />
            </td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

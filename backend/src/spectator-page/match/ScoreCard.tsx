/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {SIDES} from '@wristpoint/domain';
import type {VNode} from 'preact';
import {Icon} from '../components/Icon';
import {Tag} from '../components/Tag';
import {useMessages} from '../i18n';
import {MainScore} from './MainScore';
import type {MatchViewModel} from './matchViewModel';
import {SetCells} from './SetCells';
import {SideMarker} from './SideMarker';

interface ScoreCardProps {
  match: MatchViewModel;
}

export function ScoreCard({match}: ScoreCardProps): VNode {
  return (
    <section class="card score-card" data-phase={match.phase}>
      <p class="score-card__status">
        <Tag {...match.statusTag} />
        <span>{match.caption}</span>
      </p>
      {match.keyPoint !== null && (
        <p class="score-card__key-point">
          <Tag tone="gold" label={match.keyPoint} />
        </p>
      )}
      <SidePanels match={match} />
      {match.result !== null && (
        <p class="score-card__result">{match.result}</p>
      )}
      <SetTable match={match} />
      <footer class="score-card__footer">
        {match.duration !== null && (
          <span class="score-card__duration">
            <Icon name="timer" />
            {match.duration}
          </span>
        )}
        <span class="update-status">{match.updateStatus}</span>
      </footer>
      <p class="visually-hidden" role="status">
        {match.summary}
      </p>
    </section>
  );
}

function SidePanels({match}: ScoreCardProps): VNode {
  return (
    <div class="score-card__panels">
      {SIDES.map(side => (
        <div key={side} class="side-panel" data-side={side}>
          <p class="side-panel__name">
            <SideMarker scoreboard={match.scoreboard} side={side} />
            <bdi>{match.names[side]}</bdi>
          </p>
          <MainScore value={match.mainScore[side]} />
        </div>
      ))}
    </div>
  );
}

function SetTable({match}: ScoreCardProps): VNode {
  const messages = useMessages();

  return (
    <table class="set-table" aria-label={messages.setScores}>
      <tbody>
        {SIDES.map(side => (
          <tr key={side}>
            <th scope="row">{match.names[side]}</th>
            <SetCells columns={match.scoreboard.setColumns} side={side} />
          </tr>
        ))}
      </tbody>
    </table>
  );
}

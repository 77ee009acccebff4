/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {getPublishedPointLog, type SpectatorView} from '@wristpoint/domain';
import type {VNode} from 'preact';
import {useMemo, useState} from 'preact/hooks';
import {BigScore} from '../big-score/BigScore';
import {Icon} from '../components/Icon';
import {Notice} from '../components/Notice';
import {PageLayout} from '../components/PageLayout';
import {useMessages} from '../i18n';
import {useLiveMatch} from '../live/useLiveMatch';
import {useNowMs} from '../live/useNowMs';
import {CODE_ENTRY_PATH} from '../paths';
import {createMatchViewModel} from './matchViewModel';
import {ScoreCard} from './ScoreCard';
import {StatisticsCard} from './StatisticsCard';

export function MatchPage({initialView}: {initialView: SpectatorView}): VNode {
  const messages = useMessages();
  const liveMatch = useLiveMatch(initialView);
  const nowMs = useNowMs();
  const [isBigScoreOpen, setIsBigScoreOpen] = useState(false);

  const match = createMatchViewModel(liveMatch, nowMs, messages);
  const {code, state} = liveMatch.view;
  const pointLog = useMemo(() => state && getPublishedPointLog(state), [state]);

  return (
    <PageLayout code={code}>
      <h1 class="visually-hidden">
        {messages.formatVersus(match.names.A, match.names.B)}
      </h1>
      <div class="match">
        <div class="match__score">
          <ScoreCard match={match} />
          {match.connection === 'reconnecting' && (
            <Notice tone="warning" icon="refresh" {...messages.reconnecting} />
          )}
          {match.connection === 'stopped' && (
            <Notice tone="neutral" icon="stop" {...messages.stopped} />
          )}
          <noscript class="match__hint">{messages.reloadHint}</noscript>
        </div>
        {pointLog !== null && pointLog.pointWinners !== '' && (
          <StatisticsCard match={match} pointLog={pointLog} />
        )}
      </div>
      {match.connection === 'stopped' ? (
        <a class="button button--primary" href={CODE_ENTRY_PATH}>
          {messages.followAnotherMatch}
        </a>
      ) : (
        <button
          class="button requires-script"
          type="button"
          onClick={() => setIsBigScoreOpen(true)}>
          <Icon name="fullscreen" />
          {messages.bigScore}
        </button>
      )}
      {isBigScoreOpen && (
        <BigScore match={match} onClose={() => setIsBigScoreOpen(false)} />
      )}
    </PageLayout>
  );
}

import {
  getMatchOutcome,
  type LiveMatch,
  type Scoreboard,
  type SideNames,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {Banner} from '../../components/Banner';
import {joinDetails} from '../../i18n/joinDetails';
import {formatEarlyEnding} from '../../i18n/matchEnding';
import {formatSideName} from '../../i18n/sideNames';
import type {Translator} from '../../i18n/translator';
import {useTranslator} from '../../i18n/TranslatorContext';

interface MatchBannersProps {
  match: LiveMatch;
  scoreboard: Scoreboard;
}

export function MatchBanners({
  match: {view, connection},
  scoreboard,
}: MatchBannersProps): ReactElement {
  const translator = useTranslator();
  const {translate} = translator;

  return (
    <>
      {scoreboard.status !== 'in_progress' && (
        <Banner
          tone="info"
          icon="flag-checkered"
          title={translate('follow.matchEnded')}
          message={formatResult(view, scoreboard, translator)}
        />
      )}
      {connection === 'reconnecting' && (
        <Banner
          tone="warning"
          icon="refresh"
          title={translate('follow.reconnecting.title')}
          message={translate('follow.reconnecting.message')}
        />
      )}
      {connection === 'stopped' && (
        <Banner
          tone="info"
          icon="broadcast-off"
          title={translate('follow.stopped.title')}
          message={translate('follow.stopped.message')}
        />
      )}
    </>
  );
}

/** Returns "Alex won", "Draw · Out of time" or "Unfinished · Abandoned". */
function formatResult(
  names: SideNames,
  {status, winner}: Scoreboard,
  translator: Translator,
): string {
  const {translate} = translator;
  const outcome = getMatchOutcome({status, winner, userSide: null});
  const outcomeText =
    winner === null
      ? translate(`score.outcomes.${outcome}`)
      : translate('follow.winner', {
          name: formatSideName(names, winner, translator),
        });
  return joinDetails([outcomeText, formatEarlyEnding(status, translator)]);
}

import type {MatchRecord} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {MatchCard} from '../../components/MatchCard';
import {Section} from '../../components/Section';
import {useAppSelector} from '../../features/store/hooks';
import {selectConnectionState} from '../../features/watch-sync/watchSyncSlice';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';
import {useOtherMatchActions} from './useOtherMatchActions';

interface NoMatchProps {
  latestResult: MatchRecord | null;
}

export function NoMatch({latestResult}: NoMatchProps): ReactElement {
  const {translate} = useTranslator();
  const navigation = useAppNavigation();
  const {newMatchAction, followMatchAction} = useOtherMatchActions();
  const connectionState = useAppSelector(selectConnectionState);
  const hasNoWatch =
    connectionState === 'not_paired' || connectionState === 'api_unavailable';
  const textKey = hasNoWatch ? 'live.noWatch' : 'live.noMatch';

  return (
    <>
      <Card variant="hero">
        <EmptyState
          isCompact
          illustration="court"
          title={translate(`${textKey}.title`)}
          message={translate(`${textKey}.message`)}
        />
      </Card>
      <Button {...newMatchAction} />
      <Button variant="secondary" {...followMatchAction} />
      {latestResult && (
        <Section title={translate('live.lastResult')}>
          <MatchCard
            match={latestResult}
            onPress={matchId => navigation.navigate('MatchDetail', {matchId})}
          />
        </Section>
      )}
    </>
  );
}

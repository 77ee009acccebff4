import type {ReactElement} from 'react';

import {EmptyState} from '../../../components/EmptyState';
import {ErrorState} from '../../../components/ErrorState';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {useAppNavigation} from '../../../navigation/routes';
import type {StoredMatchState} from '../useStoredMatch';

const SKELETON_HEIGHTS = [172, 164, 160];

const ILLUSTRATIONS = {
  hidden: 'history',
  running: 'court',
  deleted: 'search',
  unknown: 'search',
} as const;

type PlaceholderState = Exclude<StoredMatchState, {kind: 'visible'}>;

interface MatchPlaceholderProps {
  title: string;
  state: PlaceholderState;
}

/** The screen of a match that is loading, failed to load or cannot be shown. */
export function MatchPlaceholder({
  title,
  state,
}: MatchPlaceholderProps): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Screen title={title} onBack={navigation.goBack}>
      <PlaceholderContent state={state} />
    </Screen>
  );
}

function PlaceholderContent({state}: {state: PlaceholderState}): ReactElement {
  const {translate} = useTranslator();
  const navigation = useAppNavigation();

  if (state.kind === 'loading') {
    return <Skeleton heights={SKELETON_HEIGHTS} />;
  }
  if (state.kind === 'failed') {
    return (
      <ErrorState
        message={translate('matchDetail.loadFailed')}
        onRetry={state.retryLoading}
      />
    );
  }

  function openNextScreen(): void {
    if (state.kind === 'hidden') {
      navigation.navigate('Premium');
    } else {
      navigation.popTo('Tabs', {
        screen: state.kind === 'running' ? 'Live' : 'History',
      });
    }
  }

  return (
    <EmptyState
      illustration={ILLUSTRATIONS[state.kind]}
      title={translate(`matchDetail.unavailable.${state.kind}.title`)}
      message={translate(`matchDetail.unavailable.${state.kind}.message`)}
      action={{
        label: translate(`matchDetail.unavailable.${state.kind}.action`),
        onPress: openNextScreen,
      }}
    />
  );
}

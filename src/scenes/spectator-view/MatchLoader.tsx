import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {useTranslator} from '../../i18n/TranslatorContext';
import {ApiErrorState} from '../common/ApiErrorState';
import {SpectatorMatch} from './SpectatorMatch';
import {useFollowedMatch} from './useFollowedMatch';

const SKELETON_HEIGHTS_DP = [314, 140];

interface MatchLoaderProps {
  code: string;
  onRetry: () => void;
  onEnterCode: () => void;
  onBack: () => void;
}

export function MatchLoader({
  code,
  onRetry,
  onEnterCode,
  onBack,
}: MatchLoaderProps): ReactElement {
  const {translate} = useTranslator();
  const state = useFollowedMatch(code);

  if (state.kind === 'loaded') {
    return (
      <SpectatorMatch
        match={state.match}
        onEnterCode={onEnterCode}
        onBack={onBack}
      />
    );
  }
  return (
    <Screen title={translate('follow.title')} onBack={onBack}>
      {state.kind === 'loading' && <Skeleton heights={SKELETON_HEIGHTS_DP} />}
      {state.kind === 'failed' && (
        <ApiErrorState failure={state.failure} onRetry={onRetry} />
      )}
      {state.kind === 'notFound' && (
        <EmptyState
          illustration="search"
          title={translate('follow.notFound.title')}
          message={translate('follow.notFound.hint')}
          action={{
            label: translate('follow.notFound.action'),
            onPress: onEnterCode,
          }}
        />
      )}
    </Screen>
  );
}

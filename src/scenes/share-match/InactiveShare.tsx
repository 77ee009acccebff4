import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {Skeleton} from '../../components/Skeleton';
import {useTranslator} from '../../i18n/TranslatorContext';
import {ApiErrorState} from '../common/ApiErrorState';
import type {InactiveShareViewModel} from './useShareMatchViewModel';

const SKELETON_HEIGHTS_DP = [450, 104];

interface InactiveShareProps {
  viewModel: InactiveShareViewModel;
  onDone: () => void;
}

export function InactiveShare({
  viewModel,
  onDone,
}: InactiveShareProps): ReactElement {
  const {translate} = useTranslator();

  switch (viewModel.kind) {
    case 'starting':
      return <Skeleton heights={SKELETON_HEIGHTS_DP} />;
    case 'failed':
      return (
        <ApiErrorState
          title={translate('sharing.startFailed')}
          failure={viewModel.failure}
          onRetry={viewModel.requestStart}
        />
      );
    case 'stopped':
      return (
        <EmptyState
          illustration="court"
          title={translate('sharing.stopped.title')}
          message={translate(
            viewModel.isStopPending
              ? 'sharing.stopped.pendingMessage'
              : 'sharing.stopped.message',
          )}
          action={{
            label: translate('sharing.stopped.action'),
            icon: 'broadcast',
            onPress: viewModel.requestStart,
          }}
        />
      );
    case 'noMatch':
      return (
        <EmptyState
          illustration="court"
          title={translate('sharing.noMatch.title')}
          message={translate('sharing.noMatch.message')}
          action={{label: translate('common.done'), onPress: onDone}}
        />
      );
  }
}

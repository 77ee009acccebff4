import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {useTranslator} from '../../i18n/TranslatorContext';
import {ApiErrorState} from '../common/ApiErrorState';
import {InvitationSkeleton} from './InvitationSkeleton';
import type {InactiveShareViewModel} from './useShareMatchViewModel';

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
      return <InvitationSkeleton />;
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

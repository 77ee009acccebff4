import type {ReactElement} from 'react';
import {useTranslator} from '../../i18n/TranslatorContext';
import {EmptyState} from '../EmptyState';

interface ErrorStateProps {
  /** Defaults to a generic error title. */
  title?: string;
  message: string;
  illustration?: 'error' | 'offline';
  onRetry: () => void;
}

export function ErrorState({
  title,
  message,
  illustration = 'error',
  onRetry,
}: ErrorStateProps): ReactElement {
  const {translate} = useTranslator();

  return (
    <EmptyState
      illustration={illustration}
      title={title ?? translate('common.errorTitle')}
      message={message}
      action={{
        label: translate('common.retry'),
        icon: 'refresh',
        onPress: onRetry,
      }}
    />
  );
}

import type {ReactElement} from 'react';

import {ErrorState} from '../../components/ErrorState';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {ApiFailure} from '../../services/api/apiResult';
import {describeApiFailure} from './describeApiFailure';

interface ApiErrorStateProps {
  failure: ApiFailure;
  /** Defaults to the cause of `failure`. */
  title?: string;
  onRetry: () => void;
}

export function ApiErrorState({
  failure,
  title,
  onRetry,
}: ApiErrorStateProps): ReactElement {
  const {translate} = useTranslator();
  const failureText = describeApiFailure(failure, translate);

  return (
    <ErrorState
      illustration={failure.kind === 'unreachable' ? 'offline' : 'error'}
      title={title ?? failureText.title}
      message={failureText.hint}
      onRetry={onRetry}
    />
  );
}

import type {MatchStatus} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../i18n/TranslatorContext';
import {Tag} from '../Tag';

interface ScoreStatusTagProps {
  status: MatchStatus;
  /** The score of a running match may be out of date. */
  isStale?: boolean;
}

export function ScoreStatusTag({
  status,
  isStale,
}: ScoreStatusTagProps): ReactElement {
  const {translate} = useTranslator();

  if (status !== 'in_progress') {
    return <Tag tone="neutral" label={translate('score.statuses.final')} />;
  }
  if (isStale) {
    return <Tag tone="neutral" label={translate('score.statuses.lastScore')} />;
  }
  return <Tag tone="accent" label={translate('score.statuses.live')} />;
}

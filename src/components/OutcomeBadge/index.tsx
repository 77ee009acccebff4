import type {MatchOutcome} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {useTranslator} from '../../i18n/TranslatorContext';
import {Tag} from '../Tag';

export function OutcomeBadge({outcome}: {outcome: MatchOutcome}): ReactElement {
  const {translate} = useTranslator();

  return (
    <Tag
      tone={outcome === 'win' ? 'win' : 'neutral'}
      label={translate(`score.outcomes.${outcome}`)}
    />
  );
}

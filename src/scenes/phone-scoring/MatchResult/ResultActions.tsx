import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {ShareResultButton} from '../../common/ShareResultButton';
import type {MatchResultViewModel} from './useMatchResultViewModel';

export function ResultActions({
  viewModel,
}: {
  viewModel: MatchResultViewModel;
}): ReactElement {
  const {translate} = useTranslator();
  const seconds = viewModel.undoSecondsRemaining;

  return (
    <>
      <ButtonRow>
        {seconds > 0 ? (
          <Button
            variant="secondary"
            icon="undo"
            label={translate('phoneScoring.result.undoCountdown', {seconds})}
            onPress={viewModel.reopenMatch}
          />
        ) : (
          <Button
            variant="secondary"
            icon="plus"
            label={translate('newMatch.title')}
            onPress={viewModel.openNewMatch}
          />
        )}
        <Button
          variant="secondary"
          icon="chart-line"
          label={translate('phoneScoring.result.details')}
          isDisabled={!viewModel.isSaved}
          onPress={viewModel.openDetails}
        />
      </ButtonRow>
      <ShareResultButton match={viewModel.record} />
    </>
  );
}

import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button, type ButtonAction} from '../../../components/Button';
import {useIsNarrowScreen} from '../../../components/hooks/useIsNarrowScreen';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {ShareResultButton} from '../../common/ShareResultButton';
import {useIsLandscape} from '../../common/useIsLandscape';
import {styles} from './styles';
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
      <View style={styles.buttonRow}>
        {seconds > 0 ? (
          <RowButton
            icon="undo"
            label={translate('phoneScoring.result.undoCountdown', {seconds})}
            onPress={viewModel.reopenMatch}
          />
        ) : (
          <RowButton
            icon="plus"
            label={translate('newMatch.title')}
            onPress={viewModel.openNewMatch}
          />
        )}
        <RowButton
          icon="chart-line"
          label={translate('phoneScoring.result.details')}
          isDisabled={!viewModel.isSaved}
          onPress={viewModel.openDetails}
        />
      </View>
      <ShareResultButton
        match={viewModel.record}
        guardPress={viewModel.guardSharePress}
      />
    </>
  );
}

function RowButton({
  icon,
  ...buttonProps
}: ButtonAction & {isDisabled?: boolean}): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const isLandscape = useIsLandscape();

  return (
    <Button
      {...buttonProps}
      variant="secondary"
      icon={isNarrowScreen || isLandscape ? undefined : icon}
      style={styles.button}
    />
  );
}

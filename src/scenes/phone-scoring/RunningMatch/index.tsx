import type {MatchState, Side} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button, type ButtonAction} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {useIsNarrowScreen} from '../../../components/hooks/useIsNarrowScreen';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {MatchMenu} from '../MatchMenu';
import {SaveFailureBanner} from '../SaveFailureBanner';
import {ScorePanel} from '../ScorePanel';
import {useIsLandscape} from '../../common/useIsLandscape';
import {StatusLine} from './StatusLine';
import {styles} from './styles';
import {useRunningMatchViewModel} from './useRunningMatchViewModel';

export function RunningMatch({match}: {match: MatchState}): ReactElement {
  const {translate} = useTranslator();
  const isLandscape = useIsLandscape();
  const isNarrowScreen = useIsNarrowScreen();
  const viewModel = useRunningMatchViewModel(match);
  const {scoreboard, isShared} = viewModel;

  const shareAction: Required<ButtonAction> = {
    icon: isShared ? 'qrcode' : 'broadcast',
    label: translate(
      isShared ? 'phoneScoring.showShareCode' : 'phoneScoring.shareLive',
    ),
    onPress: viewModel.shareMatch,
  };
  const undoButton = (
    <Button
      variant="secondary"
      icon={isNarrowScreen ? undefined : 'undo'}
      label={translate('common.undo')}
      isDisabled={!viewModel.isUndoAvailable}
      onPress={viewModel.undoPoint}
    />
  );
  const statusLine = <StatusLine match={match} scoreboard={scoreboard} />;

  function renderPanel(side: Side): ReactElement {
    return (
      <ScorePanel
        side={side}
        names={match}
        scoreboard={scoreboard}
        onPress={() => viewModel.scorePoint(side)}
      />
    );
  }

  // In landscape the buttons move to the header, which leaves the height to the digits.
  return (
    <Screen
      isFullWidth
      isScrollable={false}
      title={viewModel.title}
      onBack={viewModel.goBack}
      contentStyle={isLandscape && styles.landscapeContent}
      actions={
        <>
          {!isNarrowScreen && (
            <Text
              preset="label"
              color="textSecondary"
              style={isLandscape && styles.landscapeDuration}>
              {viewModel.durationText}
            </Text>
          )}
          {isLandscape && undoButton}
          {isLandscape && <IconButton {...shareAction} />}
          <IconButton
            icon="dots-vertical"
            label={translate('phoneScoring.menu.open')}
            onPress={viewModel.openMenu}
          />
        </>
      }>
      <SaveFailureBanner />
      <View style={styles.fill}>
        <View style={[styles.fill, isLandscape && styles.landscapePanels]}>
          {renderPanel('A')}
          {!isLandscape && statusLine}
          {renderPanel('B')}
        </View>
        {isLandscape && statusLine}
      </View>
      {!isLandscape && (
        <ButtonRow>
          {undoButton}
          <Button
            variant="secondary"
            {...shareAction}
            icon={isNarrowScreen ? undefined : shareAction.icon}
          />
        </ButtonRow>
      )}
      {viewModel.isMenuOpen && (
        <MatchMenu
          match={match}
          durationText={viewModel.durationText}
          onClose={viewModel.closeMenu}
        />
      )}
    </Screen>
  );
}

import type {MatchState, Side} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button, type ButtonAction} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {formatMatchStage} from '../../../i18n/matchStage';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {MatchMenu} from '../MatchMenu';
import {SaveFailureBanner} from '../SaveFailureBanner';
import {ScorePanel} from '../ScorePanel';
import {useIsLandscape} from '../useIsLandscape';
import {StatusLine} from './StatusLine';
import {styles} from './styles';
import {useRunningMatchViewModel} from './useRunningMatchViewModel';

export function RunningMatch({match}: {match: MatchState}): ReactElement {
  const translator = useTranslator();
  const {translate} = translator;
  const isLandscape = useIsLandscape();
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
      icon="undo"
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
      title={formatMatchStage(match.sport, scoreboard, translator)}
      onBack={viewModel.goBack}
      contentStyle={styles.content}
      actions={
        <>
          <Text
            preset="label"
            color="textSecondary"
            style={isLandscape && styles.landscapeDuration}>
            {viewModel.durationText}
          </Text>
          {isLandscape && undoButton}
          {isLandscape && <IconButton {...shareAction} />}
          <IconButton
            icon="dots-vertical"
            label={translate('phoneScoring.menu.open')}
            onPress={viewModel.openMenu}
          />
        </>
      }
      footer={
        !isLandscape && (
          <ButtonRow>
            {undoButton}
            <Button variant="secondary" {...shareAction} />
          </ButtonRow>
        )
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

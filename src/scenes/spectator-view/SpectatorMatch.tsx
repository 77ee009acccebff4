import type {LiveMatch} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BigScoreboard} from '../../components/BigScoreboard';
import {Button} from '../../components/Button';
import {useIsNarrowScreen} from '../../components/hooks/useIsNarrowScreen';
import {LiveStatisticsCard} from '../../components/LiveStatisticsCard';
import {Wordmark} from '../../components/Logo';
import {ScoreboardCard} from '../../components/ScoreboardCard';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useTranslator} from '../../i18n/TranslatorContext';
import {MatchBanners} from './MatchBanners';
import {useIsLandscape} from '../common/useIsLandscape';
import {styles} from './styles';
import {useSpectatorViewModel} from './useSpectatorViewModel';

interface SpectatorMatchProps {
  match: LiveMatch;
  onEnterCode: () => void;
  onBack: () => void;
}

export function SpectatorMatch({
  match,
  onEnterCode,
  onBack,
}: SpectatorMatchProps): ReactElement {
  const {translate} = useTranslator();
  const isNarrowScreen = useIsNarrowScreen();
  const isLandscape = useIsLandscape();
  const viewModel = useSpectatorViewModel(match);
  const {scoreboard, pointLog, setIsBigScoreOpen} = viewModel;
  const {view, connection} = match;
  const scoreProps = {
    names: view,
    sport: view.sport,
    scoreboard,
    isStale: viewModel.isDisconnected,
  };

  if (viewModel.isBigScoreOpen) {
    return (
      <BigScoreboard
        {...scoreProps}
        statusText={viewModel.bigScoreStatusText}
        onClose={() => setIsBigScoreOpen(false)}
      />
    );
  }
  const button =
    connection === 'stopped' ? (
      <Button
        label={translate('follow.stopped.action')}
        onPress={onEnterCode}
      />
    ) : (
      <Button
        variant="secondary"
        icon="fullscreen"
        label={translate('bigScore.title')}
        onPress={() => setIsBigScoreOpen(true)}
      />
    );

  // In landscape a footer would cover the points.
  return (
    <Screen
      title={<Wordmark size={isNarrowScreen ? 'small' : 'regular'} />}
      onBack={onBack}
      actions={
        <View style={styles.codePill}>
          <Text
            preset="labelStrong"
            maxFontSizeMultiplier={1.1}
            style={styles.code}>
            {view.code}
          </Text>
        </View>
      }
      footer={!isLandscape && button}>
      <MatchBanners match={match} scoreboard={scoreboard} />
      <ScoreboardCard
        {...scoreProps}
        durationText={viewModel.durationText}
        statusText={viewModel.statusText}
      />
      {isLandscape && button}
      {pointLog && (
        <LiveStatisticsCard
          pointLog={pointLog}
          isFinished={scoreboard.status !== 'in_progress'}
        />
      )}
    </Screen>
  );
}

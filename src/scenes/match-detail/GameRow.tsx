import {
  isMatchTiebreak,
  type PlayedGame,
  type SetScore,
  type SideNames,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {formatSideName} from '../../i18n/sideNames';
import {useTranslator} from '../../i18n/TranslatorContext';
import {styles} from './styles';

interface GameRowProps {
  names: SideNames;
  game: PlayedGame;
}

export function GameRow({names, game}: GameRowProps): ReactElement {
  const translator = useTranslator();
  const scoreText = formatScore(game.setScore);
  const winnerName = formatSideName(names, game.winner, translator);
  const kindName = translator.translate(`matchDetail.games.kinds.${game.kind}`);

  return (
    <View
      accessible
      role="group"
      aria-label={`${scoreText}, ${winnerName}, ${kindName}`}
      style={styles.row}>
      <View style={[styles.winnerBar, styles[`side${game.winner}`]]} />
      <Text preset="bodyStrong" align="center" style={styles.gameScore}>
        {scoreText}
      </Text>
      <View style={styles.gameDetails}>
        <View style={styles.gameHeader}>
          <Text preset="label" style={styles.wrappingText}>
            {winnerName}
          </Text>
          {game.kind !== 'hold' && (
            <Tag
              tone={game.kind === 'break' ? 'gold' : 'neutral'}
              label={kindName}
            />
          )}
        </View>
        <View style={styles.pointMarkers}>
          {game.pointWinners.map((side, pointIndex) => (
            <View
              key={pointIndex}
              style={[styles.pointMarker, styles[`side${side}`]]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

function formatScore(set: SetScore): string {
  return isMatchTiebreak(set)
    ? `${set.tiebreakA}–${set.tiebreakB}`
    : `${set.gamesA}–${set.gamesB}`;
}

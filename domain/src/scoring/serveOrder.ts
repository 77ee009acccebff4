import {isDecidingPoint} from './deuce';
import {countGamePoints, type GameScore, type Score} from './score';
import {countSetGames, getLastSet} from './setScore';
import {getOtherSide, type Side} from './side';

export type ServiceCourt = 'right' | 'left' | 'receiverChoice';

/** A tiebreak is served A B B A A B B: the serve changes after each odd point. */
function countServeChangesInGame(game: GameScore): number {
  return game.inTiebreak ? Math.ceil(countGamePoints(game) / 2) : 0;
}

/** Returns the server of the first point of the game or tiebreak in play. */
export function getFirstServerOfGame(score: Score): Side {
  return countServeChangesInGame(score) % 2 === 0
    ? score.server
    : getOtherSide(score.server);
}

/** Returns which player of the serving pair serves. Each set runs A1 B1 A2 B2. */
export function getDoublesServerNumber(score: Score): 1 | 2 {
  const serviceTurnIndex =
    countSetGames(getLastSet(score.sets)) + countServeChangesInGame(score);
  return serviceTurnIndex % 4 < 2 ? 1 : 2;
}

export function getServiceCourt(score: Score): ServiceCourt {
  if (isDecidingPoint(score)) {
    return 'receiverChoice';
  }
  return countGamePoints(score) % 2 === 0 ? 'right' : 'left';
}

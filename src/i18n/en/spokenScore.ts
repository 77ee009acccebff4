export const spokenScore = {
  and: 'and',
  opponent: 'opponent',
  points: {love: 'love', fifteen: 'fifteen', thirty: 'thirty', forty: 'forty'},
  pointsAll: '%{points} all',
  loveAll: 'Love all',
  deuce: 'Deuce',
  advantage: 'Advantage, %{name}',
  correction: 'Correction',
  game: 'Game, %{name}',
  set: 'Game and set, %{name}',
  match: 'Game, set and match, %{name}',
  setResult: '%{winnerCount} %{loserCount}',
  retired: 'Retirement. Match, %{name}',
  timeExpired: 'Time. Match, %{name}',
  draw: 'Time. The match is a draw',
  tiebreakPoints: {
    none: 'zero',
    level: '%{count} all',
    lead: '%{count} %{trailingCount}, %{name}',
  },
  games: {
    none: 'love',
    level: {one: 'One game all', other: '%{count} games all'},
    lead: {
      one: 'One game to %{trailingCount}, %{name}',
      other: '%{count} games to %{trailingCount}, %{name}',
    },
  },
  sets: {
    none: 'love',
    level: {one: 'One set all', other: '%{count} sets all'},
    lead: {
      one: 'One set to %{trailingCount}, %{name}',
      other: '%{count} sets to %{trailingCount}, %{name}',
    },
  },
  unavailable:
    'Couldn’t call the score. Check text-to-speech in your phone’s settings.',
};

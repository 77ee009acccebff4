export const en = {
  appName: 'Wristpoint',
  retry: 'Try again',
  matchCode: 'Match code',
  followMatch: 'Follow match',
  followAnotherMatch: 'Follow another match',
  bigScore: 'Big score',
  closeBigScore: 'Close big score',
  reloadHint: 'Reload the page to see the latest score.',

  codeEntry: {
    title: 'Enter the match code',
    description: 'Ask the player for their 6-character code.',
  },
  incompleteCode: {
    title: 'Code too short',
    description: 'Enter all 6 characters.',
  },
  notFound: {
    title: 'Code not found',
    description: 'Check the code. It stops working after 12 hours.',
  },
  rateLimited: {
    title: 'Too many attempts',
    description: 'Wait a minute, check the code and try again.',
  },
  unavailable: {
    title: 'We can’t load the score',
    description: 'The problem is on our side. Try again in a moment.',
  },
  reconnecting: {
    title: 'Reconnecting…',
    description: 'The score will catch up by itself.',
  },
  stopped: {
    title: 'Sharing stopped',
    description: 'The player stopped sharing, or the code expired.',
  },

  live: 'Live',
  lastScore: 'Last score',
  matchEnded: 'Match ended',
  waitingForFirstPoint: 'Waiting for the first point',
  waitingForUpdates: 'Waiting for updates',
  updatedJustNow: 'Updated just now',
  formatUpdatedAgo: (duration: string): string => `Updated ${duration} ago`,

  sports: {tennis: 'Tennis', padel: 'Padel'},
  defaultSideNames: {A: 'Me', B: 'Opp'},
  formatVersus: (nameA: string, nameB: string): string =>
    `${nameA} vs ${nameB}`,
  formatSetNumber: (setNumber: number): string => `Set ${setNumber}`,
  tiebreak: 'Tiebreak',
  matchTiebreak: 'Super tiebreak',
  setScores: 'Set scores',
  serving: 'Serving',
  formatServingPlayer: (playerNumber: number): string =>
    `Player ${playerNumber} serving`,
  keyPoints: {
    matchPoint: 'Match point',
    setPoint: 'Set point',
    breakPoint: 'Break point',
    goldenPoint: 'Golden point',
    silverPoint: 'Silver point',
    starPoint: 'Star point',
  },

  winner: 'Winner',
  draw: 'Draw',
  unfinished: 'Unfinished',
  outOfTime: 'Out of time',
  formatWin: (name: string): string => `${name} won`,
  formatWinByRetirement: (name: string): string => `${name} won by retirement`,

  statistics: {
    title: 'Match stats',
    thisGame: 'This game',
    thisTiebreak: 'This tiebreak',
    pointsWon: 'Points won',
    breakPointsWon: 'Break points won',
    servePointsWon: 'Points won on serve',
    longestRun: 'Most points in a row',
    formatPointWinner: (name: string): string => `Point to ${name}`,
  },
};

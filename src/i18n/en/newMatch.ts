export const newMatch = {
  title: 'New match',
  sport: 'Sport',
  yourSide: 'Your side',
  opponent: 'Opponent',
  opponents: 'Opponents',
  neutralSides: {A: 'Side 1', B: 'Side 2'},
  neutralNames: {A: 'Player 1', B: 'Player 2'},
  recent: 'Recent',
  recentOpponentLabel: 'Play against %{name}',
  firstServe: 'First serve',
  doubles: 'Doubles',
  doublesDescription: 'Tracks which partner serves.',
  notPlaying: 'I’m not playing',
  notPlayingDescription: 'The match stays out of your stats.',
  start: 'Start match',
  running: {
    title: 'Match in progress',
    sides: '%{sideAName} vs %{sideBName}',
    resume: 'Resume',
  },
  replace: {
    title: 'Start a new match?',
    abandonMessage: 'The match in progress will be saved as abandoned.',
    discardMessage:
      'The match in progress has no points and will be discarded.',
    confirm: 'Start new match',
  },
  leave: {
    title: 'Leave without starting?',
    message: 'The names you entered won’t be kept.',
    confirm: 'Leave',
  },
};

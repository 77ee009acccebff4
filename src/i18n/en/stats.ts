export const stats = {
  loadFailed: 'Couldn’t load your stats. Your matches are still on this phone.',
  period: {
    title: 'Period',
    selected: 'Period: %{period}',
    months: '%{monthCount} months',
    allTime: 'All time',
  },
  winRate: 'Win rate',
  byMonth: {title: 'By month', won: 'Wins', lost: 'Losses'},
  averageDuration: 'Average match',
  tiebreaksWon: 'Tiebreaks won',
  bestStreak: 'Best streak',
  headToHead: {
    title: 'Head to head',
    allTime: 'All time',
    recentForm: 'Recent form',
    showMore: 'Show more opponents',
    empty:
      'Name your opponents to see your record against each one. You can edit any match in History.',
  },
  empty: {
    title: 'No stats yet',
    message:
      'Play a match to see your win rate and your form. Matches you score for others don’t count.',
  },
  emptyPeriod: {
    title: 'No matches in this period',
    message: 'Stats count only the matches you played in. Try a longer period.',
    action: 'Show all time',
  },
  emptyOpponent: {
    title: 'No matches left',
    message: 'Your history has no match against %{name}.',
    action: 'Back to Stats',
  },
};

export const history = {
  list: 'Matches',
  sportFilter: 'Sport',
  allSports: 'All',
  won: {one: '%{count} won', other: '%{count} won'},
  lost: {one: '%{count} lost', other: '%{count} lost'},
  loadFailed: 'Couldn’t load your matches. They are still on this phone.',
  startMatch: 'Start a match',
  search: {
    open: 'Search matches',
    field: 'Name or note',
    close: 'Close search',
  },
  empty: {
    title: 'No matches yet',
    message: 'Every match you play is saved here automatically.',
  },
  noResults: {
    title: 'No matches found',
    searchMessage: 'No name or note here contains “%{query}”.',
    sportMessage: 'Your matches in this sport will show here.',
    showAll: 'Show all matches',
  },
  hidden: {
    title: {
      one: '%{count} older match is hidden',
      other: '%{count} older matches are hidden',
    },
    description: 'Nothing is lost. Premium shows your full history.',
  },
};

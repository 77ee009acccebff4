export const bigScore = {
  title: 'Big score',
  emptyTitle: 'No match in play',
  emptyMessage: 'The next match you start shows up here.',
};

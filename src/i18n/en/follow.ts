export const follow = {
  title: 'Follow a match',
  codeEntry: {
    title: 'Enter the match code',
    message: 'Ask the player for their 6-character code.',
    label: 'Match code',
    submit: 'Follow match',
  },
  incompleteCode: {title: 'Code too short', hint: 'Enter all 6 characters.'},
  notFound: {
    title: 'Code not found',
    hint: 'Check the code. It stops working after 12\u00a0hours.',
    action: 'Enter a code',
  },
  reconnecting: {
    title: 'Reconnecting…',
    message: 'The score will catch up by itself.',
  },
  stopped: {
    title: 'Sharing stopped',
    message: 'The player stopped sharing, or the code expired.',
    action: 'Follow another match',
  },
  waitingForFirstPoint: 'Waiting for the first point',
  waitingForUpdates: 'Waiting for updates',
  matchEnded: 'Match ended',
  winner: '%{name} won',
};

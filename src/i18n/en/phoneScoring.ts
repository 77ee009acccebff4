export const phoneScoring = {
  scorePoint: 'Point to %{name}',
  tapHint: 'Tap to score',
  swapEnds: 'Swap ends',
  shareLive: 'Share live',
  showShareCode: 'Show code',
  serve: {
    user: {
      right: {
        one: 'You serve from the right',
        other: 'You serve from the right',
      },
      left: {one: 'You serve from the left', other: 'You serve from the left'},
    },
    named: {
      right: {
        one: '%{name} serves from the right',
        other: '%{name} serve from the right',
      },
      left: {
        one: '%{name} serves from the left',
        other: '%{name} serve from the left',
      },
    },
    short: {right: 'Serve from the right', left: 'Serve from the left'},
    receiverChoice: 'Receiver chooses the side',
  },
  menu: {
    open: 'Match menu',
    title: 'Match · %{duration}',
    undoDescription: 'Back to %{A}–%{B}',
    undoUnavailable: 'No points yet',
    changeServer: 'Change server',
    changeServerDescription: 'Serving: %{name}',
    superTiebreakDescription: 'As the last set',
    swapEndsReminder: 'Swap ends reminder',
  },
  discard: {
    action: 'Discard match',
    title: 'Discard this match?',
    message: 'The score will not be saved.',
  },
  saveFailed: {
    title: 'Not saved yet',
    message: 'Keep the app open while it retries.',
  },
  discardFailed:
    'The match couldn’t be discarded. Check that your phone has free space.',
  result: {
    headlines: {
      win: 'You won',
      loss: 'You lost',
      draw: 'It’s a draw',
      unfinished: 'Match abandoned',
      scored: '%{name} won',
    },
    undoCountdown: 'Undo · %{seconds} s',
    details: 'Match details',
  },
};

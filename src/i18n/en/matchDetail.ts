export const matchDetail = {
  title: 'Match',
  loadFailed: 'Couldn’t load this match. It is still on this phone.',
  momentum: {
    title: 'Momentum',
    caption: 'Lead in points',
    biggestLeads:
      'Biggest lead in points: %{nameA} %{leadA}, %{nameB} %{leadB}',
  },
  statistics: {
    servePoints: 'Points won on serve',
    decidingPoints: {
      golden: 'Golden points won',
      silver: 'Silver points won',
      star: 'Star points won',
    },
    longestRun: 'Most points in a row',
  },
  games: {
    title: 'Game by game',
    setFilter: 'Set',
    kinds: {hold: 'Hold', break: 'Break', tiebreak: 'Tiebreak'},
  },
  notes: {title: 'Notes', add: 'Add a note'},
  edit: {
    title: 'Edit match',
    userSide: 'Your side',
    opponent: 'Opponent',
    opponents: 'Opponents',
    sides: {A: 'Side 1', B: 'Side 2'},
    notesPlaceholder: 'What worked, and what to practise',
    saved: 'Changes saved',
    saveFailed: 'Couldn’t save your changes. Try again.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'The names and notes will stay as they were.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  delete: {
    action: 'Delete match',
    title: 'Delete this match?',
    message: 'It will be removed from your history, your stats and the widget.',
    done: 'Match deleted',
    failed: 'Couldn’t delete the match. Try again.',
    undoFailed: 'Couldn’t restore the match.',
  },
  unavailable: {
    hidden: {
      title: 'This match is hidden',
      message: 'It is safe on this phone. Premium shows your full history.',
      action: 'Unlock Premium',
    },
    running: {
      title: 'This match is still on',
      message: 'Its result and stats will be here when it ends.',
      action: 'See the live score',
    },
    deleted: {
      title: 'This match was deleted',
      message: 'It is no longer part of your history or your stats.',
      action: 'Go to History',
    },
    unknown: {
      title: 'Match not found',
      message: 'This match is not saved on this phone.',
      action: 'Go to History',
    },
  },
  share: {
    action: 'Share result',
    failed: 'Couldn’t share the result. Try again.',
    sides: '%{sideAName} vs %{sideBName}',
    winner: 'Winner: %{name}',
    signature: 'Scored with Wristpoint',
    points: '%{pointsA}–%{pointsB} points',
    headlines: {
      decided: 'Game, set\nand match.',
      draw: 'Too close\nto call.',
      unfinished: 'To be\ncontinued.',
    },
  },
};

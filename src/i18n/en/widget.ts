export const widget = {
  emptyTitle: 'No matches yet',
  emptyMessage: 'Your last three results will show here.',
  bothSides: '%{nameA} vs %{nameB}',
  guide: {
    title: 'Home-screen widget',
    previewFailed: 'Couldn’t load your results',
    add: 'Add to home screen',
    addUnavailable:
      'Your home screen can’t add it from here. Follow the steps above.',
    stepsTitle: 'To add it by hand',
    steps: {
      hold: {
        title: 'Go to your home screen',
        description: 'Touch and hold an empty spot.',
      },
      find: {title: 'Tap Widgets', description: 'Find Wristpoint in the list.'},
      drag: {
        title: 'Drag it into place',
        description: 'Pull its edges to resize it.',
      },
    },
    note: 'It updates after every match, even with the app closed. Tap it to open History.',
  },
};

export const pairing = {
  title: 'Connect your watch',
  states: {
    api_unavailable: {
      title: 'Wear OS isn’t set up',
      message: 'This phone needs your watch’s companion app first.',
    },
    not_paired: {
      title: 'No watch is paired',
      message: 'Wristpoint works with Wear OS watches.',
    },
    app_missing: {
      title: 'Add Wristpoint to your watch',
      message: 'Your watch is paired, but doesn’t have the app yet.',
    },
    disconnected: {
      title: 'Your watch is out of range',
      message: 'It reconnects by itself when it’s nearby.',
    },
    connected: {
      title: 'Your watch is connected',
      message: 'You’re ready to play.',
    },
  },
  steps: {
    installCompanion: {
      title: 'Install your watch’s app',
      detail: 'Such as Pixel Watch or Galaxy Wearable.',
    },
    enableBluetooth: {
      title: 'Turn on Bluetooth',
      detail: 'On both your phone and your watch.',
    },
    pairWatch: {
      title: 'Pair your watch',
      detail: 'Use the app that came with it.',
    },
    openApp: {
      title: 'Open Wristpoint on the watch',
      detail: 'Get it from the watch’s Play Store.',
    },
    openStore: {
      title: 'Open Play Store on the watch',
      detail: 'It’s in the watch’s list of apps.',
    },
    installApp: {
      title: 'Install Wristpoint',
      detail: 'Search for it by name. It’s free.',
    },
    moveCloser: {
      title: 'Bring the phone closer',
      detail: 'A bag beside the net is usually in range.',
    },
    checkBattery: {
      title: 'Check the watch’s battery',
      detail: 'Battery saver can switch Bluetooth off.',
    },
    startMatch: {
      title: 'Tap New match on the watch',
      detail: 'Then Start. It remembers your set-up.',
    },
    scorePoint: {
      title: 'Tap the side that won the point',
      detail: 'Or use the crown or the buttons.',
    },
    undoPoint: {
      title: 'Press and hold to undo',
      detail: 'Swipe left for the match menu.',
    },
  },
  note: 'Matches stay safe on your watch and sync when it reconnects.',
  openBluetoothSettings: 'Open Bluetooth settings',
  checkAgain: 'Check again',
  stillNotConnected: 'Not connected yet.',
};

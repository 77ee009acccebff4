export const live = {
  connection: {
    connected: 'Connected',
    disconnected: 'Not connected',
    app_missing: 'Set up watch',
    not_paired: 'Add a watch',
    api_unavailable: 'Add a watch',
  },
  connectionLabel: 'Watch: %{state}',
  disconnected: {
    title: 'Watch disconnected',
    message: 'Your watch keeps score on its own.',
    help: 'Help',
  },
  update: {
    title: 'Update the app',
    message:
      'Your watch has a newer Wristpoint. Its matches arrive once you update this app in Google Play.',
  },
  noMatch: {
    title: 'Start a match on your watch',
    message:
      'The score shows up here, point by point. Your phone can stay in the bag.',
  },
  noWatch: {
    title: 'Ready for a match?',
    message:
      'Keep score on this phone, one tap a point. Add a watch to score from your wrist.',
  },
  scoreOnPhone: 'Score on this phone',
  followMatch: 'Follow a match',
  lastResult: 'Last result',
  onThisPhone: 'On this phone',
  resumeScoring: 'Resume scoring',
  callScore: 'Call score',
  muteScore: 'Mute',
  share: 'Share with spectators',
  showShareCode: 'Sharing live · Show code',
  more: 'More',
  endMatch: 'End match',
  endMatchFailed: 'Couldn’t save the result. The match is still here.',
  saved: 'Saved to History',
  matchDetails: 'Match details',
};

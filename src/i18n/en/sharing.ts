export const sharing = {
  title: 'Share with spectators',
  status: 'Sharing',
  lifetime: 'Link works for 12 hours',
  matchEnded: 'Match ended',
  starting: 'Creating your link…',
  qrCode: 'QR code of the link',
  scanHint: 'Scan to follow. No app or account needed.',
  copyLink: 'Copy link',
  linkCopied: 'Link copied',
  sendLink: 'Send link',
  sendFailed: 'Couldn’t open the share sheet. Copy the link instead.',
  invitation: 'Follow %{sideAName} vs %{sideBName} live: %{link}',
  preview: 'What spectators see',
  addName: 'Show your name instead of “Me”',
  startFailed: 'Couldn’t start sharing',
  notPurchased: 'Google Play couldn’t confirm your Premium purchase.',
  retrying: {
    tag: 'Not sent',
    title: 'Can’t reach spectators',
    message:
      'Keep playing. They get the latest score as soon as the connection is back.',
  },
  stop: {
    label: 'Stop sharing',
    title: 'Stop sharing?',
    message:
      'The code and the link stop working for everyone. Your match isn’t affected.',
    confirm: 'Stop',
    cancel: 'Keep sharing',
  },
  stopped: {
    title: 'Sharing stopped',
    message:
      'Spectators no longer get the score. Sharing again creates a new code.',
    pendingMessage:
      'No more points are sent. The link stops working as soon as the connection is back.',
    action: 'Share again',
  },
  result: {
    title: 'Still shared',
    message: 'Spectators see this result until the link expires.',
    stoppingTitle: 'Stopping…',
    stoppingMessage: 'The link stops working once you’re online and signed in.',
  },
  noMatch: {
    title: 'No match in play',
    message: 'Start your next match, and friends can follow it point by point.',
  },
  notification: {
    title: 'Sharing your live score',
    text: 'Spectators can follow until the match ends.',
  },
};

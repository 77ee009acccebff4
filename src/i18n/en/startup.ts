export const startup = {
  failedTitle: 'Couldn’t open your matches',
  failedMessage:
    'Nothing has been deleted. Check that your phone has free space and that Wristpoint is up to date.',
  crashMessage: 'Your matches are safe. Restart the app to carry on.',
  restart: 'Restart',
};

export const account = {
  title: 'Account',
  signIn: 'Sign in',
  signInHint: 'Only needed to share with spectators',
  signedIn: 'Signed in as %{email}',
  emailStep: {
    title: 'Sign in to share live',
    message: 'We’ll email you a code. No password needed.',
    expiredTitle: 'Sign in again',
    expiredMessage:
      'You’ve been signed out on this phone. We’ll email you a new code.',
    pausedMessage:
      'Sharing is paused. It carries on with the same link as soon as you sign in.',
    label: 'Email',
    invalid: 'Enter an email like name@example.com',
    privacy:
      'We use your email only to sign you in. Your match history stays on this phone.',
    submit: 'Send code',
  },
  codeStep: {
    title: 'Check your email',
    sentTo: 'We sent a 6-digit code to',
    validity: 'It works for 10 minutes.',
    label: 'Sign-in code',
    verifying: 'Signing you in…',
    wrongCode: 'Wrong or expired code',
    wrongCodeHint: 'Check the latest email, or send a new code.',
    resend: 'Send again',
    resendCountdown: 'Send again in %{seconds} s',
    resent: 'New code sent',
    changeEmail: 'Change email',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Your matches and Premium stay on this phone.',
    sharingMessage:
      'This also stops sharing with spectators. Your matches and Premium stay on this phone.',
    done: 'Signed out',
    failed: 'Couldn’t stop sharing, so you’re still signed in. %{hint}',
  },
  deletion: {
    label: 'Delete my cloud data',
    title: 'Delete your cloud data?',
    message:
      'This deletes your account for good, and every link you’ve shared stops working. Your matches and Premium stay on this phone.',
    done: 'Cloud data deleted',
    failed: 'Couldn’t delete your cloud data. %{hint}',
    signInFirst: 'Nothing was deleted. Sign in, then try again.',
  },
  failures: {
    unreachableTitle: 'No connection',
    unreachableHint: 'Check your connection and try again.',
    rateLimitedTitle: 'Too many attempts',
    rateLimitedHint: {
      one: 'Try again in %{count} minute.',
      other: 'Try again in %{count} minutes.',
    },
    serverHint: 'The problem is on our side. Try again in a moment.',
  },
};

export const premium = {
  offerTitle: 'Every match.\nEvery number.',
  offerMessage: 'Pay once. No subscription, no ads.',
  ownedTitle: 'Premium is yours',
  ownedMessage: 'Thank you. Everything is unlocked for good.',
  benefits: {
    history: {
      title: 'Unlimited history',
      description: 'See beyond your last %{limit} matches',
      hiddenMatches: {
        one: '%{count} older match is waiting',
        other: '%{count} older matches are waiting',
      },
    },
    stats: {title: 'Stats', description: 'Win rate, form and head to head'},
    spectators: {
      title: 'Spectator mode',
      description: 'Friends follow your score live',
    },
    export: {
      title: 'CSV export and backup',
      description: 'Your matches in any spreadsheet',
    },
  },
  buy: 'Buy for %{price}',
  loadingPrice: 'Getting the price',
  restore: 'Restore',
  checkPayment: 'Check again',
  cancelled: 'Purchase cancelled. You weren’t charged.',
  stillPending: 'Google Play is still waiting for the payment.',
  unlocked: 'Premium unlocked',
  notices: {
    pending: {
      title: 'Pending',
      message: 'Premium unlocks as soon as Google Play confirms your payment.',
    },
    storeUnavailable: {
      title: 'Can’t reach Google Play',
      message:
        'Check your connection and that you’re signed in to Google Play.',
    },
    buyFailed: {
      title: 'The purchase didn’t go through',
      message: 'Try again. If you’ve already paid, tap Restore.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'Switch Google Play to the account that bought Premium.',
    },
  },
};

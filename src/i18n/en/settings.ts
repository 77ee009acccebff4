export const settings = {
  unlockPremium: 'Unlock Premium',
  premiumOwned: 'Everything is unlocked.',
  playSection: 'Play',
  matchesSection: 'Your matches',
  haptics: 'Haptics',
  spokenScore: 'Call score aloud',
  language: 'Language',
  /** Each name is in its own language, so that anyone can find theirs. */
  languageNames: {en: 'English', es: 'Español'},
  version: 'Version %{version}',
  userName: {
    title: 'Your name',
    label: 'Name',
    notSet: 'Not set',
    description: 'Spectators and shared results show this instead of “Me”.',
  },
  defaultFormat: {
    title: 'Default format',
    perSport: 'Per sport',
    sport: 'Sport',
    descriptions: {
      tennis: 'New tennis matches start with these rules, on watch and phone.',
      padel: 'New padel matches start with these rules, on watch and phone.',
    },
  },
};

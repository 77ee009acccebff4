export const format = {
  moreRules: 'More rules',
  standardRules: 'Standard',
  tiebreakOnly: {
    name: 'Tiebreak only',
    description: 'One tiebreak to 10 points decides the match.',
  },
  bestOf: {
    title: 'Sets',
    '1': {name: '1 set', description: 'One set decides the match.'},
    '3': {name: 'Best of 3', description: 'First to 2 sets takes the match.'},
    '5': {name: 'Best of 5', description: 'First to 3 sets takes the match.'},
  },
  deuceMode: {
    title: 'At 40–40',
    advantage: {
      name: 'Advantage',
      shortName: 'Advantage',
      description: 'Play on until one side leads by two points.',
    },
    golden: {
      name: 'Golden point',
      shortName: 'Golden',
      description: 'No advantage: the next point decides the game.',
    },
    silver: {
      name: 'Silver point',
      shortName: 'Silver',
      description: 'One advantage, then one point decides the game.',
    },
    star: {
      name: 'Star point',
      shortName: 'Star',
      description: 'Two advantages, then one point decides the game.',
    },
  },
  setType: {
    title: 'Set length',
    standard: {shortName: 'Standard', description: 'First to 6 games, by two.'},
    short: {
      name: 'Short set',
      shortName: 'Short',
      description: 'First to 4 games, with a tiebreak at 4–4.',
    },
    pro: {
      name: 'Pro set',
      shortName: 'Pro',
      description: 'First to 8 games, with a tiebreak at 8–8.',
    },
  },
  tiebreakAt6: {
    title: 'Tiebreak at 6–6',
    enabledDescription: 'First to 7 points, by two.',
    disabledDescription: 'Play on until one side leads by two games.',
    disabledName: 'No tiebreak',
  },
  finalSet: {
    title: 'Final set',
    full: {name: 'Full set', description: 'Played like any other set.'},
    super10: {
      name: 'Super tiebreak',
      description: 'A tiebreak to 10 replaces the set.',
    },
    tiebreak10: {
      name: 'Final tiebreak to 10',
      description: 'A full set whose tiebreak goes to 10.',
    },
    advantage: {
      name: 'No final tiebreak',
      description: 'A full set, won by two clear games.',
    },
  },
};

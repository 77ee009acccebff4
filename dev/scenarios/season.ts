import type {SampleMatch} from './sampleMatch';

export interface PastMatch extends SampleMatch {
  daysAgo: number;
  notes?: string;
}

const PADEL: SampleMatch = {sport: 'padel', sideAName: 'Me & Lucía'};

export const JAVI_AND_MARTA: SampleMatch = {
  ...PADEL,
  sideBName: 'Javi & Marta',
};
export const CARLOS: SampleMatch = {sideBName: 'Carlos'};
const NICO_AND_SARA: SampleMatch = {...PADEL, sideBName: 'Nico & Sara'};
const PRIYA: SampleMatch = {sideBName: 'Priya', format: {finalSet: 'super10'}};
const TOM: SampleMatch = {sideBName: 'Tom', firstServer: 'B'};

/** Six months of matches, newest first. The first eight cover every ending and badge. */
export const SEASON: PastMatch[] = [
  {
    ...JAVI_AND_MARTA,
    daysAgo: 0,
    sets: '7-6(5) 6-3',
    notes: 'Lobs to Javi’s backhand worked all evening. Lucía owned the net.',
  },
  {...CARLOS, daysAgo: 2, sets: '4-6 7-5 3-6'},
  {...PRIYA, daysAgo: 4, sets: '6-4 3-6 [10-8]'},
  {
    ...NICO_AND_SARA,
    daysAgo: 7,
    sets: '6-4 4-6 3-3',
    ending: {status: 'time_expired'},
  },
  {
    ...TOM,
    daysAgo: 10,
    sets: '6-2 2-1',
    ending: {status: 'retired', retiredSide: 'B'},
    notes: 'Tom pulled a calf muscle.',
  },
  {
    ...CARLOS,
    daysAgo: 13,
    sets: '3-2',
    ending: {status: 'abandoned'},
    notes: 'Rain.',
  },
  {
    sideAName: 'Emma',
    sideBName: 'Sofía',
    userSide: null,
    daysAgo: 15,
    sets: '6-3 6-4',
  },
  {
    ...JAVI_AND_MARTA,
    daysAgo: 18,
    sets: '6-3 4-2',
    ending: {status: 'time_expired'},
  },
  {...NICO_AND_SARA, daysAgo: 21, sets: '6-2 6-4'},
  {...CARLOS, daysAgo: 24, sets: '7-6(4) 6-4'},
  {...JAVI_AND_MARTA, daysAgo: 28, sets: '4-6 6-7(3)'},
  {...PRIYA, daysAgo: 31, sets: '6-3 6-2'},
  {...JAVI_AND_MARTA, daysAgo: 35, sets: '6-4 3-6 6-2'},
  {...TOM, daysAgo: 39, sets: '6-1 6-4'},
  {...NICO_AND_SARA, daysAgo: 42, sets: '7-5 7-6(6)'},
  {...CARLOS, daysAgo: 46, sets: '3-6 6-4 7-5', notes: 'New strings, 23 kg.'},
  {...JAVI_AND_MARTA, daysAgo: 49, sets: '6-3 6-4'},
  {...PRIYA, daysAgo: 53, sets: '6-7(5) 6-3 [7-10]'},
  {...NICO_AND_SARA, daysAgo: 56, sets: '6-1 6-3'},
  {...CARLOS, daysAgo: 60, sets: '2-6 4-6'},
  {...JAVI_AND_MARTA, daysAgo: 63, sets: '7-6(2) 4-6 6-4'},
  {...TOM, daysAgo: 67, sets: '6-4 6-4'},
  {...JAVI_AND_MARTA, daysAgo: 70, sets: '5-7 3-6'},
  {...CARLOS, daysAgo: 75, sets: '6-4 7-6(7)'},
  {...NICO_AND_SARA, daysAgo: 79, sets: '4-6 6-3 6-4'},
  {
    ...PRIYA,
    daysAgo: 84,
    sets: '4-6 5-7',
    notes: 'Very windy. Too many double faults.',
  },
  {...JAVI_AND_MARTA, daysAgo: 88, sets: '6-2 7-5'},
  {...TOM, daysAgo: 93, sets: '6-0 6-3'},
  {...CARLOS, daysAgo: 97, sets: '6-7(4) 3-6'},
  {...JAVI_AND_MARTA, daysAgo: 102, sets: '6-4 6-4'},
  {...NICO_AND_SARA, daysAgo: 107, sets: '3-6 6-4 4-6'},
  {...PRIYA, daysAgo: 111, sets: '2-6 6-4 [10-6]'},
  {
    ...JAVI_AND_MARTA,
    daysAgo: 116,
    sets: '7-5 6-3',
    notes: 'Club ladder, first round.',
  },
  {...CARLOS, daysAgo: 121, sets: '6-3 4-6 2-6'},
  {...TOM, daysAgo: 126, sets: '7-6(3) 6-2'},
  {...JAVI_AND_MARTA, daysAgo: 131, sets: '2-6 4-6'},
  {...NICO_AND_SARA, daysAgo: 137, sets: '6-4 6-2'},
  {...CARLOS, daysAgo: 142, sets: '1-6 5-7'},
  {...PRIYA, daysAgo: 148, sets: '7-5 6-4'},
  {...JAVI_AND_MARTA, daysAgo: 153, sets: '6-7(6) 6-4 3-6'},
  {...TOM, daysAgo: 159, sets: '4-6 6-3 6-3'},
  {...NICO_AND_SARA, daysAgo: 164, sets: '6-3 7-5'},
  {...CARLOS, daysAgo: 169, sets: '3-6 2-6'},
  {...TOM, daysAgo: 174, sets: '5-7 4-6'},
  {
    ...JAVI_AND_MARTA,
    daysAgo: 180,
    sets: '3-6 1-6',
    notes: 'Our first match as a pair.',
  },
];

/** Returns the id of the match at `index` of a scenario's history. */
export function getPastMatchId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

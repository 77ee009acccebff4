import type {spokenScore as english} from '../en/spokenScore';

export const spokenScore: typeof english = {};

import type {phoneScoring as english} from '../en/phoneScoring';

export const phoneScoring: typeof english = {};

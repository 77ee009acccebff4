import type {newMatch as english} from '../en/newMatch';

export const newMatch: typeof english = {};

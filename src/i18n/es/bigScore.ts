import type {bigScore as english} from '../en/bigScore';

export const bigScore: typeof english = {};

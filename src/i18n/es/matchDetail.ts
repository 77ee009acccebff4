import type {matchDetail as english} from '../en/matchDetail';

export const matchDetail: typeof english = {};

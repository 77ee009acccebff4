import type {follow as english} from '../en/follow';

export const follow: typeof english = {};

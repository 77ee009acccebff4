import type {format as english} from '../en/format';

export const format: typeof english = {};

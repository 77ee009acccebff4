import type {pairing as english} from '../en/pairing';

export const pairing: typeof english = {};

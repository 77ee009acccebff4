import type {AppThunk} from '../store/storeTypes';

export function restoreAccount(): AppThunk {
  return async () => {};
}

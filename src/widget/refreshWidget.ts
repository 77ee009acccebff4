import type {AppThunk} from '../features/store/storeTypes';

export function refreshWidget(): AppThunk {
  return async () => {};
}

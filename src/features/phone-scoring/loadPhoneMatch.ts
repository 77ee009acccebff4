import type {AppThunk} from '../store/storeTypes';

export function loadPhoneMatch(): AppThunk {
  return async () => {};
}

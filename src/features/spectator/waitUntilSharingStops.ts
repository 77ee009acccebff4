import type {AppStore} from '../store/storeTypes';

export async function waitUntilSharingStops(_store: AppStore): Promise<void> {}

import type {FeatureContext} from '../features/store/storeTypes';

export function startWidgetUpdates(_context: FeatureContext): void {}

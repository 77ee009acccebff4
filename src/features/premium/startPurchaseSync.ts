import type {FeatureContext} from '../store/storeTypes';

export function startPurchaseSync(_context: FeatureContext): void {}

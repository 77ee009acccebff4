import type {FeatureContext} from '../store/storeTypes';

export function startSpokenScore(_context: FeatureContext): void {}

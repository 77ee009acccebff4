import type {FeatureContext} from '../store/storeTypes';

export function startSpectatorPublisher(_context: FeatureContext): void {}

import type {DeepLinks} from '../../src/services/DeepLinks';
import {createEmitter} from './emitter';

export interface FakeDeepLinks extends DeepLinks {
  openUrl(url: string): void;
}

export function createFakeDeepLinks(
  initialUrl: string | null = null,
): FakeDeepLinks {
  const {addListener, emitEvent} = createEmitter<[string]>();
  return {
    getInitialUrl: async () => initialUrl,
    addUrlListener: addListener,
    openUrl: emitEvent,
  };
}

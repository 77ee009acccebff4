import type {AppLifecycle} from '../../src/services/AppLifecycle';
import {createEmitter} from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  resumeApp(): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const {addListener, emitEvent} = createEmitter();
  return {addResumeListener: addListener, resumeApp: emitEvent};
}

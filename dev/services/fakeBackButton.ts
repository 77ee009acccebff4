import type {BackButton} from '../../src/services/BackButton';
import {createEmitter} from './emitter';

export interface FakeBackButton extends BackButton {
  pressBack(): void;
}

export function createFakeBackButton(): FakeBackButton {
  const {addListener, emitEvent} = createEmitter();
  return {addPressListener: addListener, pressBack: emitEvent};
}

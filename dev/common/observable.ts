import {useSyncExternalStore} from 'react';

import type {Unsubscribe} from '../../src/services/Unsubscribe';
import {createEmitter} from '../services/emitter';

export interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  addListener(listener: () => void): Unsubscribe;
}

export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> {
  const {addListener, emitEvent} = createEmitter();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      emitEvent();
    },
    addListener,
  };
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.addListener, observable.getValue);
}

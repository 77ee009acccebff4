import type {WatchConnectionState} from '../../src/services/WearableClient';
import {
  createStoredObservable,
  type DeviceStorage,
} from '../common/deviceStorage';
import type {Observable} from '../common/observable';
import type {FakeStoreState} from '../services/fakeBilling';

/** `failing` rejects every database call, and `hanging` blocks each until the mode changes. */
export type DatabaseMode = 'working' | 'failing' | 'hanging';

/** The state of everything outside the app. It survives a reload. */
export interface Conditions {
  connectionState: WatchConnectionState;
  isOnline: boolean;
  databaseMode: DatabaseMode;
  isStoreAvailable: boolean;
  buyStatus: FakeStoreState['buyStatus'];
  ownership: FakeStoreState['ownership'];
}

export interface ConditionStore extends Observable<Conditions> {
  updateValue(changes: Partial<Conditions>): void;
}

const DEFAULT_CONDITIONS: Conditions = {
  connectionState: 'connected',
  isOnline: true,
  databaseMode: 'working',
  isStoreAvailable: true,
  buyStatus: 'purchased',
  ownership: 'not_owned',
};

export function createConditionStore(storage: DeviceStorage): ConditionStore {
  const observable = createStoredObservable(
    storage,
    'conditions',
    DEFAULT_CONDITIONS,
  );
  return {
    ...observable,
    updateValue: changes =>
      observable.setValue({...observable.getValue(), ...changes}),
  };
}

/** Calls `listener` with the current value of one condition, then after each change of it. */
export function observeCondition<Name extends keyof Conditions>(
  conditions: ConditionStore,
  name: Name,
  listener: (value: Conditions[Name]) => void,
): void {
  let lastValue = conditions.getValue()[name];
  listener(lastValue);
  conditions.addListener(() => {
    const value = conditions.getValue()[name];
    if (value !== lastValue) {
      lastValue = value;
      listener(value);
    }
  });
}

import {createObservable, type Observable} from './observable';

/** The localStorage keys of one phone and its watch. */
export interface DeviceStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  removeAllItems(): void;
}

export function createDeviceStorage(deviceName: string): DeviceStorage {
  const prefix = `wristpoint:${deviceName}:`;
  return {
    getItem: key => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: key => localStorage.removeItem(prefix + key),
    removeAllItems() {
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .forEach(key => localStorage.removeItem(key));
    },
  };
}

/** Returns an observable whose value is stored as JSON under `key`. */
export function createStoredObservable<Value>(
  storage: DeviceStorage,
  key: string,
  defaultValue: Value,
): Observable<Value> {
  const storedJson = storage.getItem(key);
  const observable = createObservable<Value>(
    storedJson === null ? defaultValue : JSON.parse(storedJson),
  );
  observable.addListener(() =>
    storage.setItem(key, JSON.stringify(observable.getValue())),
  );
  return observable;
}

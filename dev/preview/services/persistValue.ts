import type {ObservableValue} from '../../fakes/ObservableValue';

/** Keeps `observable` in localStorage under `key`, so that it survives a reload. */
export function persistValue<Value>(
  key: string,
  observable: ObservableValue<Value>,
): void {
  function saveValue(value: Value) {
    localStorage.setItem(key, JSON.stringify(value));
  }

  const storedJson = localStorage.getItem(key);
  if (storedJson === null) {
    saveValue(observable.getValue());
  } else {
    observable.setValue(JSON.parse(storedJson));
  }
  observable.addListener(saveValue);
}

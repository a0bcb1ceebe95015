import type {Unsubscribe} from '../../src/services/Unsubscribe';

/** State of a fake, which the dev panel or a test reads and sets. */
export interface ObservableValue<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  addListener(listener: (value: Value) => void): Unsubscribe;
}

export function createObservableValue<Value>(
  initialValue: Value,
): ObservableValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

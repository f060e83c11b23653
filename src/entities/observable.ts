export type Observable<Value> = {
  getValue: () => Value;
  setValue: (value: Value) => void;
  /** Returns the function that removes `listener`. */
  addListener: (listener: () => void) => () => void;
};

export const createObservable = <Value>(initialValue: Value): Observable<Value> => {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: (value) => {
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

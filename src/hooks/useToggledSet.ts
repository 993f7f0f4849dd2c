import { useState } from 'react';

interface ToggledSet<T> {
  values: ReadonlySet<T>;
  toggleValue(value: T): void;
  replaceValues(values: Iterable<T>): void;
}

/** Holds a selection, in the order in which its values were added. */
export function useToggledSet<T>(initialValues: Iterable<T> = []): ToggledSet<T> {
  const [values, setValues] = useState<ReadonlySet<T>>(() => new Set(initialValues));
  return {
    values,
    toggleValue: (value) =>
      setValues((previousValues) => {
        const nextValues = new Set(previousValues);
        if (!nextValues.delete(value)) nextValues.add(value);
        return nextValues;
      }),
    replaceValues: (nextValues) => setValues(new Set(nextValues)),
  };
}

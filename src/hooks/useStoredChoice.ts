import { useEffect, useMemo, useState } from 'react';
import { useUserServices } from '../context/SessionContext';
import { getUserStorageKey } from '../services/session/sessionStorage';
import { createStoredValue } from '../services/storedValue';

/** State that is stored under `name` for the user until sign-out. Null until a value is known. */
export function useStoredChoice<Value>(name: string): [Value | null, (value: Value) => void] {
  const { userId } = useUserServices();
  const [value, setValue] = useState<Value | null>(null);
  const storedValue = useMemo(
    () => createStoredValue<Value>({ key: getUserStorageKey(userId, name), version: 1 }),
    [userId, name],
  );

  useEffect(() => {
    void storedValue
      .read()
      .then((readValue) => setValue((chosenValue) => chosenValue ?? readValue));
  }, [storedValue]);

  function chooseValue(nextValue: Value): void {
    setValue(nextValue);
    void storedValue.write(nextValue);
  }

  return [value, chooseValue];
}

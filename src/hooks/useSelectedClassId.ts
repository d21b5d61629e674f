import { useEffect, useMemo, useState } from 'react';
import { useUserServices } from '../context/SessionContext';
import { getUserStorageKey } from '../services/session/sessionStorage';
import { createStoredValue } from '../services/storedValue';

/** The class that the teacher last picked on this phone, or null if there is none yet. */
export function useSelectedClassId(): [string | null, (classId: string) => void] {
  const { userId } = useUserServices();
  const [classId, setClassId] = useState<string | null>(null);
  const storedClassId = useMemo(
    () =>
      createStoredValue<string>({ key: getUserStorageKey(userId, 'selectedClassId'), version: 1 }),
    [userId],
  );

  useEffect(() => {
    void storedClassId.read().then((storedId) => setClassId((currentId) => currentId ?? storedId));
  }, [storedClassId]);

  function selectClass(nextClassId: string): void {
    setClassId(nextClassId);
    void storedClassId.write(nextClassId);
  }

  return [classId, selectClass];
}

import { useEffect, useMemo, useState } from 'react';
import { useUserServices } from '../../../context/SessionContext';
import type { AudioPlayback } from '../../../hooks/useAudioPlayback';
import { getUserStorageKey } from '../../../services/session/sessionStorage';
import { createStoredValue } from '../../../services/storedValue';

export type ReviewRate = Pick<AudioPlayback, 'rate' | 'setRate'>;

/** The teacher's playback rate, which is kept across recitations and launches. */
export function useReviewRate(): ReviewRate {
  const { userId } = useUserServices();
  const [rate, setRate] = useState(1);
  const storedRate = useMemo(
    () => createStoredValue<number>({ key: getUserStorageKey(userId, 'reviewRate'), version: 1 }),
    [userId],
  );

  useEffect(() => {
    void storedRate.read().then((value) => value && setRate(value));
  }, [storedRate]);

  return {
    rate,
    setRate(nextRate) {
      setRate(nextRate);
      void storedRate.write(nextRate);
    },
  };
}

import { useCurrentUser } from '../context/SessionContext';

/** The i18next `context` that selects a key's `_adult` variant for anyone but a student. */
export function useReaderContext(): 'adult' | undefined {
  return useCurrentUser().role === 'student' ? undefined : 'adult';
}

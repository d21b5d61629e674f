import { useKeepAwake } from 'expo-keep-awake';

/** Prevents the screen lock, which would stop playing audio, while it is mounted. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

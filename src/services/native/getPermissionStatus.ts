import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../platformServices';

/** Android can prompt again after a first refusal, so `canAskAgain` decides and `status` does not. */
export function getPermissionStatus({
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/services/device';

export function convertPermission(
  response: Pick<PermissionResponse, 'granted' | 'status' | 'canAskAgain'>,
): PermissionStatus {
  if (response.granted) return 'granted';
  if (response.status === 'undetermined') return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

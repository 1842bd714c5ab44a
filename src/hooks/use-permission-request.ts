import type { PermissionName } from '@/stores/permissions-store';

import { useAction } from './use-action';
import { useAppStore } from './use-app-context';

/** Returns a function that asks for a permission, and shows a failure in a toast. */
export function usePermissionRequest(): (name: PermissionName) => Promise<boolean> {
  return useAction(useAppStore('permissions', (state) => state.request)).run;
}

import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';
import type { PermissionName } from '@/stores/permissions-store';

/** Returns a function that asks for a permission, and shows a failure in a toast. */
export function usePermissionRequest(): (name: PermissionName) => Promise<boolean> {
  return useAction(useAppStore('permissions', (state) => state.request)).run;
}

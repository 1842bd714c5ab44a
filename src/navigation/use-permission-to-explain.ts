import { useAppStore } from '@/hooks/use-app-context';
import { findPermissionToExplain } from '@/stores/account/permission-intro-store';
import type { PermissionName } from '@/stores/permissions-store';

export function usePermissionToExplain(): PermissionName | null {
  const explainedNames = useAppStore('permissionIntro', (state) => state.explainedNames);
  return useAppStore('permissions', (state) => findPermissionToExplain(state, explainedNames));
}

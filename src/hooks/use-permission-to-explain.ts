import { findPermissionToExplain } from '@/stores/permission-intro-store';
import type { PermissionName } from '@/stores/permissions-store';

import { useAppStore } from './use-app-context';

export function usePermissionToExplain(): PermissionName | null {
  const explainedNames = useAppStore('permissionIntro', (state) => state.explainedNames);
  return useAppStore('permissions', (state) => findPermissionToExplain(state, explainedNames));
}

import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { useAppStore } from '@/hooks/use-app-context';
import { selectIsEditor } from '@/stores/account/session-selectors';

/** Renders its children only for an editor. */
export function EditorGate({ children }: { children: ReactNode }) {
  const isEditor = useAppStore('session', selectIsEditor);
  if (isEditor) return children;
  return (
    <Screen title={EDITOR_STRINGS.title} navigationAction="back">
      <EmptyState icon="lock-outline" {...EDITOR_STRINGS.noAccess} />
    </Screen>
  );
}

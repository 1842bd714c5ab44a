import { OPERATOR_ID } from '@domain/schemas/editor';

import { EDITOR_STRINGS } from '@/constants/strings/editor';

import { useServerData } from '@/hooks/ui/use-server-data';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { selectAuthenticatedUserId } from '@/stores/account/session-selectors';

const strings = EDITOR_STRINGS.authors;

/** Returns a function that names the author of a write, to follow "by" in a sentence. */
export function useEditorNames(): (editorId: string | null) => string {
  const { functions } = useServices();
  const userId = useAppStore('session', selectAuthenticatedUserId);
  const editors = useServerData(() => functions.call('listEditors', {})).value?.editors;
  return (editorId) => {
    if (editorId === userId) return strings.you;
    if (editorId === OPERATOR_ID) return strings.operator;
    return editors?.find(({ id }) => id === editorId)?.displayName ?? strings.unknown;
  };
}

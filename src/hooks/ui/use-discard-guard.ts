import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useAppContext } from '@/hooks/use-app-context';

export interface DiscardGuard {
  isConfirming: boolean;
  discard(): void;
  keepEditing(): void;
  /** Goes back without asking. Call it after a successful save. */
  leave(): void;
}

/** Blocks a navigation that would lose unsaved input. `DiscardDialog` shows the confirmation. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const { sos } = useAppContext().stores;
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isSavedRef.current || sos.getState().isInProgress) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    discard() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
    leave() {
      isSavedRef.current = true;
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}

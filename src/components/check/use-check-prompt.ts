import { useEffect, useState } from 'react';

import { CHECK_STRINGS } from '@/constants/strings/check';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppContext, useAppStore } from '@/hooks/use-app-context';
import type { CheckState } from '@/stores/check/check-store';

function selectPromptReason(state: CheckState) {
  if (state.isCommandUnsent) return 'unsent';
  if (state.isArrivalPromptOpen) return 'arrival';
  return state.phase === 'due_soon' ? 'due_soon' : null;
}

/** Returns the prompt that a running check needs outside the Check tab, or null. */
export function useCheckPrompt() {
  const { services, stores } = useAppContext();
  const showToast = useToast();
  const check = useAppStore('check', (state) => state.runningCheck);
  const reason = useAppStore('check', selectPromptReason);
  const phase = useAppStore('check', (state) => state.phase);
  const isTabFocused = useAppStore('check', (state) => state.isTabFocused);
  const [dismissedKey, setDismissedKey] = useState<string | null>(null);

  useEffect(() => {
    // A vibration can be heard, so an SOS suppresses it.
    if (phase !== 'due_soon' || stores.sos.getState().isInProgress) return;
    services.device.haptics.play('warning');
  }, [phase, services, stores]);

  useEffect(
    () =>
      stores.check.subscribe((state, previous) => {
        const isNewlyConfirmed = state.outcome === 'confirmed' && previous.outcome !== 'confirmed';
        if (isNewlyConfirmed && !state.isTabFocused)
          showToast(CHECK_STRINGS.outcomes.confirmed.message, 'success');
      }),
    [showToast, stores],
  );

  // A dismissed prompt returns when its reason, the phase or the due time changes.
  const key = `${reason} ${phase} ${check?.dueAt}`;
  if (!check || !reason || isTabFocused || key === dismissedKey) return null;
  return {
    check,
    reason,
    dismiss() {
      setDismissedKey(key);
      stores.check.getState().closeArrivalPrompt();
    },
  } as const;
}

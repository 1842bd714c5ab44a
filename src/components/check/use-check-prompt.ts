import { useEffect, useState } from 'react';

import { CHECK_STRINGS } from '@/constants/strings/check';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppContext, useAppStore } from '@/hooks/use-app-context';
import type { CheckState } from '@/stores/check/check-store';

export function selectPromptReason(state: CheckState) {
  if (state.isCommandUnsent) return 'unsent';
  if (state.promptDueAt !== null && state.phase !== 'overdue') return 'still_ok';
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
  const promptDueAt = useAppStore('check', (state) => state.promptDueAt);
  const isTabFocused = useAppStore('check', (state) => state.isTabFocused);
  const [dismissedKey, setDismissedKey] = useState<string | null>(null);

  useEffect(() => {
    // A vibration can be heard, so an SOS suppresses it.
    if (stores.sos.getState().isInProgress) return;
    if (phase !== 'due_soon' && promptDueAt === null) return;
    services.device.haptics.play('warning');
  }, [phase, promptDueAt, services, stores]);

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
  const key = `${reason} ${phase} ${promptDueAt ?? check?.dueAt}`;
  if (!check || !reason || isTabFocused || key === dismissedKey) return null;
  return {
    check,
    reason,
    dismiss() {
      // The store holds the arrival prompt, so that the next arrival opens it again.
      if (reason === 'arrival') stores.check.getState().closeArrivalPrompt();
      else setDismissedKey(key);
    },
  } as const;
}

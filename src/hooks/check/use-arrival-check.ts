import { useState } from 'react';

import { calculateArrivalCheckMinutes } from '@domain/check/check-progress';
import type { SecurityCheck } from '@domain/schemas/check';

import { CHECK_STRINGS } from '@/constants/strings/check';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore } from '@/hooks/use-app-context';
import type { CheckState } from '@/stores/check/check-store';
import { logFailure } from '@/utils/log-failure';

export interface ArrivalCheck {
  /** The check that already covers the walk, so that no arrival check starts. */
  coveringCheck: SecurityCheck | null;
  isEnabled: boolean;
  setEnabled(isEnabled: boolean): void;
  /** Resolves to false, after telling the user, when the switch is on and no check could start. */
  startIfEnabled(walk: { destinationLabel: string; durationS: number }): Promise<boolean>;
}

/** A check whose confirm or cancel is queued is about to end, and so covers nothing. */
function selectCoveringCheck({ runningCheck, pendingAction }: CheckState): SecurityCheck | null {
  return pendingAction === 'confirm' || pendingAction === 'cancel' ? null : runningCheck;
}

export function useArrivalCheck(): ArrivalCheck {
  const [isEnabled, setEnabled] = useState(false);
  const coveringCheck = useAppStore('check', selectCoveringCheck);
  const startCheck = useAppStore('check', (state) => state.start);
  const showToast = useToast();

  return {
    coveringCheck,
    isEnabled,
    setEnabled,
    async startIfEnabled({ destinationLabel, durationS }) {
      if (!isEnabled || coveringCheck) return true;
      try {
        await startCheck({
          deadline: { durationMin: calculateArrivalCheckMinutes(durationS) },
          note: CHECK_STRINGS.arrival.composeNote(destinationLabel),
          isArrivalCheck: true,
        });
        return true;
      } catch (error) {
        logFailure('Starting the arrival check')(error);
        showToast(CHECK_STRINGS.arrival.startFailed, 'danger');
        return false;
      }
    },
  };
}

import { useState } from 'react';

import { calculateArrivalCheckMinutes } from '@domain/check/check-progress';

import { checkStrings } from '@/constants/strings/check';
import { logFailure } from '@/utils/log-failure';

import { useAppStore } from './use-app-context';
import { useToast } from './use-toast';

export interface ArrivalCheck {
  isEnabled: boolean;
  setEnabled(isEnabled: boolean): void;
  /** Resolves to false, after telling the user, when the switch is on and no check could start. */
  startIfEnabled(walk: { destinationLabel: string; durationS: number }): Promise<boolean>;
}

export function useArrivalCheck(): ArrivalCheck {
  const [isEnabled, setEnabled] = useState(false);
  const isCheckRunning = useAppStore('check', (state) => state.runningCheck !== null);
  const startCheck = useAppStore('check', (state) => state.start);
  const showToast = useToast();

  return {
    isEnabled,
    setEnabled,
    async startIfEnabled({ destinationLabel, durationS }) {
      if (!isEnabled || isCheckRunning) return true;
      try {
        await startCheck({
          deadline: { durationMin: calculateArrivalCheckMinutes(durationS) },
          note: checkStrings.arrival.composeNote(destinationLabel),
          isArrivalCheck: true,
        });
        return true;
      } catch (error) {
        logFailure('Starting the arrival check')(error);
        showToast(checkStrings.arrival.startFailed, 'danger');
        return false;
      }
    },
  };
}

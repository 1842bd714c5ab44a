import { useState } from 'react';

import { calculateArrivalCheckMinutes } from '@domain/check/check-progress';
import type { SecurityCheck } from '@domain/schemas/check';

import { CHECK_STRINGS } from '@/constants/strings/check';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppContext, useAppStore } from '@/hooks/use-app-context';
import type { CheckState } from '@/stores/check/check-store';
import { logFailure } from '@/utils/log-failure';

export interface ArrivalCheck {
  /** The check that already covers the walk, so that no arrival check starts. */
  coveringCheck: SecurityCheck | null;
  /** An earlier walk's check is running. This walk takes it over, or with the switch off ends it. */
  hasEarlierCheck: boolean;
  isEnabled: boolean;
  setEnabled(isEnabled: boolean): void;
  /** Resolves to false when the walk must not start: no check could, or the PIN was not entered. */
  startIfEnabled(walk: { destinationLabel: string; durationS: number }): Promise<boolean>;
}

/** A check whose confirm or cancel is queued is about to end, and so covers nothing. */
function selectContinuingCheck({ runningCheck, pendingAction }: CheckState): SecurityCheck | null {
  return pendingAction === 'confirm' || pendingAction === 'cancel' ? null : runningCheck;
}

export function useArrivalCheck(isInitiallyEnabled = false): ArrivalCheck {
  const { check, pin } = useAppContext().stores;
  const [choice, setEnabled] = useState<boolean | null>(null);
  const runningCheck = useAppStore('check', selectContinuingCheck);
  const isSosInProgress = useAppStore('sos', (state) => state.isInProgress);
  const showToast = useToast();
  // During an SOS, no PIN prompt may block a route.
  const hasEarlierCheck = runningCheck?.isArrivalCheck === true && !isSosInProgress;
  const coveringCheck = hasEarlierCheck ? null : runningCheck;
  const isEnabled = choice ?? (isInitiallyEnabled || hasEarlierCheck);

  async function changeEarlierCheck(note: string) {
    if (!(await pin.getState().authorize('walk'))) return false;
    if (isEnabled) check.getState().expectWalk(note);
    else check.getState().submitCommand('cancel');
    return true;
  }

  async function startCheck(note: string, durationS: number) {
    try {
      const deadline = { durationMin: calculateArrivalCheckMinutes(durationS) };
      const isNew = await check.getState().start({ deadline, note, isArrivalCheck: true });
      if (isNew) check.getState().expectWalk(note);
      else showToast(CHECK_STRINGS.alreadyRunning, 'info');
      return true;
    } catch (error) {
      logFailure('startArrivalCheck')(error);
      showToast(CHECK_STRINGS.arrival.startFailed, 'danger');
      return false;
    }
  }

  return {
    coveringCheck,
    hasEarlierCheck,
    isEnabled,
    setEnabled,
    async startIfEnabled({ destinationLabel, durationS }) {
      const note = CHECK_STRINGS.arrival.composeNote(destinationLabel);
      if (hasEarlierCheck) return changeEarlierCheck(note);
      return isEnabled && !coveringCheck ? startCheck(note, durationS) : true;
    },
  };
}

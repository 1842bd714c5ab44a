import { TZDate } from '@date-fns/tz';
import { useState } from 'react';

import { type CheckDeadline, resolveClockTime, resolveDeadline } from '@domain/check/deadline';
import { DEFAULT_CHECK_MINUTES } from '@domain/schemas/check';
import { MINUTE_MS } from '@domain/time';

import { CHECK_STRINGS } from '@/constants/strings/check';

import { useAction } from '@/hooks/ui/use-action';
import { useNow } from '@/hooks/ui/use-now';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore, useServices } from '@/hooks/use-app-context';

export type DeadlineMode = 'duration' | 'clockTime';

export interface ClockTime {
  hour: number;
  minute: number;
}

/** The interval between the minutes that the pickers offer. */
export const PICKER_STEP_MIN = 5;

function roundUpToClockTime(epochMs: number, timeZone: string): ClockTime {
  const stepMs = PICKER_STEP_MIN * MINUTE_MS;
  const date = new TZDate(Math.ceil(epochMs / stepMs) * stepMs, timeZone);
  return { hour: date.getHours(), minute: date.getMinutes() };
}

export function useCheckForm() {
  const timeZone = useServices().device.getTimeZone();
  const now = useNow();
  const showToast = useToast();
  const startCheck = useAppStore('check', (state) => state.start);
  const defaultMin = useAppStore(
    'session',
    (state) => state.session?.user.defaultCheckMinutes ?? DEFAULT_CHECK_MINUTES,
  );

  const [mode, setMode] = useState<DeadlineMode>('duration');
  const [chosenMin, setDurationMin] = useState<number | null>(null);
  const [chosenTime, setClockTime] = useState<ClockTime | null>(null);
  const [note, setNote] = useState('');

  const durationMin = chosenMin ?? defaultMin;
  const clockTime =
    chosenTime ?? roundUpToClockTime(now + DEFAULT_CHECK_MINUTES * MINUTE_MS, timeZone);
  const deadline: CheckDeadline =
    mode === 'duration' ? { durationMin } : { dueAt: resolveClockTime(clockTime, now, timeZone) };

  const submission = useAction(
    async () => {
      const isNew = await startCheck({
        deadline,
        note: note.trim() || null,
        isArrivalCheck: false,
      });
      if (!isNew) showToast(CHECK_STRINGS.alreadyRunning, 'info');
    },
    { errorDisplay: 'inline' },
  );

  return {
    mode,
    setMode,
    durationMin,
    setDurationMin,
    clockTime,
    setClockTime,
    note,
    setNote,
    result: resolveDeadline(deadline, now),
    submission,
  };
}

export type CheckForm = ReturnType<typeof useCheckForm>;

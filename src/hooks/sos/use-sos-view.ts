import type { SosPhase } from '@domain/sos/sos-phase';
import type { PhoneSosStatus } from '@domain/sos/sos-status';

import { SOS_STRINGS } from '@/constants/strings/sos';
import { useAppStore } from '@/hooks/use-app-context';

export interface SosView extends PhoneSosStatus {
  phase: SosPhase;
  title: string;
}

/** Returns what the SOS screen shows, or null when it has nothing to show. */
export function useSosView(): SosView | null {
  const status: PhoneSosStatus = useAppStore('sos', (state) => state);
  const { phase, isVisible, isPractice } = status;
  if (!phase || !isVisible) return null;
  const { titles } = isPractice ? SOS_STRINGS.practice : SOS_STRINGS;
  return { ...status, phase, title: titles[phase] };
}

import { useState } from 'react';

import { WalkNotice } from '@/components/route/WalkNotice';
import { Notice } from '@/components/ui/Notice';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { useDueTime } from '@/hooks/check/use-due-time';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore } from '@/hooks/use-app-context';

const strings = CHECK_STRINGS.lowBattery;

/**
 * States what will happen if the battery empties. With `isFloating`, it is drawn for a map, and can
 * be closed.
 */
export function LowBatteryNotice({ isFloating = false }: { isFloating?: boolean }) {
  const formatTime = useDueTime();
  const warning = useAppStore('battery', (state) => state.warning);
  const dueAt = useAppStore('check', (state) => state.runningCheck?.dueAt);
  const message = warning && strings.describeRisk(dueAt === undefined ? null : formatTime(dueAt));
  useAnnouncement(warning && strings.title);
  const [isClosed, setIsClosed] = useState(false);
  if (!message || isClosed) return null;

  const content = { icon: 'battery-alert-variant-outline', title: strings.title, message } as const;
  return isFloating ? (
    <WalkNotice {...content} color="danger" onDismiss={() => setIsClosed(true)} />
  ) : (
    <Notice {...content} tone="danger" />
  );
}

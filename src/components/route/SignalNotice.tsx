import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import type { SignalWarning } from '@/hooks/route/use-signal-warning';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore } from '@/hooks/use-app-context';

import { WalkNotice } from './WalkNotice';

/** Says that the phone cannot follow the walker, and lets them step through the turns that remain. */
export function SignalNotice({
  signalWarning,
  hasTurn,
}: {
  signalWarning: SignalWarning;
  hasTurn: boolean;
}) {
  const skipStep = useAppStore('walk', (state) => state.skipStep);
  const { title, spokenAdvice } = FOLLOWING_STRINGS[signalWarning];
  useAnnouncement(`${title}. ${spokenAdvice}`);
  return (
    <WalkNotice
      color="accentText"
      icon="crosshairs-question"
      title={title}
      action={hasTurn ? { label: FOLLOWING_STRINGS.nextTurn, onPress: skipStep } : undefined}
    />
  );
}

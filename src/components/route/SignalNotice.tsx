import type { Guidance } from '@domain/navigation/guidance';
import { isWeakFix } from '@domain/navigation/route-progress';
import { isNearTown } from '@domain/navigation/town-proximity';
import { SECOND_MS } from '@domain/time';

import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useNow } from '@/hooks/ui/use-now';
import { useAppStore, useServices } from '@/hooks/use-app-context';

import { WalkNotice } from './WalkNotice';

const SIGNAL_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Says when the phone cannot follow the walker, and then lets them step through the turns. */
export function SignalNotice({ guidance }: { guidance: Guidance }) {
  const { config } = useServices().town;
  const now = useNow(SIGNAL_CHECK_INTERVAL_MS);
  const skipStep = useAppStore('walk', (state) => state.skipStep);
  const problem = useAppStore('position', ({ fix }) => {
    if (!fix || !isNearTown(fix, config)) return FOLLOWING_STRINGS.noPosition;
    return isWeakFix(fix, now) ? FOLLOWING_STRINGS.weakSignal : null;
  });
  useAnnouncement(problem && `${problem.title}. ${problem.spokenAdvice}`);
  if (!problem) return null;

  const isLastStep = guidance.step.maneuver === 'arrive';
  const label = isLastStep ? FOLLOWING_STRINGS.finish : FOLLOWING_STRINGS.nextTurn;
  return (
    <WalkNotice
      color="accentText"
      icon="crosshairs-question"
      title={problem.title}
      action={{ label, onPress: skipStep }}
    />
  );
}

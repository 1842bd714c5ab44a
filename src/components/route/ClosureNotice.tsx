import { useNavigation } from '@react-navigation/native';

import type { SafeSpaceClosure } from '@domain/navigation/safe-space-closure';
import type { Destination } from '@domain/schemas/route';

import { selectNearestSafeSpace } from '@/components/safe-spaces/nearest-safe-space';
import { Notice } from '@/components/ui/Notice';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { useOtherSafeSpaces } from '@/hooks/route/use-other-safe-spaces';
import { useWalkToSafeSpace } from '@/hooks/safe-spaces/use-walk-to-safe-space';

import { WalkNotice } from './WalkNotice';

interface ClosureNoticeProps {
  closure: SafeSpaceClosure;
  destination: Destination;
  /** Draws it over a map instead of in a sheet. */
  isFloating?: boolean;
}

const strings = FOLLOWING_STRINGS.otherSafeSpace;

/**
 * Says that the safe space at `destination` will be unavailable on arrival, and offers the next
 * one.
 */
export function ClosureNotice({ closure, destination, isFloating }: ClosureNoticeProps) {
  const navigation = useNavigation();
  const walkToSafeSpace = useWalkToSafeSpace();
  const next = selectNearestSafeSpace(useOtherSafeSpaces(destination));
  const title = FOLLOWING_STRINGS.describeClosure(closure, destination.label);
  const offer = next
    ? {
        message: strings.describeNext(next.safeSpace.feature.name, next.distanceText),
        action: { label: strings.go, onPress: () => walkToSafeSpace(next.safeSpace.feature) },
      }
    : {
        message: strings.none,
        action: { label: strings.seeList, onPress: () => navigation.navigate('SafeSpaces') },
      };

  return isFloating ? (
    <WalkNotice icon="door-closed-lock" color="danger" title={title} {...offer} />
  ) : (
    <Notice icon="door-closed-lock" tone="danger" title={title} {...offer} />
  );
}

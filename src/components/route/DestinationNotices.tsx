import { formatDistance } from '@domain/format-distance';
import { hasShortfall } from '@domain/navigation/route-progress';
import type { RouteCandidate } from '@domain/schemas/route';
import { SECOND_MS } from '@domain/time';

import { Notice } from '@/components/ui/Notice';
import { ROUTE_STRINGS } from '@/constants/strings/route';
import { useNow } from '@/hooks/ui/use-now';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { selectClosure } from '@/stores/route/destination-closure';
import type { RouteParams } from '@/types/route-navigation';

import { ClosureNotice } from './ClosureNotice';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

/** What the walker must know about the end of `route` before they start. */
export function DestinationNotices(props: { params: RouteParams; route: RouteCandidate }) {
  const { destination, isSafeSpace } = props.params;
  const { route } = props;
  const { timeZone } = useServices().town.config;
  const now = useNow(CLOCK_INTERVAL_MS);
  const timing = { now, arrivalAt: now + route.durationS * SECOND_MS, timeZone };
  const closure = useAppStore('features', (state) =>
    isSafeSpace ? selectClosure(state, destination, timing) : null,
  );

  return (
    <>
      {closure && <ClosureNotice closure={closure} destination={destination} />}
      {hasShortfall(route) && (
        <Notice
          tone="warning"
          icon="map-marker-distance"
          title={ROUTE_STRINGS.shortfall.describeTitle(formatDistance(route.shortfallM))}
          message={ROUTE_STRINGS.shortfall.message}
        />
      )}
    </>
  );
}

import { useEffect, useMemo, useState } from 'react';

import { selectWatchedLocation } from '@domain/location/watch-status';
import type { ContactLink } from '@domain/schemas/contact';
import type { LiveLocation } from '@domain/schemas/location';
import { MINUTE_MS } from '@domain/time';

import { useServices } from '@/hooks/use-app-context';
import { logFailure } from '@/utils/log-failure';

export type LiveLocationState =
  | { status: 'not_shared' | 'loading' | 'no_position'; location: null }
  | { status: 'failed'; location: LiveLocation | null }
  | { status: 'located'; location: LiveLocation };

const LOADING: LiveLocationState = { status: 'loading', location: null };
const NOT_SHARED: LiveLocationState = { status: 'not_shared', location: null };

/**
 * Follows a walker's position while `link.canWatch`. The link decides when access ends, because a
 * revoked listener learns of it only at the document's next change.
 */
export function useLiveLocation({ ownerId, canWatch, sos }: ContactLink) {
  const { locations, serverClock } = useServices();
  const [state, setState] = useState<LiveLocationState>(LOADING);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!canWatch) return;
    // A clock that is behind would show an old position as live.
    serverClock.synchronize(MINUTE_MS).catch(logFailure('synchronizeClock'));
    const unsubscribe = locations.subscribeToLiveLocation(ownerId, {
      onValue: (location) =>
        setState(location ? { status: 'located', location } : { status: 'no_position', location }),
      onError: () => setState({ status: 'failed', location: null }),
    });
    return () => {
      unsubscribe();
      setState(LOADING);
    };
  }, [attemptCount, canWatch, locations, ownerId, serverClock]);

  const watchedState = useMemo((): LiveLocationState => {
    const location = selectWatchedLocation(state.location, sos);
    if (state.status === 'failed') return { status: 'failed', location };
    return location ? { status: 'located', location } : state;
  }, [sos, state]);

  return {
    ...(canWatch ? watchedState : NOT_SHARED),
    retry: () => setAttemptCount((count) => count + 1),
  };
}

import type { LocationRepository } from '@/services/location/location-repository';

/** The Firestore emulator stamps `receivedAt` with the real time, which a sandbox's clock runs ahead of. */
export function shiftArrivalTimes(
  locations: LocationRepository,
  getClockOffsetMs: () => number,
): LocationRepository {
  return {
    ...locations,
    subscribeToLiveLocation: (walkerId, { onValue, onError }) =>
      locations.subscribeToLiveLocation(walkerId, {
        onError,
        onValue: (location) =>
          onValue(
            location?.receivedAt === undefined
              ? location
              : { ...location, receivedAt: location.receivedAt + getClockOffsetMs() },
          ),
      }),
  };
}

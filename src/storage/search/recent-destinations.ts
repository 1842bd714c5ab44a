import { z } from 'zod';

import { calculateDistanceM } from '@domain/geometry/coordinates';
import { destinationSchema } from '@domain/schemas/route';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

const recentDestinationSchema = destinationSchema.extend({
  isSafeSpace: z.boolean(),
  usedAt: z.number(),
});
export type RecentDestination = z.infer<typeof recentDestinationSchema>;

const MAX_RECENT_COUNT = 6;
const SAME_PLACE_DISTANCE_M = 25;

/** The places that the user last chose, newest first. They never leave the phone. */
export function createRecentDestinations(storage: KeyValueStorage) {
  const stored = createStoredValue(
    storage,
    'personal.recentDestinations',
    z.array(recentDestinationSchema),
  );
  const load = async () => (await stored.load()) ?? [];
  return {
    load,
    clear: stored.remove,
    async add(destination: RecentDestination): Promise<void> {
      const others = (await load()).filter(
        (recent) =>
          recent.label !== destination.label ||
          calculateDistanceM(recent, destination) > SAME_PLACE_DISTANCE_M,
      );
      await stored.save([destination, ...others].slice(0, MAX_RECENT_COUNT));
    },
  };
}

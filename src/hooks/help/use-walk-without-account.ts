import { roundPosition } from '@domain/navigation/safe-space-proximity';
import { createTownPlanner } from '@domain/routing/town-planner';
import type { MapFeature } from '@domain/schemas/feature';
import { routePreferencesSchema } from '@domain/schemas/route';

import { useAction } from '@/hooks/ui/use-action';
import { useAppContext } from '@/hooks/use-app-context';

/** Starts the shortest walk to a safe space. It is planned on the phone, so it works offline. */
export function useWalkWithoutAccount() {
  const { services, stores } = useAppContext();

  return useAction(async ({ name, lat, lon }: MapFeature) => {
    const { fix } = stores.position.getState();
    if (!fix) return;
    // The route starts where the safe space's card measured from.
    const origin = roundPosition(fix);
    const target = {
      destination: { label: name, lat, lon },
      isSafeSpace: true,
      preferences: routePreferencesSchema.parse({}),
    };
    const route = createTownPlanner(services.town).planShortestRoute(
      { ...target, origin },
      services.serverClock.now(),
      stores.features.getState().closures,
    );
    stores.walk
      .getState()
      .start(target, { planId: null, candidates: [route], plannedFrom: origin }, 0);
  });
}

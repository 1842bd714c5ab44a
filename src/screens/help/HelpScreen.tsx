import { useEffect } from 'react';

import { HelpDirections } from '@/components/help/HelpDirections';
import { HelpOverview } from '@/components/help/HelpOverview';
import { usePublicSafeSpaces } from '@/hooks/help/use-public-safe-spaces';
import { useSafeSpaceRanking } from '@/hooks/safe-spaces/use-ranked-safe-spaces';
import { useAppContext, useAppStore } from '@/hooks/use-app-context';

/** Help for someone who is not signed in. Their position stays on the phone. */
export function HelpScreen() {
  const { stores } = useAppContext();
  const walk = useAppStore('walk', (state) => state.walk);
  const list = usePublicSafeSpaces();
  const rankedSafeSpaces = useSafeSpaceRanking(list.safeSpaces);

  useEffect(() => {
    const releaseWatch = stores.position.getState().acquireWatch();
    return () => {
      releaseWatch();
      stores.walk.getState().cancel();
      stores.walk.getState().dismissArrival();
    };
  }, [stores]);

  if (!walk) return <HelpOverview list={list} rankedSafeSpaces={rankedSafeSpaces} />;
  return (
    <HelpDirections
      walk={walk}
      safeSpaces={list.safeSpaces ?? []}
      rankedSafeSpaces={rankedSafeSpaces ?? []}
    />
  );
}

import { useEffect, useState } from 'react';

import type { StreetGraph } from '@domain/streets/street-graph';

import { useServices } from '@/hooks/use-app-context';
import { logFailure } from '@/utils/log-failure';

/** Returns null while the graph loads. The SOS button responds meanwhile. */
export function useStreetGraph(): StreetGraph | null {
  const { town } = useServices();
  const [graph, setGraph] = useState<StreetGraph | null>(null);
  useEffect(() => {
    town.loadStreetGraph().then(setGraph, logFailure('loadStreetGraph'));
  }, [town]);
  return graph;
}

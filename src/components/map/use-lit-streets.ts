import { useEffect, useState } from 'react';

import { runStepsAsync } from '@domain/incremental-task';
import { traceLitStreetsInSteps } from '@domain/map/lit-streets';

import { useAppStore, useServices } from '@/hooks/use-app-context';
import type { MapLine } from '@/types/map';
import { MIN_LIGHT_ZOOM_LEVEL } from '@/utils/feature-clusters';
import { logFailure } from '@/utils/log-failure';
import type { MarkerArea } from '@/utils/marker-area';

/** Each line is two native polylines. The lines that are left out are the smallest. */
const MAX_LINE_COUNT = 60;
const NO_LINES: readonly MapLine[] = [];

/** Returns the lit streets in `area`. They are traced in steps, so the SOS button still responds. */
export function useLitStreets(area: MarkerArea | null): readonly MapLine[] {
  const { town } = useServices();
  const features = useAppStore('features', (state) => state.features);
  const [lines, setLines] = useState(NO_LINES);
  const bounds = area && area.zoomLevel >= MIN_LIGHT_ZOOM_LEVEL ? area.bounds : null;

  useEffect(() => {
    if (!bounds) return;
    const controller = new AbortController();
    town
      .loadStreetGraph()
      .then((graph) =>
        runStepsAsync(traceLitStreetsInSteps(graph, features, bounds), controller.signal),
      )
      .then((pointLists) => {
        if (!pointLists) return;
        setLines(
          pointLists
            .slice(0, MAX_LINE_COUNT)
            .map((points, index) => ({ id: `lit:${index}`, kind: 'lit', points })),
        );
      })
      .catch(logFailure('traceLitStreets'));
    return () => controller.abort();
  }, [town, features, bounds]);

  return bounds ? lines : NO_LINES;
}

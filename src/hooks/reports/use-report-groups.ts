import { useEffect, useState } from 'react';

import { runStepsAsync } from '@domain/incremental-task';
import { groupReportsInSteps, type ReportGroup } from '@domain/reports/group-reports';
import { findNearestStreetName } from '@domain/streets/street-graph';

import { useStreetGraph } from '@/hooks/map/use-street-graph';
import { useAppStore } from '@/hooks/use-app-context';

import { logFailure } from '@/utils/log-failure';
import { useOpenReports } from './use-open-reports';

/** `groups` is null until the reports, the features and the streets have loaded. */
export function useReportGroups() {
  const { reports, hasFailed } = useOpenReports();
  const features = useAppStore('features', (state) => (state.isLoaded ? state.features : null));
  const graph = useStreetGraph();
  const [groups, setGroups] = useState<ReportGroup[] | null>(null);

  useEffect(() => {
    if (!reports || !features || !graph) return;
    const controller = new AbortController();
    const steps = groupReportsInSteps(reports, features, (position) =>
      findNearestStreetName(graph, position),
    );
    runStepsAsync(steps, controller.signal).then(
      (result) => result && setGroups(result),
      logFailure('groupReports'),
    );
    return () => controller.abort();
  }, [features, graph, reports]);

  return { groups, hasFailed };
}

import { ActivityIndicator } from 'react-native';

import { exportCountsAsCsv, exportGapsAsCsv } from '@domain/file-export/write-evidence';
import { exportFeaturesAsCsv, exportFeaturesAsGeoJson } from '@domain/file-export/write-features';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';
import { useExport } from '@/hooks/partnership/use-export';
import type { Action } from '@/hooks/ui/use-action';
import { useTheme } from '@/hooks/ui/use-theme';
import { useAppContext } from '@/hooks/use-app-context';
import { ConnectionError } from '@/utils/connection-error';

const strings = PARTNERSHIP_STRINGS.exports;

function ExportRow({ action, ...props }: ListRowProps & { action: Action<[]> }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      hasChevron={!action.isPending}
      trailing={
        action.isPending && (
          <ActivityIndicator aria-label={strings.preparing} color={colors.textSecondary} />
        )
      }
      onPress={action.run}
    />
  );
}

export function ExportList() {
  const { services, stores } = useAppContext();

  /** An outdated copy is refused, because importing it would offer to reverse newer changes. */
  async function loadFeatures() {
    await stores.features.getState().synchronize();
    const { features, hasFailed } = stores.features.getState();
    if (hasFailed) throw new ConnectionError('The features could not be synchronised');
    return features;
  }

  const featuresCsv = useExport('features', 'csv', () => loadFeatures().then(exportFeaturesAsCsv));
  const featuresGeoJson = useExport('features', 'geojson', () =>
    loadFeatures().then(exportFeaturesAsGeoJson),
  );
  const gaps = useExport('lighting-gaps', 'csv', async () =>
    exportGapsAsCsv((await services.functions.call('listLightingGaps', {})).gaps),
  );
  const counts = useExport('counts', 'csv', () =>
    services.partnership.listDailyCounts().then(exportCountsAsCsv),
  );

  return (
    <ListGroup>
      <ExportRow icon="table" tone="success" {...strings.featuresCsv} action={featuresCsv} />
      <ExportRow
        icon="layers"
        tone="success"
        {...strings.featuresGeoJson}
        action={featuresGeoJson}
      />
      <ExportRow icon="lightbulb-off" {...strings.gaps} action={gaps} />
      <ExportRow icon="chart-bar" tone="info" {...strings.counts} action={counts} />
    </ListGroup>
  );
}

import { roundCoordinates } from '../geometry/coordinates';
import { decodePolyline } from '../geometry/polyline';
import type { Steps } from '../incremental-task';
import { type DailyCounts, type LightingGap, METRICS } from '../schemas/partnership';
import { writeCsv } from './write-csv';

/** Writes a row for each hour in which something was counted. */
export function exportCountsAsCsv(days: readonly DailyCounts[]): Steps<string> {
  const rows = days.flatMap((day) =>
    day.walks.flatMap((_, hour) => {
      const counts = METRICS.map((metric) => day[metric][hour] ?? 0);
      return counts.some((count) => count > 0) ? [[day.date, hour, ...counts]] : [];
    }),
  );
  return writeCsv(['date', 'hour', 'walks', 'checks', 'sos_alerts'], rows);
}

const GAP_COLUMNS = [
  'rank',
  'street',
  'near',
  'unlit_metres',
  'percent_of_walks',
  'start_latitude',
  'start_longitude',
  'end_latitude',
  'end_longitude',
];

export function exportGapsAsCsv(gaps: readonly LightingGap[]): Steps<string> {
  const rows = gaps.map(({ streetName, isNamed, lengthM, walkShare, polyline }, index) => {
    const line = decodePolyline(polyline);
    const ends = [...line.slice(0, 1), ...line.slice(-1)].map(roundCoordinates);
    return [
      index + 1,
      isNamed ? streetName : null,
      isNamed ? null : streetName,
      Math.round(lengthM),
      Math.round(walkShare * 1_000) / 10,
      ...ends.flatMap(({ lat, lon }) => [lat, lon]),
    ];
  });
  return writeCsv(GAP_COLUMNS, rows);
}

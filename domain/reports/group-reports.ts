import { calculatePlanarDistanceM, type Coordinates } from '../geometry/coordinates';
import type { Steps } from '../incremental-task';
import type { MapFeature } from '../schemas/feature';
import type { ReportKind, WalkerReport } from '../schemas/report';
import { REPORT_KIND_BY_FEATURE_TYPE } from './report-form';

/** The reports of one kind about one feature or, when there is none, one street. */
export interface ReportGroup {
  key: string;
  kind: ReportKind;
  feature: MapFeature | null;
  streetName: string | null;
  /** Newest first. */
  reports: [WalkerReport, ...WalkerReport[]];
}

const MAX_FEATURE_DISTANCE_M = 30;
/** Keeps two places on one long street apart, because an action applies to the whole group. */
const MAX_GROUP_RADIUS_M = 150;

/** Returns the feature that the report names, or else the nearest one that its kind can be about. */
function findReportedFeature(
  report: WalkerReport,
  features: readonly MapFeature[],
): MapFeature | null {
  const measureDistanceM = (feature: MapFeature) => calculatePlanarDistanceM(feature, report);
  const candidates = features.filter(
    ({ type }) => REPORT_KIND_BY_FEATURE_TYPE[type] === report.kind,
  );
  return (
    candidates.find(({ id }) => id === report.featureId) ??
    candidates
      .filter((feature) => measureDistanceM(feature) <= MAX_FEATURE_DISTANCE_M)
      .sort((first, second) => measureDistanceM(first) - measureDistanceM(second))[0] ??
    null
  );
}

/** Returns the groups in the order of their newest reports. It yields after each report. */
export function* groupReportsInSteps(
  reports: readonly WalkerReport[],
  features: readonly MapFeature[],
  findStreetName: (position: Coordinates) => string | null,
): Steps<ReportGroup[]> {
  const groups: ReportGroup[] = [];
  for (const report of [...reports].sort((first, second) => second.reportedAt - first.reportedAt)) {
    const { id, kind } = report;
    const feature = findReportedFeature(report, features);
    const streetName = findStreetName(feature ?? report);
    const group = groups.find(
      (other) =>
        other.kind === kind &&
        other.feature === feature &&
        other.streetName === streetName &&
        (feature !== null ||
          calculatePlanarDistanceM(other.reports[0], report) <= MAX_GROUP_RADIUS_M),
    );
    if (group) group.reports.push(report);
    else groups.push({ key: id, kind, feature, streetName, reports: [report] });
    yield;
  }
  return groups;
}

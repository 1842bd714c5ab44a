import { runAllSteps } from '@domain/incremental-task';
import { groupReportsInSteps } from '@domain/reports/group-reports';

import { buildFeature, buildPosition } from '../../../support/builders';

const LAMPS = [0, 40].map((eastM) =>
  buildFeature({ id: `lamp-${eastM}`, type: 'light', ...buildPosition(eastM) }),
);

const buildReport = (id: string, kind: string, eastM: number, overrides = {}) => ({
  ...buildPosition(eastM),
  id,
  kind,
  featureId: null,
  note: '',
  reportedAt: 0,
  ...overrides,
});
const groupReports = (...reports) =>
  runAllSteps(groupReportsInSteps(reports, LAMPS, () => 'Mill Lane'));
const listIds = (groups) => groups.map(({ reports }) => reports.map(({ id }) => id));

it('assigns a dead light to the nearest lamp', () => {
  expect(groupReports(buildReport('a', 'light_out', 25))[0].feature.id).toBe('lamp-40');
});

it('prefers the feature that the report names', () => {
  expect(
    groupReports(buildReport('a', 'light_out', 25, { featureId: 'lamp-0' }))[0].feature.id,
  ).toBe('lamp-0');
});

it('assigns no lamp that is over 30 m away', () => {
  expect(groupReports(buildReport('a', 'light_out', 80))[0].feature).toBeNull();
});

it('groups the reports of one feature, newest first', () => {
  const groups = groupReports(
    buildReport('a', 'light_out', 2),
    buildReport('b', 'light_out', 5, { reportedAt: 1 }),
  );

  expect(listIds(groups)).toEqual([['b', 'a']]);
});

it('groups the reports of one street by kind', () => {
  const groups = groupReports(
    buildReport('a', 'way_blocked', 0),
    buildReport('b', 'feels_unsafe', 0),
    buildReport('c', 'way_blocked', 60),
  );

  expect(listIds(groups)).toEqual([['a', 'c'], ['b']]);
});

it('does not group distant reports on one street', () => {
  expect(
    groupReports(buildReport('a', 'way_blocked', 0), buildReport('b', 'way_blocked', 500)),
  ).toHaveLength(2);
});

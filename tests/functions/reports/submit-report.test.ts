import { COLLECTIONS } from '@domain/schemas/collections';

import { buildPosition } from '../../support/builders';
import { buildRefusal } from '../support/build-refusal';
import { createTestServer } from '../support/test-server';

const REPORT = {
  ...buildPosition(),
  id: 'report-1',
  kind: 'light_out',
  featureId: null,
  note: 'Dark since Monday',
  reportedAt: 1_000,
};

let server;
let walker;

beforeEach(async () => {
  server = createTestServer();
  walker = await server.createUser();
});
afterEach(() => server.close());

const submitReport = (overrides = {}) =>
  server.callFunction(walker, 'submitReport', { ...REPORT, ...overrides });
const readReports = async () =>
  (await server.firestore.collection(COLLECTIONS.walkerReports).get()).docs;

async function exhaustDailyLimit() {
  for (let index = 1; index <= 10; index++) await submitReport({ id: `report-${index}` });
}

it('stores a report with no field for its author', async () => {
  await submitReport();

  const [report] = await readReports();
  expect(Object.keys(report.data()).sort()).toEqual([
    'expiresAt',
    'featureId',
    'isOpen',
    'kind',
    'lat',
    'lon',
    'note',
    'reportedAt',
  ]);
});

it('does not reopen a closed report when its request is repeated', async () => {
  await submitReport();
  await (await readReports())[0].ref.update({ isOpen: false });

  await submitReport();

  expect((await readReports()).map((report) => report.get('isOpen'))).toEqual([false]);
});

it('refuses the eleventh report of a day', async () => {
  await exhaustDailyLimit();

  await expect(submitReport({ id: 'report-11' })).rejects.toMatchObject(
    buildRefusal('report_limit_reached'),
  );
});

it('acknowledges a repeated request at the limit', async () => {
  await exhaustDailyLimit();

  await expect(submitReport({ id: 'report-10' })).resolves.toEqual({});
});

it('refuses a position outside the town', async () => {
  await expect(submitReport({ lat: 0, lon: 0 })).rejects.toMatchObject(
    buildRefusal('invalid_request'),
  );
});

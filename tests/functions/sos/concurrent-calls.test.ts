import { Transaction } from 'firebase-admin/firestore';

import { ALERT_SUBJECT, runBeforeNextCommit, setUpSosScenario } from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const sos = setUpSosScenario(server);

const sendOverlappingCalls = () =>
  Promise.all([sos.startSos(), sos.activateSos(), sos.activateSos(), sos.startCheck()]);

it('alerts once when a walker’s calls overlap', async () => {
  await sendOverlappingCalls();

  expect(await sos.readEvents()).toMatchObject([{ state: 'active', alertRound: 1 }]);
  expect(sos.getSubjects()).toEqual([ALERT_SUBJECT]);
});

it('has no transaction aborted by a deadlock when a walker’s calls overlap', async () => {
  const rollBack = jest.spyOn(Transaction.prototype, 'rollback');

  await sendOverlappingCalls();

  expect(rollBack).not.toHaveBeenCalled();
});

it('does not confirm the cancel of a press that concurrently alerts the contacts', async () => {
  await sos.startSos();
  runBeforeNextCommit(() => sos.activateSos({ sosId: 'sos-2' }));

  const status = await sos.cancelSos('sos-2');

  expect(status).toMatchObject({ sosId: 'sos-1', state: 'active' });
});

import { muteLogger } from './support/mute-logger';
import { setUpSosScenario } from './support/sos-scenario';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
const sos = setUpSosScenario(server);

function failTransactions() {
  const error = Object.assign(new Error('alex@example.test is at 60.17'), { code: 14 });
  jest.spyOn(server.firestore, 'runTransaction').mockRejectedValue(error);
}

it('logs a failed callable as a crash report', async () => {
  const writeLogEntry = muteLogger();
  failTransactions();

  await expect(sos.activateSos()).rejects.toMatchObject({ code: 'internal' });

  expect(writeLogEntry).toHaveBeenCalledWith({
    severity: 'ERROR',
    message: expect.stringMatching(/^activateSos\.Error\.14: reported by the server\n {4}at /),
    serviceContext: { service: 'waylight-server', version: 'unknown' },
  });
});

it.each([
  ['callable', () => sos.activateSos()],
  ['task', () => server.functions.processDueWork.run({ data: { kind: 'sos', id: 'sos-1' } })],
])('neither logs nor throws the error message of a failed %s', async (_kind, invoke) => {
  const writeLogEntry = muteLogger();
  failTransactions();

  const error = await invoke().catch((reason) => reason);

  expect(writeLogEntry).toHaveBeenCalledTimes(1);
  expect(JSON.stringify([writeLogEntry.mock.calls, error.stack])).not.toMatch(/alex@|60\.17/);
});

it('logs no refusal', async () => {
  const writeLogEntry = muteLogger();

  await expect(sos.extendCheck()).rejects.toMatchObject({ code: 'not-found' });

  expect(writeLogEntry).not.toHaveBeenCalled();
});

import { createCrashReporter } from '@/services/crash-reporter';
import { ConnectionError } from '@/utils/connection-error';
import { reportFailure } from '@/utils/log-failure';

import { createFakeDevice } from '../../../../dev/fakes/fake-device';

const ENDPOINT_URL = 'https://functions.example.test/reportCrash';
const HERMES_STACK = `TypeError: mum@example.test is at 60.16952, 24.93545
    at renderRow (address at /data/user/0/index.android.bundle:1:20456)
    at map (native)
    at http://192.168.1.20:8081/index.bundle?platform=android:88:7`;

function setUpReporter() {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null));
  const device = { ...createFakeDevice(), appVersion: '1.2.3' };
  const reporter = createCrashReporter(ENDPOINT_URL, device);
  return {
    device,
    fetchMock,
    reporter,
    getReport: () => JSON.parse(fetchMock.mock.calls[0][1].body),
  };
}

afterEach(() => jest.restoreAllMocks());

it('posts the type and frames of an uncaught error, without its message or paths', () => {
  const { device, getReport } = setUpReporter();

  device.uncaughtErrors.listeners.emit(
    Object.assign(new TypeError(), { stack: HERMES_STACK }),
    true,
  );

  expect(getReport()).toEqual({
    errorName: 'TypeError',
    isFatal: true,
    appVersion: '1.2.3',
    frames: [
      { functionName: 'renderRow', line: 1, column: 20456 },
      { functionName: 'anonymous', line: 88, column: 7 },
    ],
  });
});

it('reports a thrown value that is not an Error without its contents', () => {
  const { reporter, getReport } = setUpReporter();

  reporter.report({ lat: 60.17 }, false);

  expect(getReport()).toEqual({
    errorName: 'NonError',
    frames: [],
    isFatal: false,
    appVersion: '1.2.3',
  });
});

it('posts at most 10 reports per launch', () => {
  const { reporter, fetchMock } = setUpReporter();

  for (let index = 0; index < 15; index += 1) reporter.report(new Error(), false);

  expect(fetchMock).toHaveBeenCalledTimes(10);
});

describe('a report that was not delivered', () => {
  const waitForPromises = () => new Promise(setImmediate);

  async function setUpUndeliveredReport(respond = () => Promise.reject(new TypeError('Offline'))) {
    const setup = setUpReporter();
    await waitForPromises();
    setup.fetchMock.mockImplementationOnce(respond);
    setup.reporter.report(new RangeError(), true);
    await waitForPromises();
    setup.fetchMock.mockClear();
    return setup;
  }

  async function relaunchReporter(device) {
    createCrashReporter(ENDPOINT_URL, device);
    await waitForPromises();
  }

  it('is posted when the network returns', async () => {
    const { device, getReport } = await setUpUndeliveredReport();

    device.network.setOnline(true);
    await waitForPromises();

    expect(getReport()).toMatchObject({ errorName: 'RangeError', isFatal: true });
  });

  it('is posted at the next launch when the process ended during its request', async () => {
    const { device, getReport } = await setUpUndeliveredReport(() => new Promise(() => undefined));

    await relaunchReporter(device);

    expect(getReport()).toMatchObject({ errorName: 'RangeError' });
  });

  it('is posted only once more', async () => {
    const { device, fetchMock } = await setUpUndeliveredReport();

    await relaunchReporter(device);
    await relaunchReporter(device);

    expect(fetchMock).toHaveBeenCalledTimes(1);
  });

  it.each([
    [400, 0],
    [429, 1],
    [503, 1],
  ])('after the status %d is posted %d more times', async (status, expectedCount) => {
    const { device, fetchMock } = await setUpUndeliveredReport(
      async () => new Response(null, { status }),
    );

    await relaunchReporter(device);

    expect(fetchMock).toHaveBeenCalledTimes(expectedCount);
  });

  it('is dropped when 20 newer ones are stored', async () => {
    const { device, fetchMock } = await setUpUndeliveredReport();
    jest.spyOn(console, 'warn').mockImplementation();
    fetchMock.mockRejectedValue(new TypeError('Offline'));
    for (let index = 0; index < 20; index += 1) reportFailure(`operation${index}`)(new Error());
    await waitForPromises();
    fetchMock.mockClear().mockResolvedValue(new Response(null));

    await relaunchReporter(device);

    expect(fetchMock).toHaveBeenCalledTimes(20);
  });
});

describe('reportFailure', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  it('posts the operation name and error type, without the message', () => {
    const { getReport } = setUpReporter();

    reportFailure('storeSos')(Object.assign(new RangeError('Alex at 60.16952'), { stack: '' }));

    expect(getReport()).toEqual({
      errorName: 'storeSos.RangeError',
      frames: [],
      isFatal: false,
      appVersion: '1.2.3',
    });
  });

  it('posts each operation once per launch', () => {
    const { fetchMock } = setUpReporter();

    for (const name of ['storeSos', 'storeSos', 'sendPing']) reportFailure(name)(new Error());

    expect(fetchMock).toHaveBeenCalledTimes(2);
  });

  it('does not post a lost connection', () => {
    const { fetchMock } = setUpReporter();

    reportFailure('sendPing')(new ConnectionError());

    expect(fetchMock).not.toHaveBeenCalled();
  });
});

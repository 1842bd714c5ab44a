import { logger } from 'firebase-functions/logger';

import { FakeClock } from '../../../../dev/fakes/fake-clock';
import { createCrashHandler } from '../../../../functions/account/report-crash';

jest.mock('firebase-functions/logger', () => ({ logger: { write: jest.fn() } }));

const REPORT = {
  errorName: 'TypeError',
  frames: [{ functionName: 'renderRow', line: 1, column: 20 }],
  isFatal: true,
  appVersion: '1.0.0',
};

function setUpHandler() {
  const clock = new FakeClock({ now: () => 0 });
  const handleRequest = createCrashHandler(clock);
  const postReport = (body, method = 'POST') =>
    handleRequest({ method, body, rawBody: Buffer.from(JSON.stringify(body)) });
  return { clock, postReport };
}

beforeEach(() => jest.clearAllMocks());

it('logs a report as a stack trace, without any field that the schema does not name', () => {
  const status = setUpHandler().postReport({ ...REPORT, lat: 60.17, email: 'alex@example.test' });

  expect(status).toBe(204);
  expect(logger.write).toHaveBeenCalledWith({
    severity: 'CRITICAL',
    message: 'TypeError: reported by the app\n    at renderRow (bundle.js:1:20)',
    serviceContext: { service: 'waylight-app', version: '1.0.0' },
  });
});

it.each([
  [405, 'a GET', REPORT, 'GET'],
  [413, 'a body over 8 KB', { ...REPORT, padding: 'x'.repeat(8_192) }, 'POST'],
  [400, 'free text as the error name', { ...REPORT, errorName: 'Alex is at 60.17' }, 'POST'],
  [400, 'a body that is not a report', 'crash', 'POST'],
])('responds with %d to %s and logs nothing', (expectedStatus, _description, body, method) => {
  expect(setUpHandler().postReport(body, method)).toBe(expectedStatus);
  expect(logger.write).not.toHaveBeenCalled();
});

it('refuses the 61st report of a minute', () => {
  const { postReport } = setUpHandler();

  const statuses = Array.from({ length: 61 }, () => postReport(REPORT));

  expect(statuses.slice(-2)).toEqual([204, 429]);
});

it('accepts reports again in the next minute', () => {
  const { clock, postReport } = setUpHandler();
  for (let index = 0; index < 61; index += 1) postReport(REPORT);

  clock.advance(60_000);

  expect(postReport(REPORT)).toBe(204);
});

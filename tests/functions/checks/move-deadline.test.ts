import { MINUTE_MS } from '@domain/time';

import { START_TIME } from '../../support/builders';
import { setUpSosScenario } from '../support/sos-scenario';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
const scenario = setUpSosScenario(server);

const PLANNED_MOVE = {
  sequence: START_TIME + 2,
  plannedDueAt: START_TIME + 40 * MINUTE_MS,
  promptDueAt: null,
  note: 'Walking to Home',
};
const PROMPT_MOVE = {
  ...PLANNED_MOVE,
  sequence: START_TIME + 1,
  promptDueAt: START_TIME + 5 * MINUTE_MS,
};

const moveDeadline = (move, checkId = 'check-1') =>
  server.callFunction(scenario.walker, 'moveCheckDeadline', { checkId, move });

beforeEach(() => scenario.startCheck({ deadline: { durationMin: 20 }, isArrivalCheck: true }));

it('starts an SOS at a deadline that was moved earlier, with the note of the move', async () => {
  await moveDeadline(PROMPT_MOVE);

  await server.advanceTime(5 * MINUTE_MS);

  expect(await scenario.readEvents()).toMatchObject([{ state: 'active', note: 'Walking to Home' }]);
});

it.each([
  ['in order', [PROMPT_MOVE, PLANNED_MOVE]],
  ['out of order', [PLANNED_MOVE, PROMPT_MOVE]],
])('starts no SOS before the restored deadline when the moves arrive %s', async (_order, moves) => {
  for (const move of moves) await moveDeadline(move);

  await server.advanceTime(40 * MINUTE_MS - 1);

  expect(await scenario.readEvents()).toEqual([]);
});

it('starts an SOS at a deadline that moved later', async () => {
  await moveDeadline(PLANNED_MOVE);

  await server.advanceTime(40 * MINUTE_MS);

  expect(await scenario.readChecks()).toMatchObject([{ state: 'expired' }]);
});

it('does not restart a check that has ended', async () => {
  await scenario.confirmCheck();

  expect((await moveDeadline(PLANNED_MOVE)).check.state).toBe('confirmed');
});

it('refuses an unknown check', async () => {
  await expect(moveDeadline(PLANNED_MOVE, 'check-2')).rejects.toMatchObject({ code: 'not-found' });
});

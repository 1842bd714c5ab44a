import { MINUTE_MS } from '@domain/time';

import { ArrivalApp } from '../../../../support/arrival-app';
import { buildPosition, START_TIME } from '../../../../support/builders';
import { launchWithCheck, submitCheckCommand } from '../../../../support/check-app';
import { advanceTime } from '../../../../support/launch-app';

const startWalk = () => new ArrivalApp().startWalk();
const getMinutesLeft = ({ check }: ArrivalApp) => (check.dueAt - Date.now()) / MINUTE_MS;
const getNotification = ({ app }: ArrivalApp, id: string) =>
  app.device.notifier.notifications.get(id);

async function stopUntilPrompt(network: ArrivalApp['network'] = 'healthy') {
  const walk = await startWalk();
  await walk.move(0, 270, 200);
  walk.network = network;
  await walk.move(270, 270, 320);
  return walk;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

describe('steady progress', () => {
  it('sends no move at the planned pace', async () => {
    const walk = await startWalk();

    await walk.move(0, 810, 600);

    expect(walk.check).toMatchObject({ revision: 0, dueAt: START_TIME + 24 * MINUTE_MS });
  });

  it.each([
    ['later for a slow walker', 1_200],
    ['earlier for a fast walker', 300],
  ])('moves the deadline %s', async (_description, durationS) => {
    const walk = await startWalk();

    await walk.move(0, 810, durationS);

    expect(getMinutesLeft(walk)).toBeGreaterThan(12);
    expect(getMinutesLeft(walk)).toBeLessThan(16);
  });
});

describe('"Still OK?"', () => {
  it('is not prompted in a stop of 4.5 minutes', async () => {
    const walk = await startWalk();
    await walk.move(0, 270, 200);

    await walk.move(270, 270, 270);

    expect(walk.status.promptDueAt).toBeNull();
  });

  it('moves the deadline earlier after 5 minutes stopped', async () => {
    expect(getMinutesLeft(await stopUntilPrompt())).toBeCloseTo(5, 0);
  });

  it('is posted as an urgent notification', async () => {
    expect(getNotification(await stopUntilPrompt(), 'check-still-ok')).toMatchObject({
      title: 'Still OK?',
      isUrgent: true,
    });
  });

  it('is prompted after 5 minutes of heading away', async () => {
    const walk = await startWalk();
    await walk.move(0, 540, 400);

    await walk.move(540, 135, 300);

    expect(getMinutesLeft(walk)).toBeCloseTo(5, 0);
  });

  it.each([40, 65])('is not prompted on fixes with an accuracy of %i m', async (accuracyM) => {
    const walk = await startWalk();
    await walk.move(0, 270, 200);

    await walk.move(270, 270, 600, accuracyM);

    expect(walk.status.promptDueAt).toBeNull();
  });

  it('is not prompted after 12 minutes of slow walking with inaccurate fixes', async () => {
    const walk = await startWalk();
    await walk.move(0, 270, 200);
    await walk.move(270, 700, 720, 200);

    await walk.move(700, 712, 20);

    expect(walk.status.promptDueAt).toBeNull();
  });

  it('is not prompted during an SOS', async () => {
    const walk = await startWalk();
    await walk.move(0, 270, 200);
    walk.app.stores.sos.getState().press('button');

    await walk.move(270, 270, 400);

    expect(walk.status.promptDueAt).toBeNull();
  });

  it('is prompted on time after a relaunch during the stop', async () => {
    const walk = await startWalk();
    await walk.move(0, 270, 200);
    await walk.move(270, 270, 160);
    await walk.relaunch();

    await walk.move(270, 270, 160);

    expect(getMinutesLeft(walk)).toBeCloseTo(5, 0);
  });

  it('starts an SOS when it times out', async () => {
    const walk = await stopUntilPrompt();

    await walk.move(270, 270, 300);

    expect(walk.check.state).toBe('expired');
  });
});

describe('restoring the deadline', () => {
  it('follows a response to the prompt', async () => {
    const walk = await stopUntilPrompt();

    await submitCheckCommand(walk.app, 'resume');

    expect(getMinutesLeft(walk)).toBeGreaterThan(19);
  });

  it('follows resumed progress', async () => {
    const walk = await stopUntilPrompt();

    await walk.move(270, 351, 60);

    expect(getMinutesLeft(walk)).toBeGreaterThan(18);
  });

  it('is sent although the prompt’s move was never acknowledged', async () => {
    const walk = await stopUntilPrompt('lost_response');

    await walk.move(270, 351, 60);

    expect(walk.check.walkDeadline.promptDueAt).toBeNull();
  });

  it('is sent after a relaunch', async () => {
    const walk = await stopUntilPrompt();
    walk.network = 'unreachable';
    await submitCheckCommand(walk.app, 'resume');
    walk.network = 'healthy';

    await walk.relaunch();

    expect(walk.check.walkDeadline.promptDueAt).toBeNull();
  });

  it('warns the walker while it is unacknowledged', async () => {
    const walk = await stopUntilPrompt('lost_response');

    await walk.move(270, 351, 60);

    expect(getNotification(walk, 'check-resume-unsent')?.body).toMatch(/before 22:13/);
  });

  it('adopts a deadline move from another phone', async () => {
    const walk = await stopUntilPrompt();
    const move = { ...walk.status.monitor.move, sequence: Date.now(), promptDueAt: null };
    walk.server.handleCall('moveCheckDeadline', { checkId: walk.check.id, move });
    walk.app.services.checks.recentChecks.emit([walk.check]);

    await walk.move(270, 270, 60);

    expect(walk.status.promptDueAt).toBeNull();
  });

  it('does not replace a queued extension', async () => {
    const walk = await stopUntilPrompt();
    walk.network = 'unreachable';
    await submitCheckCommand(walk.app, 'extend');
    await walk.move(270, 351, 60);
    walk.network = 'healthy';

    await walk.move(351, 360, 6);

    expect(walk.check.extensionIds).toHaveLength(1);
  });
});

describe('the arrival', () => {
  async function walkToArrival() {
    const walk = await startWalk();
    await walk.move(0, 1_080, 800);
    return walk;
  }

  it('notifies at once', async () => {
    expect(getNotification(await walkToArrival(), 'walk-arrival')?.body).toMatch('ends by itself');
  });

  it('leaves the check running for 2 minutes', async () => {
    const walk = await walkToArrival();

    await walk.move(1_080, 1_080, 90);

    expect(walk.check.state).toBe('running');
  });

  it('ends the check after 2 minutes there, and says so', async () => {
    const walk = await walkToArrival();

    await walk.move(1_080, 1_080, 130);

    expect(walk.check.state).toBe('confirmed');
    expect(getNotification(walk, 'check-ended')?.title).toBe('Your check has ended');
  });

  it('does not end the check on inaccurate fixes', async () => {
    const walk = await walkToArrival();

    await walk.move(1_080, 1_080, 300, 65);

    expect(walk.check.state).toBe('running');
  });

  it('does not end the check of a walker who continues past it', async () => {
    const walk = await walkToArrival();

    await walk.move(1_080, 1_260, 240);

    expect(walk.check.state).toBe('running');
  });

  it('does not end the check after "I’m here" far from the destination', async () => {
    const walk = await startWalk();
    await walk.move(0, 270, 200);
    walk.app.stores.walk.getState().confirmArrival();

    await walk.move(270, 270, 200);

    expect(walk.check.state).toBe('running');
  });

  it('does not end a check from the Check tab', async () => {
    const app = await launchWithCheck();
    app.stores.check.getState().reportWalkEnd('arrived');

    for (let index = 0; index < 100; index += 1) {
      await advanceTime(2_000);
      await app.device.location.emitPosition(buildPosition());
    }

    expect(app.stores.check.getState()).toMatchObject({
      pendingAction: null,
      isArrivalPromptOpen: false,
    });
  });
});

it('prompts at "End walk", and leaves the check running', async () => {
  const walk = await startWalk();

  walk.app.stores.walk.getState().cancel();

  expect(walk.status).toMatchObject({ isArrivalPromptOpen: true, phase: 'running' });
});

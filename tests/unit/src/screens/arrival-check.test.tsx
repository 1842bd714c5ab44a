import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@domain/time';

import {
  buildCheck,
  buildFix,
  buildPosition,
  buildUser,
  START_TIME,
} from '../../../support/builders';
import { buildCheckOptions } from '../../../support/check-app';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { renderRoute, walkTo } from '../../../support/render-route';
import { buildPlan, STATION } from '../../../support/route-builders';
import { pressButton, pressControl } from '../../../support/screen-actions';

const HOME = { label: 'Home', ...buildPosition(300, 300) };

describe('the arrival check', () => {
  async function startWalkWithCheck() {
    const app = await renderRoute(({ functions }) => {
      functions.handlers.startCheck = ({ checkId, note }) => ({
        check: buildCheck({
          id: checkId,
          note,
          isArrivalCheck: true,
          dueAt: START_TIME + 14 * MINUTE_MS,
        }),
      });
    });
    await pressControl('Alert my contacts if I don’t arrive', 'switch');
    await pressButton('Start walking');
    return app;
  }

  async function startSecondWalk({ stores }) {
    await updateApp(stores.walk.getState().dismissArrival);
    await openScreen('Route', { destination: HOME });
    await pressButton('Start walking');
  }

  it('starts with the walk, for the walking time plus a margin', async () => {
    const { services } = await startWalkWithCheck();

    expect(services.functions.getRequests('startCheck')).toMatchObject([
      { deadline: { durationMin: 14 }, note: 'Walking to Central Station', isArrivalCheck: true },
    ]);
  });

  it('prompts for confirmation on arrival', async () => {
    const app = await startWalkWithCheck();

    await walkTo(app, 300);

    expect(screen.getByRole('heading', { name: 'Are you safely there?' })).toBeOnTheScreen();
  });

  it('is confirmed from its prompt', async () => {
    const app = await startWalkWithCheck();
    await walkTo(app, 300);

    await pressButton('I’m OK');

    expect(app.services.functions.getRequests('confirmCheck')).toHaveLength(1);
  });

  it('prompts again at the next arrival after "Not yet"', async () => {
    const app = await startWalkWithCheck();
    await walkTo(app, 300);
    await pressButton('Not yet');
    await startSecondWalk(app);

    await updateApp(app.stores.walk.getState().confirmArrival);

    expect(screen.getByRole('heading', { name: 'Are you safely there?' })).toBeOnTheScreen();
  });

  it('moves to a second walk, with its destination', async () => {
    const app = await startWalkWithCheck();

    await startSecondWalk(app);

    expect(app.services.functions.getRequests('moveCheckDeadline')).toMatchObject([
      { move: { note: 'Walking to Home' } },
    ]);
  });

  it('is cancelled by a second walk with the switch off', async () => {
    const app = await startWalkWithCheck();
    await openScreen('Route', { destination: HOME });
    await pressControl('Alert my contacts if I don’t arrive', 'switch');

    await pressButton('Start walking');

    expect(app.services.functions.getRequests('cancelCheck')).toHaveLength(1);
  });

  it('is offered while "I’m OK" is queued for the running check', async () => {
    const { stores } = await renderApp({
      arrange({ checks, device, routeProvider }) {
        checks.recentChecks.emit([buildCheck()]);
        device.location.lastKnownFix = buildFix();
        routeProvider.response = buildPlan();
      },
    });
    await openScreen('Route', { destination: STATION });

    await updateApp(() => stores.check.getState().submitCommand('confirm'));

    expect(
      screen.getByRole('switch', { name: 'Alert my contacts if I don’t arrive' }),
    ).toBeOnTheScreen();
  });
});

describe('"Still OK?"', () => {
  const promptDueAt = START_TIME + 5 * MINUTE_MS;
  const PROMPTED = buildCheckOptions({
    isArrivalCheck: true,
    dueAt: promptDueAt,
    walkDeadline: { sequence: 1, plannedDueAt: START_TIME + 30 * MINUTE_MS, promptDueAt },
  });

  it('restores the deadline at "I’m still OK"', async () => {
    const { services } = await renderApp(PROMPTED);

    await pressButton('I’m still OK');

    expect(services.functions.getRequests('moveCheckDeadline')).toMatchObject([
      { move: { promptDueAt: null, plannedDueAt: START_TIME + 30 * MINUTE_MS } },
    ]);
  });

  it('prompts for the PIN before it restores the deadline', async () => {
    const { services, stores } = await renderApp({
      ...PROMPTED,
      user: buildUser({ pinId: 'pin-1' }),
    });

    await pressButton('I’m still OK');

    expect(stores.pin.getState().purpose).toBe('resume');
    expect(services.functions.getRequests('moveCheckDeadline')).toEqual([]);
  });
});

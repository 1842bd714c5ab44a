import type { Coordinates } from '@domain/geometry/coordinates';
import { SECOND_MS } from '@domain/time';

import { ConnectionError } from '@/utils/connection-error';

import { ModelServer } from '../faults/phone/model-server';
import { buildPosition } from './builders';
import type { FakeServices } from './fake-services';
import { advanceTime, launchApp, type LaunchedApp, relaunchApp } from './launch-app';
import { buildLine, buildRoute, NO_PREFERENCES } from './route-builders';

export const FIX_INTERVAL_MS = 2 * SECOND_MS;

/** The real stores on a locked phone, on a walk with an arrival check that the model server holds. */
export class ArrivalApp {
  readonly server = new ModelServer();
  app: LaunchedApp;
  network: 'healthy' | 'unreachable' | 'lost_response' = 'healthy';

  get check() {
    return [...this.server.checks.values()][0];
  }

  get status() {
    return this.app.stores.check.getState();
  }

  /** By default the walk runs 1,080 m north: 13 min 20 s, and a check of 24 minutes. */
  async startWalk(line: Coordinates[] = buildLine([0, 0], [0, 1_080]), durationMin = 24) {
    this.app = await launchApp({ contacts: [], arrange: (services) => this.connect(services) });
    const { check, walk } = this.app.stores;
    const note = 'Walking to Home';
    await check.getState().start({ deadline: { durationMin }, note, isArrivalCheck: true });
    check.getState().expectWalk(note);
    const destination = { label: 'Home', ...line.at(-1) };
    const offer = { planId: null, candidates: [buildRoute({}, line)], plannedFrom: line[0] };
    walk
      .getState()
      .start({ destination, isSafeSpace: false, preferences: NO_PREFERENCES }, offer, 0);
    await this.lockPhone();
    return this;
  }

  async relaunch() {
    const arrange = (services: FakeServices) => this.connect(services);
    this.app = await relaunchApp(this.app, { contacts: [], arrange });
    await this.lockPhone();
  }

  /** Moves the clock with no timers, as on a locked Android phone, and delivers one fix or none. */
  async step(position: Coordinates | null, accuracyM?: number) {
    jest.setSystemTime(Date.now() + FIX_INTERVAL_MS);
    this.server.processDueWork();
    if (position) await this.app.device.location.emitPosition(position, accuracyM);
  }

  /** Moves steadily between two offsets on the default line, which may be the same. */
  async move(fromM: number, toM: number, durationS: number, accuracyM?: number) {
    const stepCount = (durationS * SECOND_MS) / FIX_INTERVAL_MS;
    for (let index = 1; index <= stepCount; index += 1)
      await this.step(buildPosition(0, fromM + ((toM - fromM) * index) / stepCount), accuracyM);
    await advanceTime();
  }

  private async lockPhone() {
    await advanceTime();
    this.app.device.appLifecycle.setForeground(false);
  }

  private connect({ device, functions }: FakeServices) {
    device.location.permissions.background = 'denied';
    functions.call = async (name, request) => {
      const response = this.network !== 'unreachable' && this.server.handleCall(name, request);
      if (this.network !== 'healthy') throw new ConnectionError(`${name} failed: ${this.network}`);
      return response;
    };
  }
}

import { SECOND_MS } from '@domain/time';

import { buildPosition } from '../../support/builders';
import type { FakeServices } from '../../support/fake-services';
import { advanceTime, launchApp, type LaunchedApp, relaunchApp } from '../../support/launch-app';
import { MUM } from '../../support/sos-builders';
import type { Random } from '../support/random';
import { FaultyNetwork, type NetworkMode } from './faulty-network';
import { InvariantChecker } from './invariant-checker';
import { ModelServer } from './model-server';

const STEP_MS = 250;

/** The real stores on a simulated phone, between a faulty network and the model server. */
export class Simulation {
  readonly server = new ModelServer();
  readonly checker = new InvariantChecker(this.server);
  readonly network: FaultyNetwork;
  app: LaunchedApp;
  isSignInRevoked = false;
  /** Firestore reconnects later than a new request does. */
  private listenersResumeAt = 0;
  private nextSnapshot: ReturnType<Simulation['takeSnapshot']> | null = null;
  private deliveredSnapshotJson = '';
  private backgroundEvents = new Set<Promise<void>>();
  private idCount = 0;

  constructor(private readonly random: Random) {
    const drawLatencyMs = () => random.drawInteger('latency', 0, 6 * SECOND_MS);
    this.network = new FaultyNetwork(this.server, this.checker, drawLatencyMs);
  }

  /** Starts the app's process, after ending the earlier one. */
  async launch() {
    const previous = this.app;
    this.network.closeAllCalls();
    this.backgroundEvents = new Set();
    this.deliveredSnapshotJson = '';
    this.delayListeners();
    const arrange = (services: FakeServices) => this.arrangePhone(services, previous);
    this.app = await (previous
      ? relaunchApp(previous, { arrange })
      : launchApp({ arrange, contacts: [MUM] }));
    this.checker.observeApp(this.app);
    this.setSignInRevoked(this.isSignInRevoked);
  }

  getLatestId() {
    return `id-${this.idCount}`;
  }

  setNetworkMode(mode: NetworkMode) {
    if (mode !== this.network.mode) this.delayListeners();
    this.network.mode = mode;
    this.app.device.network.setOnline(mode !== 'offline');
  }

  setSignInRevoked(isRevoked: boolean) {
    const { auth } = this.app.services;
    this.isSignInRevoked = isRevoked;
    auth.error = isRevoked ? new Error('The sign-in is revoked') : null;
    auth.emitAccount(isRevoked ? null : auth.account);
  }

  async advance(durationMs: number) {
    await advanceTime();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) await this.step();
  }

  private arrangePhone({ device, functions }: FakeServices, previous?: LaunchedApp) {
    functions.call = (...callArguments) => this.network.call(...callArguments);
    device.createId = () => `id-${(this.idCount += 1)}`;
    device.network.isOnline = this.network.mode !== 'offline';
    device.location.permissions.background = this.random.drawChance('always', 0.5)
      ? 'granted'
      : 'denied';
    this.checker.observeDevice(device);
    if (!previous) return;
    device.clock.offsetMs = previous.device.clock.offsetMs;
    device.storage.isWriteFailing = previous.device.storage.isWriteFailing;
    previous.device.notifier.notifications.forEach((value, id) =>
      device.notifier.notifications.set(id, value),
    );
  }

  private delayListeners() {
    this.listenersResumeAt = Date.now() + this.random.drawInteger('listener', 0, 10 * SECOND_MS);
  }

  private async step() {
    const { appLifecycle, location } = this.app.device;
    // As on Android, a locked phone runs timers only while a background event is unfinished.
    if (appLifecycle.isForeground() || this.backgroundEvents.size > 0) await advanceTime(STEP_MS);
    else jest.setSystemTime(Date.now() + STEP_MS);

    this.server.processDueWork();
    this.network.completeDueTransfers();
    if (appLifecycle.isForeground() || location.isBackgroundRunning) this.deliverSnapshot();
    const isFixDue =
      location.isBackgroundRunning && Date.now() % location.backgroundIntervalMs === 0;
    if (isFixDue && !appLifecycle.isForeground()) {
      const events = this.backgroundEvents;
      const event = location.emitPosition(buildPosition()).finally(() => events.delete(event));
      events.add(event);
    }
    await advanceTime();
    this.checker.checkStep(this.network.mode === 'healthy' && !this.isSignInRevoked);
  }

  private takeSnapshot() {
    const { events, checks, deliveries } = this.server;
    const listNewestFirst = <Value extends { startedAt: number }>(values: Map<string, Value>) =>
      [...values.values()].sort((first, second) => second.startedAt - first.startedAt);
    return {
      events: listNewestFirst(events),
      checks: listNewestFirst(checks),
      deliveries: [...deliveries.values()],
    };
  }

  /** A snapshot is one step old when it arrives, so a newer response can precede it. */
  private deliverSnapshot() {
    const snapshot = this.nextSnapshot;
    const isListening = this.network.mode === 'healthy' && Date.now() >= this.listenersResumeAt;
    this.nextSnapshot = isListening && !this.isSignInRevoked ? this.takeSnapshot() : null;
    if (!snapshot || !this.nextSnapshot) return;
    const json = JSON.stringify(snapshot);
    if (json === this.deliveredSnapshotJson) return;
    this.deliveredSnapshotJson = json;

    const { checks, sos } = this.app.services;
    sos.events.emit(snapshot.events);
    sos.deliveries.emit(snapshot.deliveries);
    checks.recentChecks.emit(snapshot.checks);
    [...snapshot.events, ...snapshot.checks].forEach((report) => this.checker.recordReport(report));
  }
}

import { SECOND_MS } from '@domain/time';

import type { FakeServices } from '../../support/fake-services';
import type { LaunchedApp } from '../../support/launch-app';
import type { ModelServer } from './model-server';

const MAX_DEPARTURE_DELAY_MS = 5 * SECOND_MS;
const ENDED_STATES = ['resolved', 'cancelled', 'confirmed', 'expired'];

/** A walker's request. With full storage, a relaunch may lose it. */
interface Intent {
  id: string;
  isStored: boolean;
}

/** Compares what the walker did, what the phone shows and what the server holds. */
export class InvariantChecker {
  readonly violations = new Set<string>();
  readonly shownPhases = new Set<string>();
  maxDepartureDelayMs = 0;
  private app: LaunchedApp;
  /** The walker's latest press, until they end it. */
  private openPress: Intent | null = null;
  /** The walker's latest duress report, until they end an SOS with the real PIN. */
  private openDuress: Intent | null = null;
  private checkEnd: Intent | null = null;
  private readonly allowedPressIds = new Set<string>();
  /** The events and checks whose end has been reported to the phone. */
  private readonly reportedEndIds = new Set<string>();
  private readonly waitingSince: Record<'Sos' | 'Check', number | null> = {
    Sos: null,
    Check: null,
  };
  private readonly audibleUntil = new Map<string, number>();
  private hasFailedWrite = false;
  private isStorageStale = false;

  constructor(private readonly server: ModelServer) {}

  observeDevice({ haptics, notifier, storage }: FakeServices['device']) {
    const schedule = notifier.schedule.bind(notifier);
    notifier.schedule = (notification, delayMs) => {
      this.audibleUntil.set(notification.id, notification.isSilent ? 0 : Date.now() + delayMs);
      if (!notification.isSilent) this.checkSilence(`${notification.id} was posted with a sound`);
      return schedule(notification, delayMs);
    };
    haptics.play = (kind) => this.checkSilence(`the ${kind} haptic played`);
    const setItem = storage.setItem.bind(storage);
    storage.setItem = (key, value) => {
      this.hasFailedWrite ||= storage.isWriteFailing;
      return setItem(key, value);
    };

    // A new process has only the stored state.
    if (this.openPress?.isStored === false) this.openPress = null;
    if (this.openDuress?.isStored === false) this.openDuress = null;
    if (this.checkEnd?.isStored === false) this.checkEnd = null;
    this.isStorageStale = this.hasFailedWrite;
    if (this.isStorageStale) this.reportedEndIds.clear();
    this.app = undefined;
  }

  observeApp(app: LaunchedApp) {
    this.app = app;
  }

  /** `pressId` identifies the press to which the phone applied the walker's action. */
  recordPress(pressId: string) {
    this.allowedPressIds.add(pressId);
    this.openPress = { id: pressId, isStored: !this.app.device.storage.isWriteFailing };
  }

  recordSosEnd() {
    this.allowedPressIds.clear();
    this.openPress = null;
  }

  recordDuress(duressId: string) {
    this.openDuress = { id: duressId, isStored: !this.app.device.storage.isWriteFailing };
  }

  recordRealResolve() {
    this.openDuress = null;
  }

  recordCheckCommand(checkId: string, action: string) {
    const isStored = !this.app.device.storage.isWriteFailing;
    this.checkEnd = action === 'extend' ? null : { id: checkId, isStored };
  }

  recordReport({ id, state }: { id: string; state: string }) {
    if (ENDED_STATES.includes(state)) this.reportedEndIds.add(id);
  }

  onCall(name: string, { sosId }: { sosId?: string }) {
    const isPress = name === 'startSos' || name === 'activateSos';
    // The server ignores the repeat of a press that it has activated.
    const isAllowed =
      this.allowedPressIds.has(sosId) || Boolean(this.server.findEvent(sosId)?.activatedAt);
    this.require(
      !isPress || isAllowed,
      `duplicate: ${name} for a press that was ended or never made`,
    );
  }

  onDeparture(name: string) {
    for (const kind of ['Sos', 'Check'] as const) {
      if (name.endsWith(kind)) this.updateWait(kind, false);
    }
  }

  onResponse(response) {
    this.recordReport(response.check ?? { id: response.sosId, state: response.state });
  }

  checkStep(canSend: boolean) {
    const sos = this.app.stores.sos.getState();
    const check = this.app.stores.check.getState();
    this.checkSosClaims();
    this.checkCheckClaims();

    const isPressQueued = sos.unconfirmedPress !== null && sos.phase !== 'countdown';
    const isEndQueued = sos.phase === 'cancelling' || sos.phase === 'resolving';
    this.updateWait('Sos', canSend && (isPressQueued || isEndQueued));
    this.updateWait(
      'Check',
      canSend && (check.pendingAction !== null || check.isStartCancellationPending),
    );

    for (const id of this.app.device.notifier.notifications.keys()) {
      if (this.audibleUntil.get(id) > Date.now())
        this.checkSilence(`${id} is scheduled with a sound`);
    }
  }

  /** Requires the app to have been open, signed in and connected for long enough to converge. */
  checkConvergence() {
    const { server, openPress, checkEnd } = this;
    const sos = this.app.stores.sos.getState();
    const { runningCheck } = this.app.stores.check.getState();
    const anyActiveEvent = server.findActiveEvent();
    const activeEvent = anyActiveEvent?.isConcealed ? undefined : anyActiveEvent;
    this.require(
      !this.openDuress ||
        (server.findEvent(this.openDuress.id) && Boolean(anyActiveEvent?.duressAt)),
      'lost: the duress report has no active SOS on the server',
    );
    this.require(
      !anyActiveEvent || this.app.device.location.isBackgroundRunning,
      'lost: the position is not tracked during an SOS',
    );
    this.require(
      !openPress || server.findEvent(openPress.id)?.state === 'active',
      'lost: the latest press is not active on the server',
    );
    this.require(
      !checkEnd || server.checks.get(checkEnd.id).state !== 'running',
      'lost: a check that the walker ended is running',
    );
    this.require(
      sos.isInProgress === (activeEvent !== undefined) && (!activeEvent || sos.phase === 'active'),
      `status: phase stays ${sos.phase}, but the server has ${activeEvent ? 'an' : 'no'} active SOS`,
    );
    this.require(
      runningCheck?.dueAt === server.findRunningCheck()?.dueAt,
      "status: the running check stays different from the server's",
    );
  }

  private checkSosClaims() {
    const { phase, sos, progress } = this.app.stores.sos.getState();
    if (!phase) return;
    this.shownPhases.add(phase);
    const event = this.server.findEvent(sos.sosId);
    const wasActivated = Boolean(event?.activatedAt);
    // Stale storage shows what was true at an earlier time, until the next response.
    const isUnsent = this.isStorageStale || !this.server.receivedPressIds.has(sos.sosId);
    const isTrueByPhase = {
      unsent: isUnsent,
      refused: isUnsent,
      active: wasActivated && !this.reportedEndIds.has(sos.sosId),
      cancelled: event?.state === 'cancelled' && !wasActivated,
      resolved: ENDED_STATES.includes(event?.state) || event?.isConcealed === true,
    };
    this.require(
      isTrueByPhase[phase] ?? true,
      `status: phase is ${phase}, but the event is ${event?.state}`,
    );

    const deliveryState = this.server.deliveries.get(event?.id)?.state;
    const isTrueByStatus = {
      waiting: isUnsent,
      not_alerted: this.isStorageStale || deliveryState === undefined,
      email_sent: deliveryState === 'sent',
    };
    for (const { status } of progress) {
      this.require(
        isTrueByStatus[status] ?? true,
        `status: a contact is ${status}, but the delivery is ${deliveryState}`,
      );
    }
  }

  private checkCheckClaims() {
    const { runningCheck, outcome, latestCheck } = this.app.stores.check.getState();
    const serverCheck = this.server.checks.get(latestCheck?.id);
    this.require(
      !runningCheck ||
        (runningCheck.dueAt <= serverCheck?.dueAt && !this.reportedEndIds.has(runningCheck.id)),
      `status: the check is running, but it is ${serverCheck?.state}`,
    );
    this.require(
      !outcome || [...this.server.checks.values()].some(({ state }) => state === outcome),
      `status: the outcome is ${outcome}, but no check is`,
    );
  }

  private updateWait(kind: 'Sos' | 'Check', isWaiting: boolean) {
    const delayMs = Date.now() - (this.waitingSince[kind] ?? Date.now());
    this.maxDepartureDelayMs = Math.max(this.maxDepartureDelayMs, delayMs);
    this.require(
      delayMs <= MAX_DEPARTURE_DELAY_MS,
      `late: a queued ${kind} command did not leave within 5 s`,
    );
    this.waitingSince[kind] = isWaiting ? (this.waitingSince[kind] ?? Date.now()) : null;
  }

  private checkSilence(description: string) {
    const isInProgress = this.app
      ? this.app.stores.sos.getState().isInProgress
      : this.openPress !== null;
    this.require(!isInProgress, `sound: ${description} during an SOS`);
  }

  private require(isSatisfied: boolean, violation: string) {
    if (!isSatisfied) this.violations.add(violation);
  }
}

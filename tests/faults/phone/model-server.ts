import {
  applyExtension,
  applyMove,
  createEndedCheck,
  createRunningCheck,
  isCheckOverdue,
} from '@domain/check/check-transitions';
import type { SecurityCheck } from '@domain/schemas/check';
import { SOS_CANCEL_WINDOW_MS } from '@domain/schemas/sos';
import type { DeliveryRecord, SosRecord } from '@domain/schemas/sos-record';
import { applyOutcome, createDelivery } from '@domain/sos/delivery-transitions';
import {
  applyCancel,
  applyResolve,
  createPendingSos,
  getEventStatus,
  isSosOpen,
} from '@domain/sos/event-transitions';
import { applyDuress, applyTrigger, type SosChange } from '@domain/sos/trigger-transitions';
import { DAY_MS } from '@domain/time';

import { MUM } from '../../support/sos-builders';

const userId = 'walker';

/** One walker's server in memory. Its rules are the transitions in domain/ that functions/ uses. */
export class ModelServer {
  readonly events = new Map<string, SosRecord>();
  readonly checks = new Map<string, SecurityCheck>();
  /** Mum's alert, by `sosId`. */
  readonly deliveries = new Map<string, DeliveryRecord>();
  /** The presses that have arrived in a `startSos` or `activateSos`. */
  readonly receivedPressIds = new Set<string>();
  private readonly joinedSosIds = new Map<string, string>();

  /** Returns the event that `triggerId` started or joined. */
  findEvent(triggerId: string): SosRecord | undefined {
    const sosId = this.joinedSosIds.get(triggerId);
    return sosId ? this.findEvent(sosId) : this.events.get(triggerId);
  }

  findActiveEvent() {
    return [...this.events.values()].find(({ state }) => state === 'active');
  }

  findRunningCheck() {
    return [...this.checks.values()].find(({ state }) => state === 'running');
  }

  handleCall(name: string, request) {
    const now = Date.now();
    const { sosId, checkId } = request;
    switch (name) {
      case 'startSos':
      case 'activateSos':
        return this.handlePress(request, name === 'activateSos');
      case 'cancelSos':
        return this.handleEnd(sosId, (event) => applyCancel(event, now));
      case 'resolveSos':
        return this.handleEnd(sosId, (event) => applyResolve(event, request.lastTriggerId, now));
      case 'reportDuress':
        return this.handleDuress(request);
      case 'startCheck': {
        const { note, isArrivalCheck } = request;
        const details = { id: checkId, userId, note, isArrivalCheck };
        return this.changeCheck(
          checkId,
          () => this.findRunningCheck() ?? createRunningCheck(details, request.deadline, now),
        );
      }
      case 'confirmCheck':
      case 'cancelCheck': {
        const state = name === 'confirmCheck' ? 'confirmed' : 'cancelled';
        return this.changeCheck(checkId, (check) =>
          check ? { ...check, state } : createEndedCheck({ id: checkId, userId, state }, now),
        );
      }
      case 'extendCheck':
        return this.changeCheck(checkId, (check) => applyExtension(check, request.extensionId));
      case 'moveCheckDeadline':
        return this.changeCheck(checkId, (check) => applyMove(check, request.move, now));
      case 'getServerTime':
        return { serverTime: now };
      default:
        return {};
    }
  }

  processDueWork() {
    const now = Date.now();
    for (const [sosId, delivery] of this.deliveries) {
      if (delivery.state !== 'queued') continue;
      this.deliveries.set(sosId, applyOutcome({ ...delivery, attempts: 1 }, 'email', 'sent', now));
    }
    for (const event of this.events.values()) {
      if (event.state === 'pending' && event.dueAt <= now) this.trigger(event, true);
    }
    const check = this.findRunningCheck();
    if (!check || !isCheckOverdue(check, now)) return;
    const fields = { id: `sos-of-${check.id}`, userId, startedAt: now, lastTriggerId: check.id };
    const event = this.trigger(createPendingSos({ ...fields, trigger: 'check' }), true);
    this.checks.set(check.id, { ...check, state: 'expired', sosId: event.id });
  }

  private handlePress({ sosId, trigger, elapsedMs }, isActivation: boolean) {
    this.receivedPressIds.add(sosId);
    const knownEvent = this.findEvent(sosId);
    if (knownEvent && knownEvent.state !== 'pending') return getEventStatus(knownEvent);
    const startedAt = Date.now() - Math.min(elapsedMs, DAY_MS);
    const candidate = knownEvent ?? createPendingSos({ id: sosId, userId, trigger, startedAt });
    return getEventStatus(
      this.trigger(candidate, isActivation || elapsedMs >= SOS_CANCEL_WINDOW_MS),
    );
  }

  private handleDuress({ duressId, ending }) {
    const knownEvent = this.findEvent(duressId);
    if (knownEvent) return getEventStatus(knownEvent);
    const id = ending && !this.findEvent(ending.sosId) ? ending.sosId : duressId;
    const fields = { id, userId, startedAt: Date.now(), lastTriggerId: duressId };
    const candidate = createPendingSos({ ...fields, trigger: 'duress' });
    return getEventStatus(
      this.storeChange(applyDuress(this.listOpenEvents(), candidate, ending, Date.now())),
    );
  }

  private listOpenEvents() {
    return [...this.events.values()].filter(isSosOpen);
  }

  private trigger(candidate: SosRecord, shouldActivate: boolean): SosRecord {
    return this.storeChange(
      applyTrigger(this.listOpenEvents(), candidate, shouldActivate, Date.now()),
    );
  }

  private storeChange({ event, joinedIds = [], replacedEvent }: SosChange): SosRecord {
    if (replacedEvent) this.events.set(replacedEvent.id, replacedEvent);
    for (const id of joinedIds) {
      this.events.delete(id);
      this.joinedSosIds.set(id, event.id);
    }
    this.events.set(event.id, event);
    if (event.state === 'active' && !this.deliveries.has(event.id)) {
      const ids = { id: `alert-${event.id}`, userId, sosId: event.id, contactLinkId: MUM.id };
      const fields = { ...ids, kind: 'alert', alertRound: 1, channel: 'email' } as const;
      this.deliveries.set(event.id, createDelivery(fields, Date.now()));
    }
    return event;
  }

  private handleEnd(id: string, endEvent: (event: SosRecord) => SosRecord) {
    const event = endEvent(
      this.findEvent(id) ??
        createPendingSos({ id, userId, trigger: 'button', startedAt: Date.now() }),
    );
    this.events.set(event.id, event);
    return getEventStatus(event);
  }

  private changeCheck(checkId: string, decideCheck: (check?: SecurityCheck) => SecurityCheck) {
    const previous = this.checks.get(checkId);
    const check = previous && previous.state !== 'running' ? previous : decideCheck(previous);
    this.checks.set(check.id, check);
    return { check };
  }
}

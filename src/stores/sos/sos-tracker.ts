import type { SosEvent, SosStatus } from '@domain/schemas/sos';
import { isPractice } from '@domain/sos/event-transitions';
import {
  applyAcknowledgement,
  applyRefusal,
  getDesiredCommand,
  isSameCommand,
  type SosCommand,
} from '@domain/sos/sos-commands';
import { applyEvents, hasEnded, type TrackedSos } from '@domain/sos/tracked-sos';

import { createCommandQueue } from '@/services/command-queue';
import type { Services } from '@/services/create-services';
import { sendSosCommand } from '@/services/sos/send-sos-command';
import { createStoredSos, createStoredSosCommands } from '@/storage/sos/sos-storage';
import { canSendCommands } from '@/stores/account/session-scope';
import type { CoreStores } from '@/stores/core-stores';
import { ConnectionError } from '@/utils/connection-error';
import { logFailure } from '@/utils/log-failure';

/** Holds the tracked SOS across launches, and keeps the server in line with it. */
export function createSosTracker(
  services: Services,
  { position, session }: CoreStores,
  onChange: (sos: TrackedSos | null, previous: TrackedSos | null) => void,
) {
  const { clock, storage } = services.device;
  const storedSos = createStoredSos(storage);
  // A snapshot can lag behind the answer that ended an event, and must not reopen it.
  const endedSosIds = new Set<string>();
  let sos: TrackedSos | null = null;

  const queue = createCommandQueue({
    clock,
    storedCommands: createStoredSosCommands(storage),
    canSend: () => canSendCommands(session),
    send: sendCommand,
    onAcknowledged(command, status) {
      if (hasEnded(status.state)) endedSosIds.add(status.sosId);
      if (sos) setSos(applyAcknowledgement(sos, command, status));
    },
    onRefused(command, error) {
      logFailure(`SOS ${command.kind}`)(error);
      if (sos) setSos(applyRefusal(sos, command));
    },
  });

  const restoration = Promise.all([storedSos.load(), queue.waitForRestore()]).then(([restored]) => {
    // A press made while storage was being read wins. The server joins it to the stored SOS.
    if (restored && !sos) setSos(restored);
  });

  async function sendCommand(command: SosCommand): Promise<SosStatus> {
    // Contacts must not be told "safe" after a newer press. Once that press has joined the event,
    // the server refuses the older resolve.
    const isAlertQueued = queue
      .getCommands()
      .some((queued) => queued.kind === 'activate' && !isPractice(queued));
    if (command.kind === 'resolve' && isAlertQueued) {
      throw new ConnectionError(`resolve of ${command.id} waits for a queued activation`);
    }
    const { deviceId } = session.getState();
    return sendSosCommand(services, command, { deviceId, fix: position.getState().fix });
  }

  function enqueueDesiredCommand() {
    const command = sos && getDesiredCommand(sos, clock.now());
    if (command && !queue.getCommands().some((queued) => isSameCommand(queued, command))) {
      queue.enqueue(command);
    }
  }

  function setSos(next: TrackedSos | null) {
    const previous = sos;
    sos = next?.isDismissed && hasEnded(next.serverState) ? null : next;
    const write = sos && !hasEnded(sos.serverState) ? storedSos.save(sos) : storedSos.remove();
    write.catch(logFailure('Storing the SOS'));
    enqueueDesiredCommand();
    onChange(sos, previous);
  }

  function isEndedByWalker({ id, state, lastTriggerId }: SosEvent): boolean {
    if (state !== 'active' || id === sos?.sosId) return false;
    const isResolveQueued = queue
      .getCommands()
      .some((command) => command.kind === 'resolve' && command.lastTriggerId === lastTriggerId);
    return isResolveQueued || endedSosIds.has(id);
  }

  return {
    getSos: () => sos,
    setSos,
    enqueueDesiredCommand,
    waitForRestore: () => restoration,
    receiveEvents(events: SosEvent[]) {
      const currentEvents = events.filter((event) => !isEndedByWalker(event));
      const next = applyEvents(sos, currentEvents);
      if (next !== sos) setSos(next);
    },
    /** Makes sure that a press which is still on its way alerts no one. */
    withdrawPress: (pressId: string) => queue.enqueue({ id: pressId, kind: 'cancel' }),
    flush: () => queue.flush(),
    clear() {
      queue.clear();
      setSos(null);
    },
  };
}

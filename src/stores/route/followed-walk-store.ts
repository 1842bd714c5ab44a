import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FollowerSelection } from '@domain/followed-walk/follower-status';
import { WALK_GRACE_MS } from '@domain/followed-walk/walk-transitions';
import { getGuidance } from '@domain/navigation/guidance';
import type { ActiveWalk, WalkState } from '@domain/navigation/walk';
import type { WalkCommand } from '@domain/schemas/followed-walk';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import { COMMAND_TIMEOUT_MS, createCommandQueue } from '@/services/command-queue';
import type { Services } from '@/services/create-services';
import {
  createStoredFollowedWalk,
  createStoredWalkCommands,
  type FollowedWalkRecord,
} from '@/storage/route/stored-followed-walk';
import { canSendCommands, runWhileSignedIn } from '@/stores/account/session-scope';
import type { CoreStores } from '@/stores/core-stores';
import { subscribeToResume } from '@/stores/device-status-store';
import { logFailure, reportFailure } from '@/utils/log-failure';

import type { WalkStore } from './walk-store';

export interface FollowedWalkState extends FollowerSelection {
  /** An attempt at the pending command has failed. */
  isCommandDelayed: boolean;
  /** Makes exactly these contacts follow the current walk. */
  setFollowers(linkIds: readonly string[]): void;
  flush(): Promise<void>;
}

export type FollowedWalkStore = StoreApi<FollowedWalkState>;

/** The server's deadline is extended when the arrival is delayed by this much. */
const RENEWAL_THRESHOLD_MS = 5 * MINUTE_MS;

/** The server deletes an old position as it grants access, so none is published before that. */
export function selectHasConfirmedFollower(state: FollowedWalkState): boolean {
  return state.followerLinkIds.some((id) => state.confirmedLinkIds.includes(id));
}

/** While true, the location task keeps running, because only its events retry on a locked phone. */
export function selectIsEndUnsent({ command, isCommandPending }: FollowedWalkState, now: number) {
  return isCommandPending && !!command?.end && now - command.end.endedAt < WALK_GRACE_MS;
}

/**
 * Keeps the server's copy of the walk, and so its followers' access, synchronised with the walk
 * store.
 */
export function createFollowedWalkStore(
  { device, functions, serverClock }: Services,
  stores: CoreStores & { walk: WalkStore },
): FollowedWalkStore {
  const storedRecord = createStoredFollowedWalk(device.storage);
  let record: FollowedWalkRecord | null = null;

  function sendCommand(command: WalkCommand, signal?: AbortSignal) {
    const request = { ...command, deviceId: stores.session.getState().deviceId };
    return functions.call('updateFollowedWalk', request, COMMAND_TIMEOUT_MS, signal);
  }

  const queue = createCommandQueue({
    name: 'Walk',
    clock: device.clock,
    storedCommands: createStoredWalkCommands(device.storage),
    // A start ends the previous walk on the server, so it must not be sent before that walk's
    // arrival.
    canSend: async ({ id }): Promise<boolean> =>
      (await canSendCommands(stores.session)) && queue.getCommands()[0]?.id === id,
    send: (command: WalkCommand, signal) =>
      sendCommand(command, signal).catch((error: unknown) => {
        if (queue.getCommands().includes(command)) store.setState({ isCommandDelayed: true });
        throw error;
      }),
    onAcknowledged: (command, { followerLinkIds }) => settleCommand(command, followerLinkIds),
    onRefused: (command) => settleCommand(command, []),
  });

  const store: FollowedWalkStore = createStore<FollowedWalkState>(() => ({
    command: null,
    followerLinkIds: [],
    confirmedLinkIds: [],
    isCommandPending: false,
    isCommandDelayed: false,
    setFollowers,
    flush: queue.flush,
  }));

  /** Returns the record while it shares `walk`. */
  function selectOpenRecord(walk: ActiveWalk | null) {
    return record && !record.command.end && record.walkStartedAt === walk?.startedAt
      ? record
      : null;
  }

  function publishState() {
    const isCommandPending = queue.getCommands().length > 0;
    const openRecord = selectOpenRecord(stores.walk.getState().walk);
    store.setState(({ isCommandDelayed }) => ({
      command: record?.command ?? null,
      followerLinkIds: openRecord?.command.followerLinkIds ?? [],
      confirmedLinkIds: openRecord?.confirmedLinkIds ?? [],
      isCommandPending,
      isCommandDelayed: isCommandDelayed && isCommandPending,
    }));
  }

  function saveRecord(next: FollowedWalkRecord | null) {
    record = next;
    const write = next ? storedRecord.save(next) : storedRecord.remove();
    write.catch(reportFailure('storeFollowedWalk'));
    publishState();
  }

  function settleCommand({ id }: WalkCommand, confirmedLinkIds: string[]) {
    if (record?.command.id === id) saveRecord({ ...record, confirmedLinkIds });
    else publishState();
    void queue.flush();
  }

  function submitCommand(base: FollowedWalkRecord, change: Partial<WalkCommand>) {
    const command = { ...base.command, ...change, revision: base.command.revision + 1 };
    queue.enqueue(command);
    saveRecord({ ...base, command });
  }

  function describeTrip({ destination, route, progress }: ActiveWalk) {
    const { remainingDurationS } = getGuidance(route, progress.offsetM);
    const expectedArrivalAt = Math.round(serverClock.now() + remainingDurationS * SECOND_MS);
    return { destination, expectedArrivalAt };
  }

  function setFollowers(linkIds: readonly string[]) {
    const { walk } = stores.walk.getState();
    if (!walk) return;
    const change = { ...describeTrip(walk), followerLinkIds: [...linkIds] };
    const openRecord = selectOpenRecord(walk);
    // A walk that has lost all its followers may be final on the server, so it gets a new id.
    const isLive = openRecord?.confirmedLinkIds.length || store.getState().isCommandPending;
    if (openRecord && (isLive || linkIds.length === 0)) return submitCommand(openRecord, change);
    if (linkIds.length === 0) return;
    const command = { ...change, id: device.createId(), revision: 0, end: null };
    submitCommand({ command, walkStartedAt: walk.startedAt, confirmedLinkIds: [] }, {});
  }

  function handleWalkChange({ walk, arrival }: WalkState, previous: WalkState) {
    if (!record || !stores.session.getState().session) return;
    const openRecord = selectOpenRecord(previous.walk);
    if (!openRecord) {
      if (!walk || walk.startedAt === previous.walk?.startedAt) return;
      // The shared walk was restored after a relaunch, or another has started.
      return selectOpenRecord(walk) ? publishState() : saveRecord(null);
    }
    if (!walk) {
      const state = arrival ? 'arrived' : 'ended';
      const endedAt = arrival?.arrivedAt ?? serverClock.now();
      return submitCommand(openRecord, { end: { state, endedAt } });
    }
    // A change of destination keeps the followers, and sends them no e-mail.
    const isRetargeted = walk.startedAt !== openRecord.walkStartedAt;
    const trip = describeTrip(walk);
    const isLate =
      trip.expectedArrivalAt > openRecord.command.expectedArrivalAt + RENEWAL_THRESHOLD_MS;
    if (isRetargeted || (isLate && openRecord.command.followerLinkIds.length > 0))
      submitCommand({ ...openRecord, walkStartedAt: walk.startedAt }, trip);
  }

  /** Sign-out erases the queue, so this is one attempt. The server's deadline covers its failure. */
  function endForSignOut({ command }: FollowedWalkRecord) {
    if (command.end && !store.getState().isCommandPending) return;
    const end = command.end ?? { state: 'ended', endedAt: serverClock.now() };
    sendCommand({ ...command, end, revision: command.revision + 1 }).catch(
      logFailure('endFollowedWalk'),
    );
  }

  stores.walk.subscribe(handleWalkChange);
  subscribeToResume(stores.deviceStatus, () => void queue.flush());
  runWhileSignedIn(stores.session, () => {
    let isSignedIn = true;
    void Promise.all([storedRecord.load(), queue.waitForRestore()]).then(([stored]) => {
      if (!isSignedIn) return;
      record ??= stored;
      publishState();
    });
    return () => {
      isSignedIn = false;
      if (record) endForSignOut(record);
      queue.clear();
      saveRecord(null);
    };
  });
  return store;
}

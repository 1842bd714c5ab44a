import { isPingDue } from '@domain/location/ping-policy';
import { RefusalError } from '@domain/refusal';
import type { LocationFix, PingContext } from '@domain/schemas/location';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import type { Services } from '@/services/create-services';
import { type DeviceStatusStore, subscribeToResume } from '@/stores/device-status-store';
import { logFailure, reportFailure } from '@/utils/log-failure';

export interface PublishingDevice {
  userId: string;
  deviceId: string;
}

interface Ping {
  fix: LocationFix;
  context: PingContext;
  routePolyline: string | null;
}

const RETRY_INTERVAL_MS = 5 * SECOND_MS;
/** A write is refused when a newer write, or a change of the publishing phone, commits first. */
const MAX_EXPECTED_REFUSAL_COUNT = 2;

/**
 * Writes the pings and the live location. The live location is never queued: a write that failed is
 * repeated with the current fix, so a watcher gets that first when the network returns.
 */
export function createLocationPublisher(
  { device, locations, serverClock }: Services,
  deviceStatus: DeviceStatusStore,
  onConfirmedFixChange: (recordedAt: number | null) => void,
) {
  let lastPing: Ping | null = null;
  /** What this launch last did to the live location. */
  let lastAction: 'publish' | 'delete' | null = null;
  /** When to repeat `lastAction`, in phone time. Infinity once the server has responded. */
  let retryAt = Infinity;
  /** Increases with each new ping or deletion. A retry keeps it, because any attempt completes that. */
  let revision = 0;
  let confirmedRevision = 0;
  let refusalCount = 0;
  let pendingWrites: Promise<unknown> = Promise.resolve();

  subscribeToResume(deviceStatus, () => {
    if (retryAt !== Infinity) retryAt = -Infinity;
  });

  async function sendAction(action: 'publish' | 'delete', write: () => Promise<void>) {
    const sentRevision = revision;
    lastAction = action;
    retryAt = device.clock.now() + RETRY_INTERVAL_MS;
    try {
      await write();
      refusalCount = 0;
    } catch (error) {
      if (!(error instanceof RefusalError)) return reportFailure(`${action}LiveLocation`)(error);
      refusalCount += 1;
      if (refusalCount > MAX_EXPECTED_REFUSAL_COUNT) reportFailure(`${action}LiveLocation`)(error);
      // The rules refuse a position that is older than the stored one, as after the clock is set back.
      serverClock.synchronize(MINUTE_MS).catch(logFailure('synchronizeClock'));
    }
    if (sentRevision === revision) retryAt = Infinity;
  }

  async function writeLiveLocation({ userId, deviceId }: PublishingDevice, ping: Ping) {
    const { fix, routePolyline } = ping;
    const sentRevision = revision;
    const batteryLevel = await device.battery.getLevel().catch(() => null);
    await locations.setLiveLocation(userId, { ...fix, batteryLevel, routePolyline }, deviceId);
    if (!lastPing || sentRevision < confirmedRevision) return;
    confirmedRevision = sentRevision;
    onConfirmedFixChange(fix.recordedAt);
  }

  function isNewPingDue({ fix, context, routePolyline }: Ping): boolean {
    if (lastPing?.context !== context || lastPing.routePolyline !== routePolyline) return true;
    return isPingDue(lastPing.fix, fix, context);
  }

  return {
    hasWritten: () => lastAction !== null,
    waitForWrites: async () => void (await pendingWrites),
    publish(publisher: PublishingDevice, ping: Ping) {
      const isDue = isNewPingDue(ping);
      if (!isDue && device.clock.now() < retryAt) return;
      if (isDue) {
        lastPing = ping;
        revision += 1;
      }
      const { fix, context } = ping;
      pendingWrites = Promise.all([
        sendAction('publish', () => writeLiveLocation(publisher, ping)),
        isDue &&
          locations
            .addPing({ ...fix, userId: publisher.userId, context })
            .catch(reportFailure('addPing')),
      ]);
    },
    /** Makes the next ping due at once, because the server may have deleted the live location. */
    pause() {
      if (!lastPing) return;
      lastPing = null;
      onConfirmedFixChange(null);
    },
    deleteLiveLocation({ userId, deviceId }: PublishingDevice) {
      if (lastAction === 'delete' && device.clock.now() < retryAt) return;
      if (lastAction !== 'delete') revision += 1;
      pendingWrites = sendAction('delete', () => locations.deleteLiveLocation(userId, deviceId));
    },
  };
}

import { Mutex } from 'async-mutex';

import { type Clock, SECOND_MS } from '@domain/time';

import { reportFailure } from '@/utils/log-failure';

import type { Device, LocalNotification } from './device';

/** A notification whose statement holds now. */
export interface PlannedNotification extends Omit<LocalNotification, 'isSilent'> {
  /** The server time of a scheduled notification. */
  showAt?: number;
  /** The system may show it late, so a location fix near `showAt` posts it instead. */
  shouldPostOnFix?: boolean;
  /** One without `showAt` is shown when its `id` or `revision` is new and `shouldShow` is true. */
  revision?: string | number;
  shouldShow?: boolean;
  /** The haptic is felt in the open app even with notifications denied. */
  shouldVibrate?: boolean;
}

export interface NotificationPlan {
  notifications: PlannedNotification[];
  /** During an SOS, a sound could reveal a walker who is hiding. */
  isSilent: boolean;
  /** Keeps the notifications whose ids start with it, while their data has not loaded. */
  retainedIdPrefix?: string;
}

/** More than the interval between fixes, so that one comes before the system's own alarm. */
const POST_ON_FIX_LEAD_MS = 6 * SECOND_MS;

/** Makes the system's notifications, an earlier launch's included, match the latest plan. */
export function createNotificationService(
  { haptics, notifier }: Pick<Device, 'haptics' | 'notifier'>,
  serverClock: Clock,
) {
  const mutex = new Mutex();
  let plan: NotificationPlan | null = null;
  /** The `showAt` of each scheduled notification that a fix has posted, by id. */
  const postedShowTimes = new Map<string, number>();

  function enqueueChange(applyChange: () => Promise<void>) {
    mutex.runExclusive(applyChange).catch(reportFailure('updateNotifications'));
  }

  async function removeUnplanned({ notifications, retainedIdPrefix }: NotificationPlan) {
    for (const id of await notifier.listIds()) {
      const isRetained = retainedIdPrefix !== undefined && id.startsWith(retainedIdPrefix);
      const isPlanned = notifications.some((notification) => notification.id === id);
      if (!isRetained && !isPlanned) await notifier.cancel(id);
    }
  }

  // `isSilent` is read at the last moment, because an SOS can start while a change is queued.
  function post({ id, title, body, path, isUrgent }: PlannedNotification, delayMs: number) {
    return notifier.schedule(
      { id, title, body, path, isUrgent, isSilent: plan?.isSilent },
      delayMs,
    );
  }

  async function schedule(notification: PlannedNotification, showAt: number, hasMoved: boolean) {
    const isPosted = postedShowTimes.get(notification.id) === showAt;
    const delayMs = isPosted ? 0 : showAt - serverClock.now();
    // One that is already due stays: it is on the lock screen, or Android is late with it. A late
    // one cannot be silenced, so an SOS removes it.
    if (delayMs > 0 || hasMoved || plan?.isSilent) await notifier.cancel(notification.id);
    if (delayMs > 0) await post(notification, delayMs);
  }

  function applyPlan(next: NotificationPlan, shouldReschedule = false) {
    const previous = plan;
    if (!shouldReschedule && JSON.stringify(next) === JSON.stringify(previous)) return;
    plan = next;
    for (const notification of next.notifications) {
      const { id, showAt, revision, shouldShow } = notification;
      const known = previous?.notifications.find((other) => other.id === id);
      if (showAt !== undefined) {
        const hasMoved = known !== undefined && known.showAt !== showAt;
        enqueueChange(() => schedule(notification, showAt, hasMoved));
      } else if (shouldShow && (!known || known.revision !== revision)) {
        if (notification.shouldVibrate && !next.isSilent) haptics.play('warning');
        enqueueChange(() => post(notification, 0));
      }
    }
    enqueueChange(() => removeUnplanned(next));
  }

  function postDueNotifications() {
    for (const notification of plan?.notifications ?? []) {
      const { id, showAt, shouldPostOnFix } = notification;
      if (!shouldPostOnFix || showAt === undefined || postedShowTimes.get(id) === showAt) continue;
      if (showAt - serverClock.now() > POST_ON_FIX_LEAD_MS) continue;
      postedShowTimes.set(id, showAt);
      enqueueChange(() => notifier.cancel(id).then(() => post(notification, 0)));
    }
  }

  return {
    applyPlan,
    postDueNotifications,
    /** For when the clock or a permission may have changed. */
    reschedule: () => plan && applyPlan(plan, true),
  };
}

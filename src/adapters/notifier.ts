import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS } from '@domain/time';

import { SYSTEM_STRINGS } from '@/constants/strings/system';
import type { Notifier } from '@/services/device';

import { convertPermission } from './permission-status';

const ALERT_CHANNEL_ID = 'alerts';
const URGENT_CHANNEL_ID = 'urgent';
const SILENT_CHANNEL_ID = 'silent';
const ANDROID_12_API_LEVEL = 31;

/** Idempotent. Android 13 shows no permission prompt until a channel exists. */
async function createChannels() {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Promise.all([
    Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
      name: SYSTEM_STRINGS.alertChannelName,
      importance,
      enableVibrate: true,
    }),
    // Android honours `bypassDnd` only for an app that may change Do Not Disturb, but lets an
    // alarm through by default.
    Notifications.setNotificationChannelAsync(URGENT_CHANNEL_ID, {
      name: SYSTEM_STRINGS.urgentChannelName,
      importance,
      enableVibrate: true,
      bypassDnd: true,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    }),
    Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
      name: SYSTEM_STRINGS.silentChannelName,
      importance,
      sound: null,
    }),
  ]);
}

/**
 * Returns the path that a tap opens, and clears the stored tap. Android mounts the app again in a
 * process that outlived its activity, and a stored tap would then open its screen a second time.
 */
function consumeTap(response: Notifications.NotificationResponse | null): string | null {
  Notifications.clearLastNotificationResponse();
  const path = response?.notification.request.content.data?.path;
  return typeof path === 'string' ? path : null;
}

/** Notifications have no actions, so nothing can be ended from a locked phone. */
export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: request.content.data?.isSilent !== true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannels();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    async schedule({ id, title, body, path, isSilent = false, isUrgent }, delayMs) {
      await createChannels();
      const audibleChannelId = isUrgent ? URGENT_CHANNEL_ID : ALERT_CHANNEL_ID;
      const channelId = isSilent ? SILENT_CHANNEL_ID : audibleChannelId;
      const seconds = Math.floor(delayMs / SECOND_MS);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: { path, isSilent },
          sound: !isSilent,
          interruptionLevel: 'timeSensitive',
        },
        trigger:
          seconds > 0
            ? { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds, channelId }
            : { channelId },
      });
    },

    async cancel(id) {
      await Promise.all([
        Notifications.cancelScheduledNotificationAsync(id),
        Notifications.dismissNotificationAsync(id),
      ]);
    },

    async listIds() {
      const [scheduled, shown] = await Promise.all([
        Notifications.getAllScheduledNotificationsAsync(),
        Notifications.getPresentedNotificationsAsync(),
      ]);
      // Android also lists the location service's notification, which has no path.
      const ownShown = shown
        .map(({ request }) => request)
        .filter(({ content }) => content.data?.path);
      return [...scheduled, ...ownShown].map(({ identifier }) => identifier);
    },

    getLaunchPath: () => consumeTap(Notifications.getLastNotificationResponse()),

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const path = consumeTap(response);
        if (path) listener(path);
      });
      return () => subscription.remove();
    },
  };
}

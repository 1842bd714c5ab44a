import Constants from 'expo-constants';
import * as IntentLauncher from 'expo-intent-launcher';
import * as Linking from 'expo-linking';

import type { SystemLinks } from '@/services/device';

export const systemLinks: SystemLinks = {
  async openUrl(url) {
    await Linking.openURL(url);
  },

  openAppSettings: () => Linking.openSettings(),

  async openExactAlarmSettings() {
    await IntentLauncher.startActivityAsync(
      IntentLauncher.ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM,
      {
        data: `package:${Constants.expoConfig?.android?.package}`,
      },
    );
  },
};

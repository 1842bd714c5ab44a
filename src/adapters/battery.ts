import { getBatteryLevelAsync } from 'expo-battery';

import type { Battery } from '@/services/device';

export const battery: Battery = {
  async getLevel() {
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : level;
  },
};

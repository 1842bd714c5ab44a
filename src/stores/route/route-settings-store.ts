import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/create-services';
import {
  createStoredSpeechSetting,
  createStoredStepFreeSetting,
} from '@/storage/route/stored-walk';
import { runWhileSignedIn } from '@/stores/account/session-scope';
import type { CoreStores } from '@/stores/core-stores';
import { logFailure } from '@/utils/log-failure';

interface RouteSettings {
  isSpeechEnabled: boolean;
  isStepFree: boolean;
}

interface RouteSettingsState extends RouteSettings {
  setSetting(name: keyof RouteSettings, value: boolean): void;
}

export type RouteSettingsStore = StoreApi<RouteSettingsState>;

/** Speech is off by default, because audible speech draws attention to someone walking alone. */
const DEFAULT_SETTINGS: RouteSettings = { isSpeechEnabled: false, isStepFree: false };

/** The walker's choices that persist between walks. */
export function createRouteSettingsStore(
  { device }: Services,
  stores: Pick<CoreStores, 'session'>,
): RouteSettingsStore {
  const stored = {
    isSpeechEnabled: createStoredSpeechSetting(device.storage),
    isStepFree: createStoredStepFreeSetting(device.storage),
  };
  const store = createStore<RouteSettingsState>((set) => ({
    ...DEFAULT_SETTINGS,
    setSetting(name, value) {
      set({ [name]: value });
      stored[name].save(value).catch(logFailure(`store.${name}`));
    },
  }));

  async function restoreSetting(name: keyof RouteSettings) {
    const value = await stored[name].load();
    if (value !== null) store.setState({ [name]: value });
  }

  runWhileSignedIn(stores.session, () => {
    void restoreSetting('isSpeechEnabled');
    void restoreSetting('isStepFree');
    return () => store.setState(DEFAULT_SETTINGS);
  });
  return store;
}

import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';

import { APP_URL_PREFIX } from '@domain/app-link';

import type { StackParams } from '@/types/navigation';

const LINKING_CONFIG: LinkingOptions<StackParams>['config'] = {
  screens: {
    Tabs: { screens: { Map: 'map', Contacts: 'contacts', Check: 'check' } },
    Sos: 'sos',
    WatchWalker: 'watch/:contactLinkId',
  },
};

/** Returns null when `url` does not use the app's scheme. */
export function extractLinkPath(url: string | null): string | null {
  return url?.startsWith(APP_URL_PREFIX) ? url.slice(APP_URL_PREFIX.length) : null;
}

/** Returns undefined when `path` names no screen. */
export function resolveLinkAction(path: string) {
  const state = getStateFromPath(path, LINKING_CONFIG);
  return state && getActionFromState(state, LINKING_CONFIG);
}

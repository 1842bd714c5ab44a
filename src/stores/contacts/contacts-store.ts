import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasOutdatedProfile } from '@domain/contacts/link-profile';
import { hasNoReachableContact } from '@domain/contacts/recipients';
import { getAlertKey } from '@domain/location/watch-status';
import type { ContactLink, SosSummary } from '@domain/schemas/contact';
import { maskContactLink } from '@domain/sos/concealment';

import type { Services } from '@/services/create-services';
import type { Unsubscribe } from '@/services/device';
import { createContactsCache } from '@/storage/contacts/contacts-cache';
import type { SessionStore } from '@/stores/account/session-state';
import { type DeviceStatusStore, subscribeToResume } from '@/stores/device-status-store';
import { logFailure } from '@/utils/log-failure';

export interface ContactsState {
  /** The user's own contacts, oldest first. Null until the cache or the server has responded. */
  contacts: ContactLink[] | null;
  /** Walkers whose invitation the user has accepted. Null until the server has responded. */
  followedWalkers: ContactLink[] | null;
  invitations: ContactLink[];
  hasFailed: boolean;
  /** The followed walkers' alerts whose banner has been opened or dismissed. */
  dismissedAlertKeys: string[];
  dismissAlert(sos: SosSummary): void;
  retry(): void;
}

export type ContactsStore = StoreApi<ContactsState>;

function sortByCreation(links: ContactLink[]): ContactLink[] {
  return [...links].sort((first, second) => first.createdAt - second.createdAt);
}

export function createContactsStore(
  services: Services,
  stores: { deviceStatus: DeviceStatusStore; session: SessionStore },
): ContactsStore {
  const cache = createContactsCache(services.device.storage);
  let subscriptions: Unsubscribe[] = [];
  let hasUnlinkedInvitation = false;

  const store = createStore<ContactsState>((set) => ({
    contacts: null,
    followedWalkers: null,
    invitations: [],
    hasFailed: false,
    dismissedAlertKeys: [],
    dismissAlert: (sos) =>
      set((state) => ({ dismissedAlertKeys: [...state.dismissedAlertKeys, getAlertKey(sos)] })),
    retry: subscribeToLinks,
  }));

  function handleError() {
    store.setState({ hasFailed: true });
  }

  function subscribeToLinks() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    hasUnlinkedInvitation = false;
    store.setState({ hasFailed: false });
    const { session, status } = stores.session.getState();
    if (!session || status !== 'authenticated') return;

    subscriptions.push(
      services.contacts.subscribeToContacts(session.user.id, {
        onValue(links) {
          const contacts = sortByCreation(links).map(maskContactLink);
          store.setState({ contacts, hasFailed: false });
          cache.save(contacts).catch(logFailure('cacheContacts'));
          syncLinksIfNeeded();
        },
        onError: handleError,
      }),
      services.contacts.subscribeToFollowedWalkers(session.user.id, {
        onValue: (links) =>
          store.setState({ followedWalkers: sortByCreation(links), hasFailed: false }),
        onError: handleError,
      }),
    );
    if (!session.isEmailVerified) return;
    subscriptions.push(
      services.contacts.subscribeToInvitations(session.user.email, {
        onValue(links) {
          const invitations = links.filter(({ status }) => status === 'invited');
          hasUnlinkedInvitation = invitations.length < links.length;
          store.setState({ invitations: sortByCreation(invitations), hasFailed: false });
          syncLinksIfNeeded();
        },
        onError: handleError,
      }),
    );
  }

  async function restoreContacts() {
    const contacts = await cache.load();
    if (stores.session.getState().session && !store.getState().contacts)
      store.setState({ contacts });
  }

  function syncLinksIfNeeded() {
    const { session } = stores.session.getState();
    const contacts = store.getState().contacts ?? [];
    if (!session) return;
    if (hasUnlinkedInvitation || contacts.some((link) => hasOutdatedProfile(link, session.user)))
      services.functions.call('syncContactLinks', {}).catch(logFailure('syncContactLinks'));
  }

  stores.session.subscribe(({ session, status }, previous) => {
    const hasUserChanged = session?.user.id !== previous.session?.user.id;
    const hasVerificationChanged = session?.isEmailVerified !== previous.session?.isEmailVerified;
    if (hasUserChanged) store.setState({ contacts: null, followedWalkers: null, invitations: [] });
    if (hasUserChanged && session) void restoreContacts();
    if (!hasUserChanged && !hasVerificationChanged && status === previous.status) return;
    subscribeToLinks();
  });

  subscribeToResume(stores.deviceStatus, () => {
    if (store.getState().hasFailed) subscribeToLinks();
    syncLinksIfNeeded();
  });

  return store;
}

/** True when an SOS would alert no one. False while the contacts are unknown. */
export function selectHasNoContacts({ contacts }: ContactsState): boolean {
  return hasNoReachableContact(contacts);
}

import type { ContactLink } from '@domain/schemas/contact';

import type { ContactRepository } from '@/services/contacts/contact-repository';
import type { Observer } from '@/services/firestore-access';

import { FakeSubscription } from './fake-subscription';

export class FakeContactRepository implements ContactRepository {
  readonly contacts = new FakeSubscription<ContactLink[]>();
  readonly followedWalkers = new FakeSubscription<ContactLink[]>();
  readonly invitations = new FakeSubscription<ContactLink[]>();

  subscribeToContacts(_userId: string, observer: Observer<ContactLink[]>) {
    return this.contacts.subscribe(observer);
  }

  subscribeToFollowedWalkers(_userId: string, observer: Observer<ContactLink[]>) {
    return this.followedWalkers.subscribe(observer);
  }

  subscribeToInvitations(_email: string, observer: Observer<ContactLink[]>) {
    return this.invitations.subscribe(observer);
  }
}

import { randomUUID } from 'node:crypto';

import type { User } from '@domain/schemas/user';

import { DEFAULT_SANDBOX_ID, type StackAddress } from '../stack-address';
import { type AccountFields, createAccount, createCaller } from './accounts';
import { LOGINS } from './logins';

type Person = Pick<User, 'displayName' | 'email' | 'phone'>;

const EMAIL_ONLY_CONTACT = {
  displayName: 'Mum',
  email: 'mum@waylight.test',
  phone: '07700 900123',
};
const INVITED_FRIEND = { displayName: 'Priya', email: 'priya@waylight.test', phone: null };
const DECLINING_CONTACT = { displayName: 'Tom', email: 'tom@waylight.test', phone: '07700 900654' };

/** Creates the test logins, and links them through the real callables. */
export async function seedPeople(address: StackAddress) {
  const callAs = createCaller(address, DEFAULT_SANDBOX_ID);

  function createUser(
    { displayName, email, phone }: Person,
    role: AccountFields['role'] = 'walker',
  ) {
    return createAccount(address, { displayName, email, phone, role });
  }

  function inviteContact(
    owner: User,
    { displayName, email, phone }: Person,
    shareLocation = false,
  ) {
    return callAs(owner, 'addContact', {
      requestId: randomUUID(),
      name: displayName,
      email,
      phone,
      shareLocation,
    });
  }

  async function linkContact(
    owner: User,
    contact: User,
    invitationResponse: 'share' | 'accept' | 'decline',
  ) {
    const { contactLinkId } = await inviteContact(owner, contact, invitationResponse === 'share');
    await callAs(contact, 'respondToInvitation', {
      contactLinkId,
      isAccepted: invitationResponse !== 'decline',
    });
  }

  const [walker, contact, movingWalker, emailOnlyContact, decliningContact] = await Promise.all([
    createUser(LOGINS.walker),
    createUser(LOGINS.contact),
    createUser(LOGINS.movingWalker),
    createUser(EMAIL_ONLY_CONTACT),
    createUser(DECLINING_CONTACT),
    createUser(LOGINS.newUser),
    createUser(LOGINS.editor, 'editor'),
  ]);

  await linkContact(walker, emailOnlyContact, 'accept');
  await linkContact(walker, contact, 'share');
  await inviteContact(walker, INVITED_FRIEND);
  await linkContact(walker, decliningContact, 'decline');
  await linkContact(movingWalker, walker, 'share');
  await inviteContact(contact, walker);
  return { movingWalker };
}

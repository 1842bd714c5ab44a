import { MUM_INPUT, setUpWalker } from '../support/contact-helpers';

const { server, walker, inviteContact, addAcceptedContact, readLink, readLinks, getSubjects } =
  setUpWalker();

async function listEmails() {
  return (await readLinks()).filter(({ status }) => status !== 'removed').map(({ email }) => email);
}

it('invites once when addContact is repeated', async () => {
  await inviteContact({ requestId: 'request-1' });

  await inviteContact({ requestId: 'request-1' });

  expect(getSubjects()).toHaveLength(1);
});

it('keeps one contact when addContact is repeated with a corrected address', async () => {
  await inviteContact({ requestId: 'request-1' });

  await inviteContact({ requestId: 'request-1', email: 'mother@example.test' });

  expect(await listEmails()).toEqual(['mother@example.test']);
});

it('creates separate links for two walkers with one requestId', async () => {
  const contactLinkId = await inviteContact({ requestId: 'request-1' });
  const request = { ...MUM_INPUT, requestId: 'request-1' };

  await server.callFunction(await server.createUser(), 'addContact', request);

  expect((await readLink(contactLinkId)).ownerId).toBe(walker.id);
});

it('accepts a repeated change of address', async () => {
  const request = { contactLinkId: await inviteContact(), email: 'new@example.test' };
  await server.callFunction(walker, 'updateContact', request);

  await server.callFunction(walker, 'updateContact', request);

  expect(await listEmails()).toEqual(['new@example.test']);
});

it('leaves the fields that updateContact does not name', async () => {
  const contactLinkId = await inviteContact({ phone: '07700 900123', shareLocation: true });

  await server.callFunction(walker, 'updateContact', { contactLinkId, name: 'Mother' });

  expect(await readLink(contactLinkId)).toMatchObject({
    phone: '07700 900123',
    shareLocation: true,
  });
});

it('accepts a repeated removeContact', async () => {
  const request = { contactLinkId: await inviteContact() };
  await server.callFunction(walker, 'removeContact', request);

  await expect(server.callFunction(walker, 'removeContact', request)).resolves.toEqual({});
});

it('accepts a repeated stopFollowing', async () => {
  const { contact, contactLinkId } = await addAcceptedContact();
  await server.callFunction(contact, 'stopFollowing', { contactLinkId });

  const call = server.callFunction(contact, 'stopFollowing', { contactLinkId });

  await expect(call).resolves.toEqual({});
});

import { buildFix } from '../../support/builders';
import { buildRefusal } from '../support/build-refusal';
import { setUpWalker } from '../support/contact-helpers';

const { server, walker, inviteContact, getSubjects } = setUpWalker();

function sendLocation(contactLinkIds: string[], caller = walker) {
  return server.callFunction(caller, 'sendLocationMessage', {
    contactLinkIds,
    fix: buildFix(),
    safeSpace: null,
  });
}

it('e-mails only the named contacts, once each', async () => {
  const mumId = await inviteContact();
  await inviteContact({ email: 'dad@example.test' });

  await sendLocation([mumId, mumId]);

  expect(server.emailChannel.sentMessages.slice(2)).toMatchObject([
    { to: 'mum@example.test', subject: 'Alex sent you their location' },
  ]);
});

it('reports only the contacts whose e-mail was accepted', async () => {
  const [mumId, dadId] = [
    await inviteContact(),
    await inviteContact({ email: 'dad@example.test' }),
  ];
  server.emailChannel.beforeSend = async ({ to }) => {
    if (to === 'mum@example.test') throw new Error('550 mailbox unavailable');
  };

  expect(await sendLocation([mumId, dadId])).toEqual({ sentContactLinkIds: [dadId] });
});

it('refuses another walker’s contact', async () => {
  const mumId = await inviteContact();

  await expect(sendLocation([mumId], await server.createUser())).rejects.toMatchObject(
    buildRefusal('not_found'),
  );
});

it('refuses the 101st message of a day', async () => {
  const linkIds: string[] = [];
  for (let index = 0; index < 10; index++)
    linkIds.push(await inviteContact({ email: `friend${index}@example.test` }));
  for (let count = 0; count < 10; count++) await sendLocation(linkIds);

  await expect(sendLocation(linkIds.slice(0, 1))).rejects.toMatchObject(
    buildRefusal('location_message_limit_reached'),
  );
  expect(
    getSubjects().filter((subject) => subject === 'Alex sent you their location'),
  ).toHaveLength(100);
});

it('links to the safe space when the walker has no position', async () => {
  const contactLinkIds = [await inviteContact()];
  const safeSpace = { name: 'Library', lat: 60.17, lon: 24.94 };

  await server.callFunction(walker, 'sendLocationMessage', {
    contactLinkIds,
    fix: null,
    safeSpace,
  });

  expect(server.emailChannel.sentMessages.at(-1).text).toMatch(/Show the safe space.*60\.17/s);
});

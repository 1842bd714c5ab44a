import { buildFix } from '../../support/builders';
import { setUpWalker } from '../support/contact-helpers';

const { server, walker, inviteContact, raiseSos, findPagePath, readPage, postResponse } =
  setUpWalker();

const USER_TEXT = '<img src=x> "A" & B\r\nBcc: x@example.test';
const ESCAPED_TEXT = '&lt;img src=x&gt; &quot;A&quot; &amp; B';

/** Sends every kind of e-mail with USER_TEXT as the name, note and safe space, and returns each page. */
async function sendEveryMessageKind(): Promise<string[]> {
  await server.firestore.doc(`users/${walker.id}`).update({ displayName: USER_TEXT });
  const contactLinkId = await inviteContact();
  await server.callFunction(walker, 'sendLocationMessage', {
    contactLinkIds: [contactLinkId],
    fix: buildFix(),
    safeSpace: { name: USER_TEXT, lat: 60.17, lon: 24.94 },
  });
  const invitationPath = findPagePath('invitation');
  const pages = [await readPage(invitationPath)];
  await postResponse(invitationPath, 'accept');
  pages.push(await readPage(invitationPath));

  const practice = await raiseSos({ practiceContactLinkIds: [contactLinkId] });
  pages.push(await readPage(findPagePath('sos')));
  await practice.resolveSos();

  await postResponse(invitationPath, 'decline');
  pages.push(await readPage(invitationPath));

  const sos = await raiseSos();
  await server.firestore.doc(`sosEvents/${sos.sosId}`).update({ note: USER_TEXT });
  server.clock.advance(60_000);
  const repeatedSos = await raiseSos();
  pages.push(await readPage(findPagePath('sos')));
  await repeatedSos.resolveSos();
  return [...pages, await readPage(findPagePath('sos'))];
}

it('escapes a name and a note in every page and e-mail', async () => {
  const pages = await sendEveryMessageKind();

  const documents = [...pages, ...server.emailChannel.sentMessages.map(({ html }) => html)];
  expect(documents).toHaveLength(13);
  for (const document of documents) {
    expect(document).toContain(ESCAPED_TEXT);
    expect(document).not.toContain('<img');
  }
});

it('lets no name or note start a line of a subject or a text part', async () => {
  await sendEveryMessageKind();

  const texts = server.emailChannel.sentMessages.flatMap(({ subject, text }) => [subject, text]);
  expect(texts).toHaveLength(14);
  expect(texts.filter((text) => /^Bcc:/m.test(text))).toEqual([]);
});

import { DAY_MS, HOUR_MS } from '@domain/time';

import { sendDeletionLink } from '../../../functions/account/deletion-links';
import { createPagesApp } from '../../../functions/pages/pages-app';
import { setUpWalker } from '../support/contact-helpers';
import { readEffects } from '../support/read-effects';
import { buildCheckRequest } from '../support/sos-scenario';

const { server, walker, raiseSos, requestPage, readDocuments } = setUpWalker();

const createPost = (fields) => ({ method: 'POST', body: new URLSearchParams(fields) });
const submitForm = (email) => requestPage('/account/delete', createPost({ email }));
const viewLink = (token) => requestPage('/deletion/view', createPost({ token }));
const submitResponse = (token, response) =>
  requestPage('/deletion/response', createPost({ token, response }));
const readText = async (request) => (await (await request).text()).replace(/\s+/g, ' ');
const listRecipients = () => server.emailChannel.sentMessages.map(({ to }) => to);
const hasSignIn = async ({ id }) => (await server.auth.getUsers([{ uid: id }])).users.length > 0;

async function createLinkToken(user = walker) {
  await sendDeletionLink(server.dependencies, user.email);
  return /\/deletion\/#(\w+)/.exec(server.emailChannel.sentMessages.at(-1).text)[1];
}

async function confirmDeletion(user = walker) {
  const token = await createLinkToken(user);
  await submitResponse(token, 'delete_account');
  return token;
}

function runHourlyJobAfter(durationMs) {
  server.clock.advance(durationMs);
  return server.functions.deleteExpiredData.run({ scheduleTime: '' });
}

function reportDuress() {
  return server.callFunction(walker, 'reportDuress', { duressId: 'sos', ending: null, fix: null });
}

/** The form does not await its e-mail, so a test must, or the send would run into the next test. */
function waitForSend(sending = Promise.resolve()) {
  return new Promise<void>((resolve) => {
    server.emailChannel.beforeSend = () => {
      resolve();
      return sending;
    };
  });
}

describe('the form', () => {
  it('gives the same page for an address with and without an account', async () => {
    const sendStart = waitForSend();

    const [known, unknown] = await Promise.all(
      ['alex@example.test', 'noah@example.test'].map((email) => readText(submitForm(email))),
    );
    await sendStart;

    expect(known).toBe(unknown.replace('noah@', 'alex@'));
  });

  it('responds while the SMTP server does not', async () => {
    let finishSend;
    const sendStart = waitForSend(new Promise((resolve) => (finishSend = resolve)));

    const page = await readText(submitForm(walker.email));
    await sendStart;
    finishSend();

    expect(page).toContain('Check your e-mail');
  });

  it('keeps a malformed address, as text, beside its error', async () => {
    const page = await readText(submitForm('"><b>alex'));

    expect(page).toMatch(/value="&quot;&gt;&lt;b&gt;alex".*Enter an e-mail address/);
  });

  it('refuses the 31st submission in a minute', async () => {
    const app = createPagesApp(server.dependencies);
    jest.spyOn(server.auth, 'getUsers').mockResolvedValue({ users: [], notFound: [] });

    const responses = await Promise.all(
      Array.from({ length: 31 }, () =>
        app.request('/account/delete', createPost({ email: 'noah@example.test' })),
      ),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});

describe('the e-mail', () => {
  it('is neither sent nor recorded for an address with no account', async () => {
    const effects = await readEffects(server);

    await sendDeletionLink(server.dependencies, 'noah@example.test');

    expect(await readEffects(server)).toEqual(effects);
  });

  it('goes to one address at most 3 times a day', async () => {
    await Promise.all([1, 2, 3, 4].map(() => sendDeletionLink(server.dependencies, walker.email)));

    expect(listRecipients()).toEqual(Array(3).fill('alex@example.test'));
  });

  it('goes out at most 100 times a day in all', async () => {
    const otherUser = await server.createUser();
    await createLinkToken();
    const { id } = (await readDocuments('rateCounters')).find(
      ({ userId }) => userId === 'all-accounts',
    );
    await server.firestore.doc(`rateCounters/${id}`).update({ count: 99 });

    await sendDeletionLink(server.dependencies, otherUser.email);
    await sendDeletionLink(server.dependencies, otherUser.email);

    expect(listRecipients()).toEqual([walker.email, otherUser.email]);
  });

  it('has a token that the server does not store', async () => {
    const token = await createLinkToken();

    expect(JSON.stringify(await readDocuments('deletionTokens'))).not.toContain(token);
  });
});

describe('the link', () => {
  it('changes nothing when it is opened', async () => {
    const token = await createLinkToken();
    const effects = await readEffects(server);

    await requestPage(`/deletion/#${token}`);
    await viewLink(token);

    expect(await readEffects(server)).toEqual(effects);
  });

  it('cannot confirm after 24 hours', async () => {
    const token = await createLinkToken();
    server.clock.advance(DAY_MS);

    await submitResponse(token, 'delete_account');

    expect(await readDocuments('deletionRequests')).toEqual([]);
  });

  it('is deleted once it has expired', async () => {
    await createLinkToken();

    await runHourlyJobAfter(DAY_MS);

    expect(await readDocuments('deletionTokens')).toEqual([]);
  });

  it.each(['', 'a/b', 'a'.repeat(40)])('is refused with the token "%s"', async (token) => {
    expect((await submitResponse(token, 'delete_account')).status).toBe(404);
  });

  it('is refused with an unknown response', async () => {
    expect((await submitResponse(await createLinkToken(), 'accept')).status).toBe(400);
  });

  it('says that the account stays after a cancellation', async () => {
    const token = await confirmDeletion();

    await submitResponse(token, 'keep_account');

    expect(await readText(viewLink(token))).toContain('Your account stays');
  });

  it('shows the same confirmed page with and without a concealed SOS', async () => {
    const otherToken = await confirmDeletion(await server.createUser());
    await reportDuress();

    const token = await confirmDeletion();

    expect(await readText(viewLink(token))).toBe(await readText(viewLink(otherToken)));
  });
});

describe('a confirmed deletion', () => {
  it('keeps the account for 24 hours', async () => {
    await confirmDeletion();

    await runHourlyJobAfter(23 * HOUR_MS);

    expect(await hasSignIn(walker)).toBe(true);
  });

  it('then deletes the sign-in', async () => {
    await confirmDeletion();

    await runHourlyJobAfter(DAY_MS);

    expect(await hasSignIn(walker)).toBe(false);
  });

  it.each(['users', 'deletionRequests'])('then leaves nothing in %s', async (collectionName) => {
    await confirmDeletion();

    await runHourlyJobAfter(DAY_MS);

    expect(await readDocuments(collectionName)).toEqual([]);
  });

  it('deletes an account whose sign-up never stored a profile', async () => {
    await server.firestore.doc(`users/${walker.id}`).delete();
    await confirmDeletion();

    await runHourlyJobAfter(DAY_MS);

    expect(await hasSignIn(walker)).toBe(false);
  });

  it('is not delayed by a second confirmation', async () => {
    const token = await confirmDeletion();
    server.clock.advance(12 * HOUR_MS);
    await submitResponse(token, 'delete_account');

    await runHourlyJobAfter(12 * HOUR_MS);

    expect(await hasSignIn(walker)).toBe(false);
  });

  it('can be cancelled with a later link', async () => {
    await confirmDeletion();
    await submitResponse(await createLinkToken(), 'keep_account');

    await runHourlyJobAfter(DAY_MS);

    expect(await hasSignIn(walker)).toBe(true);
  });

  it.each([
    ['an SOS', raiseSos],
    ['a concealed SOS', reportDuress],
    ['a check', () => server.callFunction(walker, 'startCheck', buildCheckRequest())],
  ])('is postponed during %s', async (_description, start) => {
    await confirmDeletion();
    server.clock.advance(DAY_MS);
    await start();

    await runHourlyJobAfter(0);

    expect(await readDocuments('users')).toMatchObject([{ id: walker.id }]);
  });

  it('runs once the SOS has ended', async () => {
    const { resolveSos } = await raiseSos();
    await confirmDeletion();
    await runHourlyJobAfter(DAY_MS);
    await resolveSos();

    await runHourlyJobAfter(HOUR_MS);

    expect(await hasSignIn(walker)).toBe(false);
  });

  it('is not held up by another account that is postponed', async () => {
    const [onlyEditor, otherUser] = await Promise.all([
      server.createUser({ id: 'a', role: 'editor' }),
      server.createUser({ id: 'b' }),
    ]);
    await confirmDeletion(onlyEditor);
    await confirmDeletion(otherUser);

    await runHourlyJobAfter(DAY_MS);

    expect(await readDocuments('deletionRequests')).toMatchObject([{ id: 'a' }]);
  });

  it('is completed by the next run after a failure', async () => {
    await confirmDeletion();
    jest.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
    await runHourlyJobAfter(DAY_MS);

    await runHourlyJobAfter(HOUR_MS);

    expect(await hasSignIn(walker)).toBe(false);
  });
});

import { createHash } from 'node:crypto';

import { EMPTY_DETAILS } from '@domain/partnership/details-edit';
import { DAY_MS, MINUTE_MS } from '@domain/time';

import { setUpWalker } from '../support/contact-helpers';

const {
  server,
  walker,
  inviteContact,
  raiseSos,
  readLink,
  readDocuments,
  findPagePath,
  requestPage,
  readPage,
  postFields,
  getSubjects,
  postResponse,
} = setUpWalker();
let contactLinkId: string;
let path: string;

beforeEach(async () => {
  contactLinkId = await inviteContact();
  path = findPagePath('invitation');
});

describe('the invitation page', () => {
  it('shows the partnership’s privacy contact', async () => {
    const details = { name: 'Safer Millford', privacyEmail: 'privacy@millford.example' };
    await server.firestore.doc('partnership/details').set({ ...EMPTY_DETAILS, ...details });
    // The invitation e-mail has cached the missing details for a minute.
    server.clock.advance(MINUTE_MS);

    expect(await readPage(path)).toContain('Privacy: privacy@millford.example');
  });

  it('changes nothing when it is fetched', async () => {
    expect(await readPage(path, { response: 'accept' })).toContain(
      'Alex chose you as a safety contact',
    );
    expect((await readLink(contactLinkId)).status).toBe('invited');
  });

  it.each([
    ['accept', 'accepted'],
    ['decline', 'declined'],
  ])('records "%s" without an account', async (response, status) => {
    await postResponse(path, response);

    expect(await readLink(contactLinkId)).toMatchObject({ status, contactUserId: null });
  });

  it('lets an accepted contact stop following', async () => {
    await postResponse(path, 'accept');

    await postResponse(path, 'decline');

    expect((await readLink(contactLinkId)).status).toBe('declined');
  });

  it('does not accept after a decline', async () => {
    await postResponse(path, 'decline');

    await postResponse(path, 'accept');

    expect((await readLink(contactLinkId)).status).toBe('declined');
  });

  it('shows the live position to someone who accepts during an SOS', async () => {
    await raiseSos();

    await postResponse(findPagePath('sos'), 'accept');

    expect(await readPage(findPagePath('sos'))).toContain('Live · updated 0 s ago');
  });

  it('shows how to let alerts through after accepting', async () => {
    await postResponse(path, 'accept');

    expect(await readPage(path)).toMatch(/On iPhone.*On Android.*Send me a test/);
  });
});

describe('stopping all e-mail', () => {
  it('keeps a later SOS from the person', async () => {
    await postResponse(path, 'stop_mail');

    await raiseSos();

    expect(getSubjects()).toEqual(['Alex chose you as a safety contact']);
    expect(await readPage(path)).toContain('You won’t hear from Alex');
  });

  it('can be undone', async () => {
    await postResponse(path, 'stop_mail');

    await postResponse(path, 'allow_mail');

    expect((await readLink(contactLinkId)).emailProblem).toBeNull();
  });

  it('is refused for an accepted contact, who must stop following first', async () => {
    await postResponse(path, 'accept');

    expect((await postResponse(path, 'stop_mail')).status).toBe(409);
  });

  it('is offered by every e-mail to a person who has not accepted', async () => {
    await (await raiseSos()).resolveSos();

    const texts = server.emailChannel.sentMessages.map(({ text }) => text);
    expect(texts.map((text) => text.includes('Stop these e-mails'))).toEqual([true, true, true]);
  });
});

describe('a test that the contact requests', () => {
  it('is refused before accepting', async () => {
    expect((await postResponse(path, 'send_test')).status).toBe(409);
    expect(getSubjects()).toHaveLength(1);
  });

  describe('after accepting', () => {
    beforeEach(async () => {
      await postResponse(path, 'accept');
      await postResponse(path, 'send_test');
    });

    it('has the priority of an alert', () => {
      expect(server.emailChannel.sentMessages.at(-1)).toMatchObject({
        to: 'mum@example.test',
        subject: 'Test: this is how Alex’s alerts arrive',
        isUrgent: true,
      });
    });

    it('is not opened by fetching its page', async () => {
      await readPage(findPagePath('test'));

      expect((await readLink(contactLinkId)).testOpenedAt).toBeUndefined();
    });

    it('is opened by "I got the test"', async () => {
      await postResponse(findPagePath('test'), 'seen');

      expect((await readLink(contactLinkId)).testOpenedAt).toBe(server.clock.now());
    });

    it('is not opened from the invitation’s link', async () => {
      await postResponse(path, 'seen');

      expect((await readLink(contactLinkId)).testOpenedAt).toBeUndefined();
    });

    it('is refused past the walker’s daily limit', async () => {
      for (let count = 1; count < 30; count += 1)
        await postFields(path, 'response', { response: 'send_test' });

      expect(await (await postResponse(path, 'send_test')).json()).toEqual({
        isStored: false,
        message: 'That’s all the tests for today. Try again tomorrow.',
      });
    });
  });
});

describe('a link’s token', () => {
  it('is 160 bits in the fragment', () => {
    expect(path).toMatch(/^\/contact\/#[0-9a-f]{40}$/);
  });

  it('is not stored', async () => {
    expect(JSON.stringify(await readDocuments('linkTokens'))).not.toContain(path.split('#')[1]);
  });

  it('cannot accept after the contact is removed', async () => {
    await server.callFunction(walker, 'removeContact', { contactLinkId });

    expect((await postResponse(path, 'accept')).status).toBe(404);
  });

  it('of version 1.1.0, which request logs may hold, opens nothing', async () => {
    const token = 'A'.repeat(32);
    const expiresAt = new Date(server.clock.now() + DAY_MS);
    await server.firestore
      .doc(`linkTokens/${createHash('sha256').update(token).digest('hex')}`)
      .set({ userId: walker.id, contactLinkId, sosId: null, expiresAt });

    expect(await readPage(`/contact/#${token}`)).toContain('This link no longer works');
  });
});

describe('a link that is 30 days old', () => {
  it('cannot accept', async () => {
    server.clock.advance(30 * DAY_MS);

    await postResponse(path, 'accept');

    expect((await readLink(contactLinkId)).status).toBe('invited');
  });

  it('shows nothing of an SOS', async () => {
    server.clock.advance(30 * DAY_MS);

    await raiseSos();

    expect(await readPage(path)).toContain('<h1>This link has expired</h1>');
  });

  it('still lets an accepted contact stop following, also after the clean-up', async () => {
    await postResponse(path, 'accept');
    server.clock.advance(400 * DAY_MS);
    await server.functions.deleteExpiredData.run({ scheduleTime: '' });
    expect(await readPage(path)).toContain('Stop following Alex');

    await postResponse(path, 'decline');

    expect((await readLink(contactLinkId)).status).toBe('declined');
  });
});

describe('a request', () => {
  it.each([
    '/',
    '/invitation/short',
    `/invitation/${'A'.repeat(32)}`,
    '/sos/a%2Fb',
    '/sos/%E0%A4%A',
  ])('for %s is not found', async (unknownPath) => {
    expect((await requestPage(unknownPath)).status).toBe(404);
  });

  it('gets response headers that keep the link private', async () => {
    const { headers } = await requestPage(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex',
      'content-security-policy': expect.stringMatching(/^default-src 'none'; script-src 'sha256-/),
    });
  });
});

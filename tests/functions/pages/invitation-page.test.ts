import { DAY_MS } from '@domain/time';

import { setUpWalker } from '../support/contact-helpers';
import { PAGES_URL } from '../support/test-server';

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
  postResponse,
} = setUpWalker();
let contactLinkId: string;
let path: string;

beforeEach(async () => {
  contactLinkId = await inviteContact();
  path = findPagePath('invitation');
});

describe('the invitation page', () => {
  it('changes nothing when it is fetched', async () => {
    expect(await readPage(`${path}?response=accept`)).toContain(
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

  it('redirects someone who accepts during an SOS to the live position', async () => {
    await raiseSos();

    const response = await postResponse(findPagePath('invitation'), 'accept');

    expect(await readPage(response.headers.get('Location')!.slice(PAGES_URL.length))).toContain(
      'Live · updated 0 s ago',
    );
  });
});

describe('a link’s token', () => {
  it('has 192 bits and is not stored', async () => {
    const token = path.split('/').at(-1)!;

    expect(Buffer.from(token, 'base64url')).toHaveLength(24);
    expect(JSON.stringify(await readDocuments('linkTokens'))).not.toContain(token);
  });

  it('expires after 30 days', async () => {
    server.clock.advance(30 * DAY_MS);

    expect(await readPage(path)).toContain('This link no longer works');
  });

  it('cannot accept after the contact is removed', async () => {
    await server.callFunction(walker, 'removeContact', { contactLinkId });

    expect((await postResponse(path, 'accept')).status).toBe(404);
  });

  it('of an invitation does not open the SOS page', async () => {
    await raiseSos();

    expect((await requestPage(path.replace('invitation', 'sos'))).status).toBe(404);
  });

  it('of an SOS does not accept the invitation', async () => {
    await raiseSos();

    expect(
      (await postResponse(findPagePath('sos').replace('sos', 'invitation'), 'accept')).status,
    ).toBe(404);
  });
});

describe('a request', () => {
  it.each([
    ['an unknown response', 'response=maybe', 400],
    ['no body', '', 400],
    ['a JSON body', '{"response":"accept"}', 400],
    ['an oversized body', `response=accept&padding=${'x'.repeat(300)}`, 413],
  ])('with %s is refused and stores nothing', async (_, body, status) => {
    expect((await requestPage(path, { method: 'POST', body })).status).toBe(status);
    expect((await readLink(contactLinkId)).status).toBe('invited');
  });

  it.each([
    '/',
    '/invitation/short',
    `/invitation/${'A'.repeat(32)}`,
    '/sos/a%2Fb',
    '/sos/%E0%A4%A',
  ])('for %s is not found', async (unknownPath) => {
    expect((await requestPage(unknownPath)).status).toBe(404);
  });

  it('is answered with headers that keep the link private', async () => {
    const { headers } = await requestPage(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex',
      'content-security-policy': expect.stringMatching(/^default-src 'none'; script-src 'sha256-/),
    });
  });
});

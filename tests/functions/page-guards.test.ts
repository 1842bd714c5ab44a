import { setUpWalker } from './support/contact-helpers';
import { readEffects } from './support/read-effects';

const { server, walker, inviteContact, raiseSos, findPagePath, requestPage, postResponse } =
  setUpWalker();
let contactLinkId: string;

beforeEach(async () => {
  contactLinkId = await inviteContact();
  await raiseSos();
});

describe.each([
  ['invitation', 'accept'],
  ['sos', 'on_my_way'],
] as const)(
  'a response from the %s e-mail is refused, and stores nothing, for',
  (kind, response) => {
    it('a malformed or oversized body', async () => {
      const token = findPagePath(kind).split('#')[1];
      const bodies = [
        '',
        `token=${token}&response=maybe`,
        JSON.stringify({ token, response }),
        `token=${token}&response=${response}&padding=${'x'.repeat(1_000_000)}`,
      ];
      const effects = await readEffects(server);

      const replies = await Promise.all(
        bodies.map((body) => requestPage('/contact/response', { method: 'POST', body })),
      );

      expect(replies.map(({ status }) => status)).toEqual([400, 400, 400, 413]);
      expect(await readEffects(server)).toEqual(effects);
    });

    it('a malformed, oversized or unknown token', async () => {
      const tokens = ['a%2Fb', 'A'.repeat(10_000), 'a'.repeat(40)];
      const effects = await readEffects(server);

      const replies = await Promise.all(
        tokens.map((token) => postResponse(`/contact/#${token}`, response)),
      );

      expect(replies.map(({ status }) => status)).toEqual([404, 413, 404]);
      expect(await readEffects(server)).toEqual(effects);
    });

    it("a removed contact's token", async () => {
      await server.callFunction(walker, 'removeContact', { contactLinkId });
      const effects = await readEffects(server);

      const { status } = await postResponse(findPagePath(kind), response);

      expect(status).toBe(404);
      expect(await readEffects(server)).toEqual(effects);
    });
  },
);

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
] as const)('the %s page refuses, and stores nothing, for', (kind, response) => {
  it('a malformed or oversized body', async () => {
    const bodies = [
      '',
      'response=maybe',
      JSON.stringify({ response }),
      `response=${response}&padding=${'x'.repeat(1_000_000)}`,
    ];
    const effects = await readEffects(server);

    const replies = await Promise.all(
      bodies.map((body) => requestPage(findPagePath(kind), { method: 'POST', body })),
    );

    expect(replies.map(({ status }) => status)).toEqual([400, 400, 400, 413]);
    expect(await readEffects(server)).toEqual(effects);
  });

  it('a malformed, oversized or unknown token', async () => {
    const tokens = ['a%2Fb', 'A'.repeat(10_000), 'A'.repeat(32)];
    const effects = await readEffects(server);

    const replies = await Promise.all(
      tokens.map((token) => postResponse(`/${kind}/${token}`, response)),
    );

    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
    expect(await readEffects(server)).toEqual(effects);
  });

  it("a removed contact's token", async () => {
    await server.callFunction(walker, 'removeContact', { contactLinkId });
    const effects = await readEffects(server);

    const { status } = await postResponse(findPagePath(kind), response);

    expect(status).toBe(404);
    expect(await readEffects(server)).toEqual(effects);
  });
});

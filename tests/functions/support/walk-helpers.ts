import type { CallableInput } from '@domain/schemas/callables';
import { MINUTE_MS } from '@domain/time';

import { buildPosition, START_TIME } from '../../support/builders';
import { setUpWalker } from './contact-helpers';
import { PAGES_URL } from './test-server';

export const HOME = { label: 'Home', ...buildPosition(100, 200) };

/** Gives each test a walker with one accepted contact, Mum, whom `updateWalk` picks by default. */
export function setUpFollowedWalk() {
  const helpers = setUpWalker();
  const { server, walker } = helpers;
  const mum = {} as Awaited<ReturnType<typeof helpers.addAcceptedContact>>;
  let revision = 0;
  beforeEach(async () => {
    revision = 0;
    Object.assign(mum, await helpers.addAcceptedContact());
    server.emailChannel.sentMessages.length = 0;
  });

  function updateWalk(change: Partial<CallableInput<'updateFollowedWalk'>> = {}) {
    revision += 1;
    return server.callFunction(walker, 'updateFollowedWalk', {
      id: 'walk-1',
      revision,
      destination: HOME,
      followerLinkIds: [mum.contactLinkId],
      expectedArrivalAt: START_TIME + 10 * MINUTE_MS,
      end: null,
      deviceId: null,
      ...change,
    });
  }

  return {
    ...helpers,
    mum,
    updateWalk,
    endWalk: (state: 'arrived' | 'ended', change = {}) =>
      updateWalk({ end: { state, endedAt: server.clock.now() }, ...change }),
    /** Returns the link in the first e-mail. */
    findWalkPath: () =>
      server.emailChannel.sentMessages[0].text
        .split(/\s/)
        .find((word) => word.startsWith(PAGES_URL))!
        .slice(PAGES_URL.length),
  };
}

import { encodePolyline } from '@domain/geometry/polyline';
import { HOUR_MS, MINUTE_MS } from '@domain/time';

import { buildPosition } from '../../support/builders';
import { CORNER_LINE } from '../../support/route-builders';
import { PAGES_URL } from '../support/test-server';
import { HOME, setUpFollowedWalk } from '../support/walk-helpers';

const { server, walker, mum, updateWalk, endWalk, findWalkPath, raiseSos, readPage, setLiveFix } =
  setUpFollowedWalk();

const MARKER = 'data-region="marker"';
const readWalkPage = () => readPage(findWalkPath());
const createLink = () =>
  server.callFunction(walker, 'createWalkLink', { contactLinkId: mum.contactLinkId });

beforeEach(async () => {
  await updateWalk();
  const routePolyline = encodePolyline(CORNER_LINE);
  await setLiveFix({ ...buildPosition(0, 100), routePolyline, batteryLevel: 0.34 });
});

it.each([MARKER, 'Alex is walking to Home', 'About 22:02', '200 m to go', 'Battery 34%'])(
  'shows %s during the walk',
  async (text) => {
    expect(await readWalkPage()).toContain(text);
  },
);

it('reports a stale position, with the position’s age', async () => {
  server.clock.advance(5 * MINUTE_MS);

  expect(await readWalkPage()).toMatch(/updated 5 minutes ago.*gone quiet.*Was due at 22:02/);
});

it('escapes the destination’s label', async () => {
  await updateWalk({ destination: { ...HOME, label: '<b>Pub</b>' } });

  expect(await readWalkPage()).not.toContain('<b>Pub');
});

it.each([
  ['Alex arrived at 22:00', () => endWalk('arrived')],
  ['Alex ended the walk', () => endWalk('ended')],
  ['Alex stopped sharing this walk', () => updateWalk({ followerLinkIds: [] })],
  ['We haven’t heard that Alex arrived', () => server.advanceTime(HOUR_MS)],
  ['This walk is over', () => updateWalk({ id: 'walk-2' })],
])('shows "%s" and no position', async (title, changeWalk) => {
  await changeWalk();

  const page = await readWalkPage();

  expect(page).toContain(title);
  expect(page).not.toContain(MARKER);
});

it('becomes the SOS', async () => {
  await raiseSos();

  expect(await readWalkPage()).toContain('Alex needs help');
});

it('returns to the walk after the SOS, and says that it ended', async () => {
  await (await raiseSos()).resolveSos();

  expect(await readWalkPage()).toMatch(/Alex is walking to Home.*Alex ended an SOS at 22:00/);
});

it('is shown by the link that the walker texts', async () => {
  const { url } = await createLink();

  expect(await readPage(url.slice(PAGES_URL.length))).toContain(MARKER);
});

it('has no link to text once the walk has ended', async () => {
  await endWalk('arrived');

  await expect(createLink()).rejects.toMatchObject({ code: 'not-found' });
});

import { screen } from '@testing-library/react-native';

import { encodePolyline } from '@domain/geometry/polyline';
import type { WalkCommand, WalkSummary } from '@domain/schemas/followed-walk';

import {
  buildContactLink,
  buildFix,
  buildPosition,
  buildSosSummary,
  START_TIME,
} from '../../../support/builders';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { renderRoute } from '../../../support/render-route';
import { CORNER_LINE } from '../../../support/route-builders';
import { pressButton, pressControl } from '../../../support/screen-actions';

const ACTIVE_WALK: WalkSummary = {
  walkId: 'walk-1',
  state: 'active',
  destinationLabel: 'Home',
  destination: buildPosition(100, 200),
  endedAt: null,
  emailState: 'sent',
};
const ENDED_FIELDS = { destination: null, endedAt: START_TIME };

describe('the walker', () => {
  async function startFollowedWalk({ isReachable = true } = {}) {
    const app = await renderRoute();
    const { contacts, functions } = app.services;
    functions.isReachable = isReachable;
    functions.handlers.updateFollowedWalk = ({ followerLinkIds }) => ({ followerLinkIds });
    await updateApp(() => contacts.contacts.emit([buildContactLink()]));
    await pressControl('Mum follows this walk', 'checkbox');
    await pressButton('Start walking');

    const getCommand = () => functions.getRequests('updateFollowedWalk').at(-1) as WalkCommand;
    function emitSummary(change: Partial<WalkSummary> = {}) {
      const walk = { ...ACTIVE_WALK, walkId: getCommand().id, ...change };
      return updateApp(() => contacts.contacts.emit([buildContactLink({ walk })]));
    }
    return { functions, emitSummary };
  }

  it.each([
    ['Mum is following', {}],
    ['Couldn’t e-mail the link to Mum', { emailState: 'failed' }],
    ['This walk isn’t shared with Mum', { state: 'expired', ...ENDED_FIELDS }],
  ] as const)('sees "%s" for that summary', async (label, change) => {
    const { emitSummary } = await startFollowedWalk();

    await emitSummary(change);

    expect(screen.getByRole('button', { name: label })).toBeOnTheScreen();
  });

  it('is told when sharing could not start', async () => {
    await startFollowedWalk({ isReachable: false });

    expect(screen.getByText('No connection: not shared with Mum yet')).toBeOnTheScreen();
  });

  it('is told when a follower could not be stopped', async () => {
    const { functions, emitSummary } = await startFollowedWalk();
    await emitSummary();
    functions.isReachable = false;

    await pressButton('Mum is following');
    await pressControl('Mum follows this walk', 'switch');

    expect(screen.getByText('Can still see you. We’ll keep trying.')).toBeOnTheScreen();
  });
});

describe('a follower', () => {
  async function watchWalker(fields) {
    const link = buildContactLink({ ownerId: 'jo', ownerName: 'Jo', ...fields });
    const app = await renderApp({
      arrange: ({ contacts }) => contacts.followedWalkers.emit([link]),
    });
    await openScreen('WatchWalker', { contactLinkId: link.id });
    return app;
  }

  it('sees the arrival time', async () => {
    const { services } = await watchWalker({ canWatch: true, walk: ACTIVE_WALK });
    const fix = buildFix(buildPosition(0, 100));
    const location = { ...fix, batteryLevel: 0.5, routePolyline: encodePolyline(CORNER_LINE) };

    await updateApp(() => services.locations.watchedLiveLocation.emit(location));

    expect(screen.getByText('About 22:02')).toBeOnTheScreen();
  });

  it('is told of the arrival', async () => {
    await watchWalker({ walk: { ...ACTIVE_WALK, ...ENDED_FIELDS, state: 'arrived' } });

    expect(screen.getByText('Jo arrived at 22:00')).toBeOnTheScreen();
  });

  it('is not shown an arrival during an SOS', async () => {
    const walk = { ...ACTIVE_WALK, ...ENDED_FIELDS, state: 'arrived' };

    await watchWalker({ canWatch: true, walk, sos: buildSosSummary() });

    expect(screen.queryByText(/arrived/)).toBeNull();
  });
});

// Most screen tests run under the iOS preset only. This file renders each screen under both.
import { navigationRef } from '@/navigation/stack';

import { buildContactLink, buildFeature, buildFix, buildUser } from '../../../support/builders';
import { openScreen, renderApp } from '../../../support/render-app';
import { buildPlan, STATION } from '../../../support/route-builders';

const MUM = buildContactLink();
const HALL = buildFeature({ id: 'hall' });

const PARAMS_BY_SCREEN = {
  AlertSetup: { contactLinkId: MUM.id, walkerName: 'Jo' },
  EditorFeature: { featureId: HALL.id, fields: HALL },
  LocationDisclosure: { name: 'location' },
  ResetPassword: { email: 'alex@example.test' },
  Route: { destination: STATION },
  WatchWalker: { contactLinkId: MUM.id },
};

/** Opens each screen of the stack in turn, and returns the names of those that closed by themselves. */
async function openEveryScreen() {
  const [firstName, ...otherNames] = navigationRef.getRootState().routeNames;
  const closedNames = [];
  for (const name of otherNames) {
    await openScreen(name, PARAMS_BY_SCREEN[name] ?? {});
    if (navigationRef.getCurrentRoute()?.name !== name) closedNames.push(name);
    await openScreen(firstName, undefined, { pop: true });
  }
  return closedNames;
}

it('renders every screen of a visitor', async () => {
  await renderApp({ isSignedIn: false });

  expect(await openEveryScreen()).toEqual([]);
});

it('renders every screen of an editor, except those that require an SOS or a PIN entry', async () => {
  await renderApp({
    user: buildUser({ role: 'editor' }),
    contacts: [MUM],
    arrange({ device, features, routeProvider }) {
      device.location.lastKnownFix = buildFix();
      features.saveFeatures([HALL]);
      routeProvider.response = buildPlan();
    },
  });

  expect(await openEveryScreen()).toEqual(['Sos', 'Pin']);
});

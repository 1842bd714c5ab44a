import { createContact, createUser, expect, getPosition, type TestApp } from '../e2e/support';
import { getButton } from '../e2e/support/controls';
import { choosePlace, openSearch } from '../e2e/support/route-steps';

export const START_POSITION = getPosition(330, 60);
export const FAR_POSITION = { lat: 51.5072, lon: -0.1276 };

export async function createSharingWalker() {
  const [alex, mum, priya] = await Promise.all(
    ['Alex', 'Mum', 'Priya'].map((name) => createUser(name)),
  );
  await createContact(alex, mum, { shareLocation: true });
  await createContact(alex, priya, { shareLocation: true });
  return alex;
}

export async function waitForFeatures({ page }: TestApp) {
  await expect(getButton(page, /CCTV camera/).first()).toBeAttached();
}

/** Returns this phone to the state before its first download. The shared town is not changed. */
export function unloadFeatures(app: TestApp, { hasFailed }: { hasFailed: boolean }) {
  return app.evaluate(({ stores }, state) => stores.features.setState(state), {
    features: [],
    safeSpaces: [],
    boundary: null,
    isLoaded: false,
    syncedAt: null,
    hasFailed,
  });
}

export async function planRouteToStation({ page }: TestApp) {
  await openSearch(page);
  await choosePlace(page, 'railway square', /^Rautatientori/);
}

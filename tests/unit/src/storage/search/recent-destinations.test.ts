import { createRecentDestinations } from '@/storage/search/recent-destinations';

import { FakeStorage } from '../../../../../dev/fakes/fake-storage';
import { buildPosition } from '../../../../support/builders';

/** Adds each [label, eastM] in turn, and returns the stored labels. */
async function addDestinations(...destinations: [string, number?][]) {
  const recents = createRecentDestinations(new FakeStorage());
  for (const [label, eastM] of destinations) {
    await recents.add({ label, ...buildPosition(eastM), isSafeSpace: false, usedAt: 0 });
  }
  return (await recents.load()).map(({ label }) => label);
}

it('moves a repeated destination to the top', async () => {
  expect(await addDestinations(['Hall'], ['Wharf'], ['Hall'])).toEqual(['Hall', 'Wharf']);
});

it('does not merge two branches with one name', async () => {
  expect(await addDestinations(['Café', 0], ['Café', 300])).toEqual(['Café', 'Café']);
});

it('keeps the newest six', async () => {
  const labels = await addDestinations(['A'], ['B'], ['C'], ['D'], ['E'], ['F'], ['G']);

  expect(labels).toEqual(['G', 'F', 'E', 'D', 'C', 'B']);
});

import { buildStreets } from '../../../../scripts/town/build-streets';
import { createExtract } from '../../../../scripts/town/extract';

it('refuses walkable ways of more than 100,000 points', () => {
  const extract = createExtract();
  const refs = Array.from({ length: 100_001 }, (_, id) => id);
  for (const id of refs) extract.nodes.set(id, { id, tags: {}, lat: 51, lon: id / 1e5 });
  extract.ways.set(1, { tags: { highway: 'residential' }, refs });

  expect(() => buildStreets(extract)).toThrow('have 100001 points, and the limit is 100000');
});

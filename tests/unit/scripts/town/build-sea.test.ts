import { calculateBounds } from '@domain/geometry/coordinates';
import { isInsidePolygon } from '@domain/geometry/polygon';

import { buildSeaPolygons } from '../../../../scripts/town/build-sea';
import { createGrid } from '../../../support/street-grid';

const COAST = { highway: '', natural: 'coastline' };
const DRAWING = `
  p-----------q
  |     n     |
  a-----b-----c
  |  s   i-j  |
  |      |x|  |
  |      l-k  |
  d-----------e
  |     t     |
  r-----------u`;

/** Returns which of the nodes n, s, x and t are in the sea. */
function listNodesAtSea(ways) {
  const { extract, nodes } = createGrid(DRAWING, ways);
  const polygons = buildSeaPolygons(extract, calculateBounds(Object.values(nodes)));
  return [...'nsxt']
    .filter((letter) =>
      polygons.some((coordinates) =>
        isInsidePolygon(nodes[letter], { type: 'Polygon', coordinates }),
      ),
    )
    .join('');
}

it.each([
  ['to the south of a coast drawn eastwards', { bc: COAST, ab: COAST }, 'sxt'],
  ['to the north of a coast drawn westwards', { cba: COAST }, 'n'],
  ['between two shores', { abc: COAST, ed: COAST }, 'sx'],
  ['around an island', { abc: COAST, ilkji: COAST }, 'st'],
  ['nowhere without a coast', {}, ''],
])('puts the sea %s', (_name, ways, expected) => {
  expect(listNodesAtSea(ways)).toBe(expected);
});

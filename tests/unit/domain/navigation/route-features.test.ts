import { selectFeaturesAlong } from '@domain/navigation/route-features';

import { buildFeature, buildPosition } from '../../../support/builders';
import { CORNER_LINE } from '../../../support/route-builders';

it.each([
  ['cctv', 25, 35],
  ['guardian', 95, 105],
  ['safe_space', 145, 155],
])('selects a %s %d m from the line, and not one %d m from it', (type, nearM, farM) => {
  const near = buildFeature({ id: 'near', type, ...buildPosition(-nearM, 100) });
  const far = buildFeature({ id: 'far', type, ...buildPosition(-farM, 100) });

  expect(selectFeaturesAlong([near, far], CORNER_LINE, [type])).toEqual([near]);
});

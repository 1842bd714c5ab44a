import { Timestamp } from 'firebase/firestore';

import { createFeatureReader } from '@/services/map/feature-reader';

import { buildFeature } from '../support/builders';
import { createLiteClient } from './support/lite-client';
import { setUpRulesEnvironment } from './support/rules-environment';

const PROJECT_ID = 'demo-feature-reader';
const { seedDocuments } = setUpRulesEnvironment(PROJECT_ID);
const reader = createFeatureReader(createLiteClient(PROJECT_ID, 'walker', {}));

const buildDocument = (fields) => ({
  ...buildFeature(),
  deleted: false,
  importId: null,
  updatedBy: 'editor',
  updatedAt: new Timestamp(100, 123_456_000),
  ...fields,
});

beforeAll(() =>
  seedDocuments({
    'safetyFeatures/a': buildDocument({ type: 'light' }),
    'safetyFeatures/b': buildDocument({ type: 'safe_space' }),
    'safetyFeatures/c': buildDocument({ type: 'safe_space', deleted: true }),
  }),
);

it('continues after the cursor among documents that share a timestamp', async () => {
  const firstPage = await reader.fetchPage(null, 2);

  const secondPage = await reader.fetchPage(firstPage[1].cursor, 2);

  expect([...firstPage, ...secondPage].map(({ cursor }) => cursor.id)).toEqual(['a', 'b', 'c']);
});

it('fetches the safe spaces that are not deleted', async () => {
  expect((await reader.fetchSafeSpaces()).map(({ id }) => id)).toEqual(['b']);
});

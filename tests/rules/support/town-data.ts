import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore';

import { createPolygon } from '@domain/editor/boundary';

import { createEditorRepository } from '@/services/editor/editor-repository';

import { buildFeature, buildPosition } from '../../support/builders';
import { createLiteClient } from './lite-client';
import { buildProfile, setUpRulesEnvironment } from './rules-environment';

const projectId = `demo-${randomUUID().slice(0, 13)}`;
export const rules = setUpRulesEnvironment(projectId);

export const EDITOR_CLAIM = { role: 'editor' };
export const BOUNDARY = createPolygon([
  buildPosition(0, 0),
  buildPosition(500, 0),
  buildPosition(0, 500),
]);
export const LAMP = buildFeature({ id: 'lamp', type: 'light' });
export const IMPORT_RECORD = {
  sourceId: 'first',
  fileName: 'a.csv',
  type: 'light',
  filter: '{"conditions":[],"excludedWords":[]}',
  featureCount: 1,
  changedCount: 0,
  removedCount: 0,
  batchCount: 1,
  state: 'complete',
};
export const REFUSAL = { reason: 'permission_denied' };

export const getEditorClient = () => rules.getClient('editor', EDITOR_CLAIM);
export const createRepository = (userId = 'editor', claims: object = EDITOR_CLAIM) =>
  createEditorRepository(createLiteClient(projectId, userId, claims), () => userId);
export const createStamp = () => ({ updatedBy: 'editor', updatedAt: serverTimestamp() });

export async function seedTownData() {
  await rules.clearDocuments();
  await rules.seedDocuments({
    'users/editor': buildProfile('editor', { role: 'editor' }),
    'users/walker': buildProfile('walker'),
  });
  await createRepository().saveBoundary({ base: null, edited: BOUNDARY });
  await createRepository().createFeature('lamp', LAMP);
}

import {
  applyFeatureChanges,
  EMPTY_FEATURE_REPLICA,
  parseFeatureChange,
} from '@domain/features/feature-sync';

import { buildFeature } from '../../../support/builders';

function buildChange(id, nanoseconds, fields = {}) {
  const updatedAt = { seconds: 100, nanoseconds, toMillis: () => 100_000 };
  const data = {
    ...buildFeature(),
    deleted: false,
    importId: null,
    updatedBy: 'editor',
    updatedAt,
    ...fields,
  };
  return parseFeatureChange({ id, data: () => data });
}

const buildReplica = (...changes) => applyFeatureChanges(EMPTY_FEATURE_REPLICA, changes);

it('keeps the nanoseconds of the last change in the cursor', () => {
  const replica = buildReplica(buildChange('a', 1), buildChange('b', 123_456));

  expect(replica.cursor).toEqual({ seconds: 100, nanoseconds: 123_456, id: 'b' });
});

it('returns the same replica when nothing changed', () => {
  const replica = buildReplica(buildChange('a', 1));

  expect(applyFeatureChanges(replica, [])).toBe(replica);
});

it('applies an edit', () => {
  const replica = buildReplica(buildChange('a', 1));

  const { features } = applyFeatureChanges(replica, [buildChange('a', 2, { name: 'Library' })]);

  expect(features.get('a').name).toBe('Library');
});

it('removes a feature on its tombstone', () => {
  const replica = buildReplica(buildChange('a', 1));

  const { features } = applyFeatureChanges(replica, [buildChange('a', 2, { deleted: true })]);

  expect(features.size).toBe(0);
});

it('skips a malformed document', () => {
  const replica = buildReplica(buildChange('a', 1, { lat: 'north' }), buildChange('b', 2));

  expect([...replica.features.keys()]).toEqual(['b']);
});

it('leaves the earlier replica unchanged', () => {
  const replica = buildReplica(buildChange('a', 1));

  applyFeatureChanges(replica, [buildChange('b', 2)]);

  expect([...replica.features.keys()]).toEqual(['a']);
});

import { planClosureEdit } from '@domain/editor/closure-edit';

const BASE = { id: 'works', polyline: 'a', streetName: 'Quay', reason: 'Flood', expiresAt: 1 };

it('changes nothing when a save is repeated after a lost response', () => {
  const edited = { ...BASE, reason: 'Cordon' };

  expect(planClosureEdit({ base: BASE, edited }, edited)).toEqual({
    conflict: null,
    closure: null,
  });
});

it('keeps each street name with its own stretch', () => {
  const edited = { ...BASE, polyline: 'b', streetName: 'Mill Lane' };

  const { conflict } = planClosureEdit({ base: BASE, edited }, { ...BASE, polyline: 'c' });

  expect(conflict.versions).toMatchObject({
    mine: { polyline: 'b', streetName: 'Mill Lane' },
    theirs: { polyline: 'c', streetName: 'Quay' },
  });
});

it("keeps the editor's other changes in the version with their conflicting field", () => {
  const edited = { ...BASE, reason: 'Works', expiresAt: 2 };

  const { conflict } = planClosureEdit({ base: BASE, edited }, { ...BASE, reason: 'Cordon' });

  expect(conflict.versions.theirs).toEqual({ ...BASE, reason: 'Cordon', expiresAt: 2 });
});

import { useMemo, useState } from 'react';

import { validateBoundary, insertVertex, listVertices } from '@domain/editor/boundary';
import type { Coordinates } from '@domain/geometry/coordinates';
import type { Polygon } from '@domain/schemas/feature';

interface BoundaryStep {
  vertices: Coordinates[];
  /** While drawing, a new vertex follows the last. Otherwise it joins the nearest edge. */
  isDrawing: boolean;
}

export type BoundaryDraft = ReturnType<typeof useBoundaryDraft>;

export function useBoundaryDraft(savedBoundary: Polygon | null) {
  const [base, setBase] = useState(savedBoundary);
  const initialStep = useMemo<BoundaryStep>(
    () => ({ vertices: base ? listVertices(base) : [], isDrawing: base === null }),
    [base],
  );
  const [steps, setSteps] = useState<BoundaryStep[]>([]);
  // The map shows the whole of a boundary that replaces the draft, since it may be far away.
  const [replacement, setReplacement] = useState<Coordinates[] | null>(null);
  const [selectedIndex, selectVertex] = useState<number | null>(null);
  const { vertices, isDrawing } = steps[steps.length - 1] ?? initialStep;
  const errorCode = useMemo(() => validateBoundary(vertices), [vertices]);

  function replaceSteps(nextSteps: BoundaryStep[]) {
    setSteps(nextSteps);
    selectVertex(null);
  }

  function pushStep(changes: Partial<BoundaryStep>) {
    replaceSteps([...steps, { vertices, isDrawing, ...changes }]);
  }

  return {
    /** The saved boundary that the draft started from. */
    base,
    vertices,
    isDrawing,
    errorCode,
    selectedIndex,
    isDirty: steps.length > 0,
    /** The vertices that the map is fitted to. */
    framedVertices: replacement ?? initialStep.vertices,
    selectVertex,
    addVertex: (point: Coordinates) =>
      pushStep({ vertices: isDrawing ? [...vertices, point] : insertVertex(vertices, point) }),
    moveVertex: (movedIndex: number, point: Coordinates) =>
      pushStep({
        vertices: vertices.map((vertex, index) => (index === movedIndex ? point : vertex)),
      }),
    removeSelectedVertex: () =>
      pushStep({ vertices: vertices.filter((_, index) => index !== selectedIndex) }),
    replaceVertices: (nextVertices: Coordinates[]) =>
      pushStep({ vertices: nextVertices, isDrawing: nextVertices.length === 0 }),
    restartFrom(boundary: Polygon) {
      setBase(boundary);
      setReplacement(null);
      replaceSteps([]);
    },
    restoreBoundary(boundary: Polygon) {
      setReplacement(listVertices(boundary));
      pushStep({ vertices: listVertices(boundary), isDrawing: false });
    },
    undo: () => replaceSteps(steps.slice(0, -1)),
  };
}

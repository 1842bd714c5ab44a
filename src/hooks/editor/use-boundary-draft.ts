import { useMemo, useState } from 'react';

import { findBoundaryProblem, insertVertex, listVertices } from '@domain/editor/boundary';
import type { Coordinates } from '@domain/geometry/coordinates';
import type { Polygon } from '@domain/schemas/feature';

interface BoundaryStep {
  vertices: Coordinates[];
  /** While drawing, a new vertex follows the last. Otherwise it joins the nearest edge. */
  isDrawing: boolean;
}

export type BoundaryDraft = ReturnType<typeof useBoundaryDraft>;

export function useBoundaryDraft(savedBoundary: Polygon | null) {
  const [initialStep] = useState<BoundaryStep>(() => ({
    vertices: savedBoundary ? listVertices(savedBoundary) : [],
    isDrawing: savedBoundary === null,
  }));
  const [steps, setSteps] = useState<BoundaryStep[]>([]);
  const [selectedIndex, selectVertex] = useState<number | null>(null);
  const { vertices, isDrawing } = steps[steps.length - 1] ?? initialStep;
  const problem = useMemo(() => findBoundaryProblem(vertices), [vertices]);

  function replaceSteps(nextSteps: BoundaryStep[]) {
    setSteps(nextSteps);
    selectVertex(null);
  }

  function pushStep(changes: Partial<BoundaryStep>) {
    replaceSteps([...steps, { vertices, isDrawing, ...changes }]);
  }

  return {
    vertices,
    isDrawing,
    problem,
    selectedIndex,
    isDirty: steps.length > 0,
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
    undo: () => replaceSteps(steps.slice(0, -1)),
  };
}

import { useState } from 'react';

import { assessBoundary, type BoundaryImpact, createPolygon } from '@domain/editor/boundary';
import { runStepsAsync } from '@domain/incremental-task';
import type { AreaBoundary, Polygon } from '@domain/schemas/feature';

import { EDITOR_STRINGS } from '@/constants/strings/editor';
import type { BoundaryDraft } from '@/hooks/editor/use-boundary-draft';
import { useAction } from '@/hooks/ui/use-action';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore, useServices } from '@/hooks/use-app-context';

/** What the editor must confirm before the boundary is saved. */
type BoundaryQuestion = { impact: BoundaryImpact } | { conflict: AreaBoundary };

export function useBoundarySaving(draft: BoundaryDraft, onSaved: () => void) {
  const { editor, town } = useServices();
  const showToast = useToast();
  const features = useAppStore('features', (state) => state.features);
  const [question, setQuestion] = useState<BoundaryQuestion | null>(null);

  const saving = useAction(
    async (base: Polygon | null, isConfirmed: boolean) => {
      setQuestion(null);
      const edited = createPolygon(draft.vertices);
      const streetBounds = town.config.bounds;
      const impact =
        !isConfirmed &&
        (await runStepsAsync(assessBoundary(edited, base, { streetBounds, features })));
      if (impact) return setQuestion({ impact });

      const conflict = await editor.saveBoundary({ base, edited });
      if (conflict) return setQuestion({ conflict });
      showToast(EDITOR_STRINGS.boundary.saved, 'success');
      onSaved();
    },
    { errorDisplay: 'inline' },
  );

  return {
    isPending: saving.isPending,
    errorMessage: saving.errorMessage,
    impact: question && 'impact' in question ? question.impact : null,
    conflict: question && 'conflict' in question ? question.conflict : null,
    save: () => saving.run(draft.base, false),
    /** Saves over `base` without further questions. */
    replaceBoundary: (base: Polygon | null) => saving.run(base, true),
    dismissQuestion: () => setQuestion(null),
  };
}

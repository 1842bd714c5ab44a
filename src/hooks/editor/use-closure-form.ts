import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { ClosureEdit } from '@domain/editor/closure-edit';
import { createClosureFormSchema, traceStretch } from '@domain/editor/closure-form';
import type { Coordinates } from '@domain/geometry/coordinates';
import { DAY_MS } from '@domain/time';

import { formatTownDate } from '@domain/town/town-time';
import { CLOSURE_STRINGS } from '@/constants/strings/closures';
import { useStreetGraph } from '@/hooks/map/use-street-graph';
import { useAction } from '@/hooks/ui/use-action';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-app-context';
import type { AuthoredClosureConflict } from '@/services/map/closure-repository';
import type { EditorScreenParams } from '@/types/editor-navigation';
import { formatClockTime } from '@/utils/format-time';
import { logFailure } from '@/utils/log-failure';

export type ClosureForm = ReturnType<typeof useClosureForm>;

const DEFAULT_REOPENING_TIME = '06:00';

export function useClosureForm({
  closure,
  centre,
  reportIds,
}: EditorScreenParams['EditorClosure']) {
  const { closures, device, reports, serverClock, town } = useServices();
  const { timeZone } = town.config;
  const showToast = useToast();
  const graph = useStreetGraph();
  // A timed-out save may still arrive, so every attempt uses the same id.
  const [id] = useState(() => closure?.id ?? device.createId());
  const [initialEnds] = useState<Coordinates[]>(centre && reportIds ? [centre] : []);
  const [ends, setEnds] = useState(initialEnds);
  const [conflict, setConflict] = useState<AuthoredClosureConflict | null>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createClosureFormSchema(timeZone, serverClock.now)),
    defaultValues: {
      reason: closure?.reason ?? '',
      expiresAt: {
        date: formatTownDate(closure?.expiresAt ?? serverClock.now() + DAY_MS, timeZone),
        time: closure ? formatClockTime(closure.expiresAt, timeZone) : DEFAULT_REOPENING_TIME,
      },
    },
  });
  const guard = useDiscardGuard(formState.isDirty || ends !== initialEnds);

  const traced = useMemo(
    () => (graph && ends[0] ? traceStretch(graph, ends[0], ends[1]) : closure),
    [closure, ends, graph],
  );
  const stretch = typeof traced === 'object' ? traced : null;
  const missingErrorCode = formState.isSubmitted && !traced ? ('missing' as const) : null;

  const saving = useAction(
    async (edit: ClosureEdit) => {
      setConflict(null);
      const newConflict = await closures.saveClosure(edit);
      if (newConflict) return setConflict(newConflict);
      if (reportIds) await reports.closeReports(reportIds).catch(logFailure('closeReports'));
      showToast(CLOSURE_STRINGS.editor.saved, 'success');
      guard.leave();
    },
    { errorDisplay: 'inline' },
  );
  const submit = handleSubmit(
    (fields) =>
      stretch && saving.run({ base: closure ?? null, edited: { ...stretch, ...fields, id } }),
  );

  function resolveConflict(choice: 'mine' | 'theirs') {
    const edited = conflict?.versions[choice];
    if (edited) return void saving.run({ base: conflict.current, edited });
    setConflict(null);
    guard.leave();
  }

  const reopening = useAction(async () => {
    await closures.deleteClosure(id);
    showToast(CLOSURE_STRINGS.editor.reopened, 'success');
    guard.leave();
  });

  return {
    id,
    isNew: !closure,
    control,
    guard,
    ends,
    setEnds,
    stretch,
    stretchErrorCode: typeof traced === 'string' ? traced : missingErrorCode,
    saving,
    submit,
    conflict,
    resolveConflict,
    dismissConflict: () => setConflict(null),
    reopening,
  };
}

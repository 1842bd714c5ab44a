import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { roundCoordinates } from '@domain/geometry/coordinates';
import { createReportFormSchema, REPORT_KIND_BY_FEATURE_TYPE } from '@domain/reports/report-form';

import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useAppContext, useAppStore } from '@/hooks/use-app-context';
import { selectFixNearTown } from '@/stores/location/position-store';
import type { RouteScreenParams } from '@/types/route-navigation';

export type ReportForm = ReturnType<typeof useReportForm>;

export function useReportForm(params: RouteScreenParams['Report']) {
  const { services, stores } = useAppContext();
  const { config } = services.town;
  const [id] = useState(() => services.device.createId());
  const status = useAppStore('reports', (state) => state.statusById[id]);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createReportFormSchema(config)),
    defaultValues: {
      kind: (params.feature && REPORT_KIND_BY_FEATURE_TYPE[params.feature.type]) ?? null,
      position: roundCoordinates(
        params.feature ?? selectFixNearTown(stores.position.getState(), config) ?? config.centre,
      ),
      note: '',
    },
  });
  const kind = useController({ control, name: 'kind' });
  const position = useController({ control, name: 'position' });
  // A report is no longer about the feature once its pin has moved.
  const feature = position.fieldState.isDirty ? undefined : params.feature;
  const isSubmitted = status === 'queued' || status === 'sent';
  const guard = useDiscardGuard(Boolean(formState.dirtyFields.note) && !isSubmitted);
  // The form shows a refusal itself, so the Map need not repeat it.
  useEffect(() => () => stores.reports.getState().dismissRefusal(id), [id, stores]);

  const submit = handleSubmit(({ position: point, ...fields }) =>
    stores.reports.getState().submit({
      ...fields,
      ...roundCoordinates(point),
      id,
      featureId: feature?.id ?? null,
      reportedAt: services.serverClock.now(),
    }),
  );

  return { control, kind, position, feature, status, isSubmitted, guard, submit };
}

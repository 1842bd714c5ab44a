import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { copyFields } from '@domain/editor/feature-fields';
import {
  createFeatureFormSchema,
  createFormValues,
  validatePosition,
  type FeatureFormValues,
  formatPosition,
  parsePositionText,
} from '@domain/editor/feature-form';
import type { Edit, FeatureConflict } from '@domain/editor/plan-edit';
import type { Coordinates } from '@domain/geometry/coordinates';
import type { FeatureFields, Polygon } from '@domain/schemas/feature';

import { EDITOR_STRINGS } from '@/constants/strings/editor';

import { useAction } from '@/hooks/ui/use-action';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import type { EditorScreenParams } from '@/types/editor-navigation';

export type FeatureForm = ReturnType<typeof useFeatureForm>;

export function useFeatureForm(
  { featureId, fields }: EditorScreenParams['EditorFeature'],
  boundary: Polygon,
) {
  const { device, editor } = useServices();
  const showToast = useToast();
  // A timed-out save may still arrive, so every attempt uses the same id.
  const [id] = useState(() => featureId ?? device.createId());
  const isOnMap = useAppStore('features', (state) => state.features.some((item) => item.id === id));
  const isNew = featureId === null;
  const saved = isNew ? null : fields;
  const [conflict, setConflict] = useState<(FeatureConflict & Edit<FeatureFields>) | null>(null);

  const form: UseFormReturn<FeatureFormValues, unknown, FeatureFields> = useForm({
    defaultValues: createFormValues(fields),
    resolver: zodResolver(createFeatureFormSchema(boundary, saved)),
  });
  const { control, setValue, formState } = form;
  const [type, active, positionText, openingHours, hoursExceptions] = useWatch({
    control,
    name: ['type', 'active', 'position', 'openingHours', 'hoursExceptions'],
  });
  const position = parsePositionText(positionText) ?? fields;
  const changeOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  const saving = useAction(
    async (edit: Edit<FeatureFields>, onSaved: () => void) => {
      setConflict(null);
      if (isNew) await editor.createFeature(id, edit.edited);
      const newConflict = isNew ? null : await editor.updateFeature(id, edit);
      if (newConflict) return setConflict({ ...newConflict, ...edit });
      showToast(isNew ? EDITOR_STRINGS.feature.added : EDITOR_STRINGS.feature.saved, 'success');
      onSaved();
    },
    { errorDisplay: 'inline' },
  );
  const deleting = useAction(
    async () => {
      await editor.deleteFeature(id);
      showToast(EDITOR_STRINGS.feature.deleted, 'success');
    },
    { errorDisplay: 'inline' },
  );

  return {
    id,
    isNew,
    savedName: fields.name,
    isDeletedByOther: !isNew && !isOnMap,
    isDirty: formState.isDirty,
    hasDetailError: Boolean(
      formState.errors.position ?? formState.errors.phone ?? formState.errors.note,
    ),
    control,
    handleSubmit: form.handleSubmit,
    values: { type, active, position, openingHours, hoursExceptions },
    positionError: validatePosition(position, boundary, saved),
    setType: (value: typeof type) => setValue('type', value, changeOptions),
    setActive: (value: boolean) => setValue('active', value, changeOptions),
    setOpeningHours: (value: typeof openingHours) => setValue('openingHours', value, changeOptions),
    setHoursExceptions: (value: typeof hoursExceptions) =>
      setValue('hoursExceptions', value, changeOptions),
    setPosition: (value: Coordinates) => setValue('position', formatPosition(value), changeOptions),
    saving: { isPending: saving.isPending, errorMessage: saving.errorMessage },
    conflict,
    dismissConflict: () => setConflict(null),
    save: (edited: FeatureFields, onSaved: () => void) =>
      saving.run({ base: fields, edited }, onSaved),
    /** Saves the edit again, with the conflicting fields taken from one side. */
    resolveConflict(side: 'mine' | 'theirs', onSaved: () => void) {
      if (!conflict) return;
      const { base, edited, current, fieldNames } = conflict;
      const edit = {
        base: copyFields(base, current, fieldNames),
        edited: side === 'mine' ? edited : copyFields(edited, current, fieldNames),
      };
      void saving.run(edit, onSaved);
    },
    deleting,
  };
}

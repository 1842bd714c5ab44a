import { useController } from 'react-hook-form';

import { formatDistance } from '@domain/format-distance';
import { calculateLineLengthM, decodePolyline } from '@domain/geometry/polyline';

import { formatMinutes } from '@domain/hours/time-of-day';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Picker } from '@/components/ui/Picker';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { CLOSURE_STRINGS } from '@/constants/strings/closures';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { SPACING } from '@/constants/theme';
import type { ClosureForm } from '@/hooks/editor/use-closure-form';
import { useAppStore } from '@/hooks/use-app-context';

import { DateFields } from '../DateFields';
import { ClosureConflictDialog } from './ClosureConflictDialog';

const strings = CLOSURE_STRINGS.editor;

const TIME_OPTIONS = Array.from({ length: 48 }, (_, index) => formatMinutes(index * 30)).map(
  (time) => ({ value: time, label: time }),
);

export function ClosureSheet({
  form,
  onHeightChange,
}: {
  form: ClosureForm;
  onHeightChange(height: number): void;
}) {
  const { control, isNew, stretch, stretchErrorCode, saving, reopening } = form;
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const { field, fieldState } = useController({ control, name: 'expiresAt' });
  const lengthM = stretch && calculateLineLengthM(decodePolyline(stretch.polyline));

  const footer = (
    <>
      <OfflineNotice message={EDITOR_STRINGS.offline} />
      {saving.errorMessage && (
        <Notice tone="danger" title={EDITOR_STRINGS.notSaved} message={saving.errorMessage} />
      )}
      <ButtonRow>
        {!isNew && (
          <Button
            variant="secondary"
            label={strings.reopen}
            isLoading={reopening.isPending}
            isDisabled={!isOnline || saving.isPending}
            onPress={() => reopening.run()}
          />
        )}
        <Button
          label={isNew ? strings.create : strings.save}
          isLoading={saving.isPending}
          isDisabled={!isOnline || reopening.isPending}
          onPress={() => form.submit()}
        />
      </ButtonRow>
      <ClosureConflictDialog form={form} />
    </>
  );

  return (
    <Sheet
      title={stretch ? CLOSURE_STRINGS.describeStretch(stretch) : strings.add}
      maxHeightRatio={0.6}
      footer={footer}
      onHeightChange={onHeightChange}
    >
      <FieldMessage
        error={stretchErrorCode && strings.errors[stretchErrorCode]}
        hint={
          lengthM === null ? strings.startHint : strings.describeExtent(formatDistance(lengthM))
        }
      />
      <FormTextField
        control={control}
        name="reason"
        label={strings.reason}
        isLabelHidden
        placeholder={strings.reasonPlaceholder}
      />
      <Stack gap={SPACING.sm}>
        <Text variant="strong">{strings.until}</Text>
        <DateFields
          value={field.value.date}
          onChange={(date) => field.onChange({ ...field.value, date })}
        />
        <Picker
          label={strings.time}
          isLabelHidden
          options={TIME_OPTIONS}
          value={field.value.time}
          onChange={(time) => field.onChange({ ...field.value, time })}
        />
        <FieldMessage error={fieldState.error?.message} />
      </Stack>
    </Sheet>
  );
}

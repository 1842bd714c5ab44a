import { FormTextField } from '@/components/ui/FormTextField';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import type { FeatureForm } from '@/hooks/editor/use-feature-form';

interface FeatureDetailFieldsProps {
  control: FeatureForm['control'];
  onFocus(): void;
  onPositionEntered(): void;
}

const strings = EDITOR_STRINGS.feature;

export function FeatureDetailFields({
  control,
  onFocus,
  onPositionEntered,
}: FeatureDetailFieldsProps) {
  return (
    <>
      <FormTextField
        control={control}
        name="position"
        label={strings.position}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        returnKeyType="done"
        onFocus={onFocus}
        onSubmitEditing={onPositionEntered}
      />
      <FormTextField
        control={control}
        name="phone"
        label={strings.phone}
        isOptional
        inputMode="tel"
        onFocus={onFocus}
      />
      <FormTextField
        control={control}
        name="note"
        label={strings.note}
        hint={strings.publicHint}
        isOptional
        multiline
        onFocus={onFocus}
      />
    </>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  findPeriodProblem,
  isPastMidnight,
  normalizePeriod,
  type PeriodDraft,
} from '@domain/editor/week-draft';

import { FieldMessage } from '@/components/ui/FieldMessage';
import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { SPACING } from '@/constants/theme';

interface PeriodFieldsProps {
  period: PeriodDraft;
  periodNumber: number;
  onChange(period: PeriodDraft): void;
  onRemove(): void;
}

const strings = EDITOR_STRINGS.hours;

export function PeriodFields({ period, periodNumber, onChange, onRemove }: PeriodFieldsProps) {
  const [isTyping, setIsTyping] = useState(false);
  const [open, close] = period;
  const problem = isTyping ? null : findPeriodProblem(period);
  const timeFieldProps = {
    isLabelHidden: true,
    inputMode: 'numeric',
    selectTextOnFocus: true,
    style: styles.field,
    onFocus: () => setIsTyping(true),
    onBlur() {
      setIsTyping(false);
      onChange(normalizePeriod(period));
    },
  } as const;

  return (
    <Stack gap={SPACING.xs}>
      <Stack direction="row" gap={SPACING.sm}>
        <TextField
          {...timeFieldProps}
          label={strings.describeTimeField(strings.opens, periodNumber)}
          placeholder={strings.opens}
          value={open}
          onChangeText={(text) => onChange([text, close])}
        />
        <Text aria-hidden color="textSecondary">
          –
        </Text>
        <TextField
          {...timeFieldProps}
          label={strings.describeTimeField(strings.closes, periodNumber)}
          placeholder={strings.closes}
          value={close}
          onChangeText={(text) => onChange([open, text])}
        />
        <IconButton
          variant="plain"
          icon="close"
          label={strings.describeRemovePeriod(periodNumber)}
          onPress={onRemove}
        />
      </Stack>
      <FieldMessage
        error={problem && strings.problems[problem]}
        hint={isPastMidnight(period) ? strings.nextDay : undefined}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });

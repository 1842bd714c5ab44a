import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  validatePeriod,
  isPastMidnight,
  listPeriodReadings,
  normalizePeriod,
  type PeriodDraft,
} from '@domain/editor/week-draft';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { SPACING } from '@/constants/theme';
import { formatDayHours } from '@/utils/format-week-hours';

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
  const readings = listPeriodReadings(period);
  // The question shows while typing too, because a tap on Done does not always end the typing.
  const errorCode = isTyping && readings.length === 0 ? null : validatePeriod(period);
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
        error={errorCode && strings.errors[errorCode]}
        hint={isPastMidnight(period) ? strings.nextDay : undefined}
      />
      {readings.length > 0 && (
        <ButtonRow>
          {readings.map((reading) => (
            <Button
              key={reading.join()}
              variant="secondary"
              size="compact"
              label={strings.describeReading(formatDayHours([reading]), isPastMidnight(reading))}
              onPress={() => onChange(reading)}
            />
          ))}
        </ButtonRow>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });

import { useState } from 'react';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Picker } from '@/components/ui/Picker';
import { CHECK_STRINGS } from '@/constants/strings/check';

import { DURATION_OPTIONS } from './duration-options';

const PRESET_MINUTES = [15, 30, 60];

const CHOICES = [
  ...PRESET_MINUTES.map((value) => ({
    value,
    label: String(value),
    accessibilityLabel: CHECK_STRINGS.describeMinutes(value),
  })),
  { value: 'other' as const, label: CHECK_STRINGS.otherDuration },
];

interface DurationChooserProps {
  durationMin: number;
  onChange(durationMin: number): void;
}

export function DurationChooser({ durationMin, onChange }: DurationChooserProps) {
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  const showsPicker = isOtherChosen || !PRESET_MINUTES.includes(durationMin);

  function handleChoice(choice: number | 'other') {
    setIsOtherChosen(choice === 'other');
    if (choice !== 'other') onChange(choice);
  }

  return (
    <>
      <ChoiceGroup<number | 'other'>
        label={CHECK_STRINGS.modes.label}
        options={CHOICES}
        value={showsPicker ? 'other' : durationMin}
        onChange={handleChoice}
      />
      {showsPicker && (
        <Picker
          isLabelHidden
          label={CHECK_STRINGS.durationLabel}
          options={DURATION_OPTIONS}
          value={durationMin}
          onChange={onChange}
        />
      )}
    </>
  );
}

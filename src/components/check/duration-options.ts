import { MAX_CHECK_MINUTES, MIN_CHECK_MINUTES } from '@domain/schemas/check';
import { MINUTE_MS } from '@domain/time';

import { PICKER_STEP_MIN } from '@/hooks/check/use-check-form';
import { formatDuration } from '@/utils/format-time';

const OPTION_COUNT = (MAX_CHECK_MINUTES - MIN_CHECK_MINUTES) / PICKER_STEP_MIN + 1;

export const DURATION_OPTIONS = Array.from({ length: OPTION_COUNT }, (_, index) => {
  const value = MIN_CHECK_MINUTES + index * PICKER_STEP_MIN;
  return { value, label: formatDuration(value * MINUTE_MS) };
});

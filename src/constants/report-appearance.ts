import type { ReportKind } from '@domain/schemas/report';

import type { FEATURE_APPEARANCE } from './feature-appearance';

export const REPORT_APPEARANCE: Record<ReportKind, (typeof FEATURE_APPEARANCE)['light']> = {
  light_out: { icon: 'lightbulb-off', tone: 'accent' },
  way_blocked: { icon: 'boom-gate', tone: 'neutral' },
  safe_space_shut: { icon: 'home-alert', tone: 'success' },
  feels_unsafe: { icon: 'alert', tone: 'danger' },
};

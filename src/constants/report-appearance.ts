import type { ReportKind } from '@domain/schemas/report';

export const REPORT_APPEARANCE = {
  light_out: { icon: 'lightbulb-off', tone: 'accent' },
  way_blocked: { icon: 'boom-gate', tone: 'neutral' },
  safe_space_shut: { icon: 'home-alert', tone: 'success' },
  feels_unsafe: { icon: 'alert', tone: 'danger' },
} as const satisfies Record<ReportKind, object>;

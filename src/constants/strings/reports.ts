import type { ReportKind } from '@domain/schemas/report';

const KIND_LABELS: Record<ReportKind, string> = {
  light_out: 'Light is out',
  way_blocked: 'Way is blocked',
  safe_space_shut: 'Safe space shut',
  feels_unsafe: 'Feels unsafe',
};

export const REPORT_STRINGS = {
  title: 'Report a problem',
  kinds: KIND_LABELS,
  kindLabel: 'What’s wrong?',
  pin: 'Where the problem is',
  describePlace: (place: string | null) =>
    `${place ?? 'At the pin'} · Tap the map to move the pin. Editors won’t see who sent it.`,
  note: 'Note',
  notePlaceholder: 'Add a note (optional)',
  describeNoHelp: (emergencyNumber: string) =>
    `A report doesn’t call for help, and no one reads it straight away. In danger, call ${emergencyNumber}.`,
  send: 'Send report',
  notSent: 'Not sent',
  refused: {
    title: 'Your report wasn’t sent',
    describeMessage: (kind: ReportKind, reason: string) => `“${KIND_LABELS[kind]}”. ${reason}`,
  },
  sent: {
    title: 'Report sent',
    subtitle: 'Thank you. Routes change once an editor has checked it.',
  },
  sending: {
    title: 'Sending your report…',
    subtitle: 'You can leave. It’s saved on this phone until it gets through.',
  },
  queued: { title: 'Saved on this phone', subtitle: 'It will be sent when you’re back online.' },
  queue: {
    title: 'Reports',
    subtitle: 'From walkers',
    describeNewCount: (count: number, isCapped: boolean) => `${count}${isCapped ? '+' : ''} new`,
    hint: 'Reports have no authors, and change no route until you act.',
    none: {
      title: 'No new reports',
      subtitle: 'Walkers’ reports of dead lamps and blocked ways arrive here.',
    },
    loadFailed: 'The reports couldn’t be loaded. Trying again…',
    offline: 'Reports update when you’re back online.',
    unnamedPlace: 'Unnamed path',
    describeGroup: (kind: ReportKind, count: number, age: string) =>
      [KIND_LABELS[kind], count > 1 && `${count} reports`, age].filter(Boolean).join(' · '),
    describeNote: (note: string) => `“${note}”`,
    describeShow: (description: string) => `${description}. Show on the map`,
    deactivate: 'Stop counting it',
    deactivated: 'The light is inactive until you switch it back on',
    editHours: 'Change its hours',
    closeStreet: 'Close the street',
    addGuardian: 'Add a guardian',
    done: 'Mark as done',
  },
};

import type { Stretch, StretchErrorCode } from '@domain/editor/closure-form';
import { MAX_CLOSURE_LENGTH_M } from '@domain/schemas/street-closure';

const STRETCH_ERRORS: Record<StretchErrorCode | 'missing', string> = {
  missing: 'Tap the street on the map first.',
  off_street: 'Tap closer to a street or path.',
  too_long: `A closure can be up to ${MAX_CLOSURE_LENGTH_M / 1000}\u00A0km long. Split it in two.`,
};

export const CLOSURE_STRINGS = {
  describeTitle: ({ streetName }: Stretch) =>
    streetName ? `Part of ${streetName} is closed` : 'A path is closed',
  describeStretch: ({ streetName }: Stretch) => streetName ?? 'Unnamed path',
  describeUntil: (time: string) => `Until ${time}`,
  withheldReason: 'Closed for now',
  routesAvoid: 'Routes go round it until then.',
  diversion: {
    rerouting: 'Finding a way round…',
    blocked: 'It’s on your route, and we haven’t found a way round.',
    avoided: 'Your route now goes round it',
  },
  editor: {
    listTitle: 'Closures',
    add: 'Close a street',
    none: {
      title: 'Every street is open',
      message: 'Close a stretch for works or an incident, and routes go round it.',
    },
    startHint: 'Tap the street on the map. Tap again to set the other end.',
    describeExtent: (distance: string) =>
      `${distance}, with its pavements. Tap the map to change it.`,
    describeEnd: (endNumber: number) => `End ${endNumber} of the closure`,
    errors: STRETCH_ERRORS,
    reason: 'Reason',
    reasonPlaceholder: 'Reason, which walkers can read',
    until: 'Reopens by itself on',
    time: 'Time',
    create: 'Close this stretch',
    save: 'Save changes',
    saved: 'Routes now go round it',
    reopen: 'Reopen now',
    reopened: 'Reopened',
    conflict: {
      labels: { polyline: 'Stretch', reason: 'Reason', expiresAt: 'Reopens' },
      reopened:
        'This street has been reopened. Keep theirs to leave it open, or save yours to close it again.',
    },
  },
};

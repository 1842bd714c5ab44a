import { formatCount } from '@domain/import/import-messages';
import type { EditorChange, LightingGap, Metric } from '@domain/schemas/partnership';

import { EDITOR_STRINGS } from './editor';

const METRIC_LABELS: Record<Metric, string> = {
  walks: 'Walks',
  checks: 'Checks',
  sosAlerts: 'SOS alerts',
};

const METRIC_NOUNS: Record<Metric, string> = {
  walks: 'walk',
  checks: 'check',
  sosAlerts: 'SOS alert',
};

const ACTION_LABELS: Record<EditorChange['action'], string> = {
  added: 'Added',
  changed: 'Changed',
  activated: 'Made active',
  deactivated: 'Made inactive',
  deleted: 'Deleted',
  closed: 'Closed',
  reopened: 'Reopened',
};

const SUBJECT_LABELS: Record<EditorChange['subject'], string> = {
  ...EDITOR_STRINGS.typeLabels,
  closure: 'Unnamed way',
  boundary: 'Boundary',
  details: 'Partnership details',
};

const describeCount = (count: number, metric: Metric) =>
  `${formatCount(count)}\u00A0${METRIC_NOUNS[metric]}${count === 1 ? '' : 's'}`;

function describeGapName({ streetName, isNamed }: LightingGap): string {
  if (!streetName) return 'Unnamed way';
  return isNamed ? streetName : `Near ${streetName}`;
}

export const PARTNERSHIP_STRINGS = {
  title: 'Partnership',
  noDetails: {
    title: 'Tell walkers who you are',
    message: 'Your name and contacts appear in the app, its e-mails and its pages.',
    action: 'Add details',
  },
  rows: {
    editor: { title: 'Map editor', subtitle: 'Features, closures and the boundary' },
    gaps: { title: 'Lighting gaps', subtitle: 'Where a lamp would help most' },
    changes: { title: 'Changes and export', subtitle: 'Who changed what, and files to share' },
    details: { title: 'Details', subtitle: 'Your name and contacts' },
    editors: { title: 'Editors', subtitle: 'Who can change the map' },
  },
  overview: {
    period: 'Period',
    periods: { week: '7 days', month: '30 days', year: '12 months' },
    chartOf: 'Chart of',
    metrics: METRIC_LABELS,
    describeChart: (metric: Metric, unit: string) => `${METRIC_LABELS[metric]} by ${unit}`,
    describeSwitch: (unit: string) => `By ${unit}`,
    describeBar: (label: string, count: number, metric: Metric) =>
      `${label}, ${describeCount(count, metric)}`,
    describePeak: (description: string) => `Busiest: ${description}`,
    none: 'None in this period',
    note: 'The figures are anonymous, leave out practices, and can be two hours behind.',
    failed: 'The figures didn’t load',
    empty: {
      title: 'No figures yet',
      subtitle: 'Walks, checks and SOS alerts appear here within two hours of happening.',
    },
  },
  details: {
    title: 'Details',
    introduction:
      'Anyone can read these. They appear on the Welcome, Privacy and Credits screens, and on e-mails and their pages.',
    fields: {
      name: { label: 'Partnership name' },
      email: { label: 'Contact e-mail' },
      phone: { label: 'Contact phone', hint: 'Shown as a number for questions, not emergencies.' },
      privacyEmail: {
        label: 'Privacy contact’s e-mail',
        hint: 'Who answers questions about personal data.',
      },
    },
    save: 'Save details',
    saved: 'Details saved',
  },
  contacts: {
    title: 'Who runs Waylight',
    describeByline: (name: string) => `Run by ${name}`,
    role: 'Keeps the map up to date. Isn’t told when you raise an SOS.',
    email: 'E-mail',
    phone: 'Phone, not for emergencies',
    privacy: 'Questions about your data',
  },
  gaps: {
    title: 'Where a lamp would help most',
    subtitle: 'Unlit stretches on the shortest walks between the town’s venues and stops',
    map: 'Map of the lighting gaps',
    describeName: describeGapName,
    describeMarker: (rank: number, gap: LightingGap) => `Gap ${rank}, ${describeGapName(gap)}`,
    describeLength: (distance: string) => `${distance} unlit`,
    describeShare: (share: number) =>
      share < 0.001 ? 'Under 0.1%' : `${(share * 100).toFixed(1)}%`,
    ofWalks: 'of walks',
    describeMethod: (walkCount: number) =>
      `From ${describeCount(walkCount, 'walks')} worked out on the street map, not from anyone’s journeys. A lamp that is missing from your map shows as a gap.`,
    export: 'Export as CSV',
    noGaps: { title: 'No gaps', message: 'No street on these walks has a long unlit stretch.' },
    noWalks: {
      title: 'No walks to rank yet',
      message: 'In the map editor, draw a boundary that takes in some venues and stops.',
    },
  },
  changes: {
    title: 'Changes and export',
    listTitle: 'Recent changes',
    describeTitle: ({ name, subject }: EditorChange) => name ?? SUBJECT_LABELS[subject],
    describeAction: (action: EditorChange['action'], editorName: string) =>
      `${ACTION_LABELS[action]} by ${editorName}`,
    empty: {
      title: 'No changes yet',
      message: 'Each save and import appears here, with who made it.',
    },
  },
  exports: {
    title: 'Export',
    offline: 'Exports and recent changes need a connection.',
    preparing: 'Preparing the file',
    featuresCsv: { title: 'Features as CSV', subtitle: 'Edit it and import it again' },
    featuresGeoJson: { title: 'Features as GeoJSON', subtitle: 'For mapping software' },
    gaps: { title: 'Lighting gaps as CSV', subtitle: 'Ranked, with positions' },
    counts: { title: 'Figures as CSV', subtitle: 'Walks, checks and alerts by hour' },
  },
} as const;

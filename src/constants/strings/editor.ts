import type { BoundaryImpact, BoundaryErrorCode } from '@domain/editor/boundary';
import type { FieldName } from '@domain/editor/feature-fields';
import type { DayMode, PeriodErrorCode } from '@domain/editor/week-draft';
import { formatCount } from '@domain/import/import-messages';
import { MAX_BOUNDARY_VERTEX_COUNT, MAX_FEATURE_COUNT } from '@domain/limits';
import type { FeatureType } from '@domain/schemas/feature';

const TYPE_LABELS: Record<FeatureType, string> = {
  cctv: 'CCTV',
  light: 'Light',
  guardian: 'Guardian',
  safe_space: 'Safe space',
};

const TYPE_NOUNS: Record<FeatureType, string> = {
  cctv: 'camera',
  light: 'street light',
  guardian: 'guardian',
  safe_space: 'safe space',
};

const BOUNDARY_ERRORS: Record<BoundaryErrorCode, string> = {
  too_few_vertices: 'A boundary needs at least 3 points.',
  too_many_vertices: `A boundary can have up to ${formatCount(MAX_BOUNDARY_VERTEX_COUNT)} points. Remove some.`,
  self_crossing: 'The boundary crosses itself. Move or remove a point, or undo.',
};

const DAY_MODES: Record<DayMode, string> = {
  closed: 'Closed',
  timed: 'Set times',
  all_day: 'All day',
};

const PERIOD_ERRORS: Record<PeriodErrorCode, string> = {
  open_unreadable: 'Enter the opening time, like 09:00 or 1730.',
  close_unreadable: 'Enter the closing time, like 23:00 or 0200.',
  zero_length: 'The two times are the same. For 24 hours, choose “All day”.',
  ambiguous: 'Which hours do you mean?',
};

const FIELD_LABELS: Record<FieldName, string> = {
  type: 'Type',
  name: 'Name',
  position: 'Position',
  openingHours: 'Hours',
  hoursExceptions: 'Special dates',
  phone: 'Phone',
  active: 'Status',
  note: 'Note',
  assetId: 'Asset id',
};

export const formatQuantity = (count: number, noun: string) =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

function describeBoundaryImpact(impact: BoundaryImpact): string {
  const { isOffStreetMap, distantFeatureCount, excludesMostFeatures } = impact;
  return [
    isOffStreetMap && 'It covers none of the town’s streets, so no route would get a safety score.',
    !isOffStreetMap &&
      excludesMostFeatures &&
      'It leaves out most of the town’s features, and routes outside it get no safety score.',
    distantFeatureCount > 0 &&
      `${formatQuantity(distantFeatureCount, 'feature')} would be more than 2\u00A0km from it.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export const EDITOR_STRINGS = {
  title: 'Map editor',
  typeLabels: TYPE_LABELS,
  typeNouns: TYPE_NOUNS,
  offline: 'You can look around, but changes can’t be saved until you’re back online.',
  notSaved: 'Not saved',
  authors: { you: 'you', operator: 'the operator', unknown: 'another editor' },
  fields: {
    labels: FIELD_LABELS,
    active: 'Active',
    inactive: 'Inactive',
    empty: 'none',
    describePositions: (distanceM: number) =>
      `Positions, ${formatCount(Math.ceil(distanceM))}\u00A0m apart`,
  },
  conflict: {
    title: 'Changed while you were editing',
    describeFeature: (editorName: string) =>
      `This was also changed by ${editorName}. Choose which to keep. Your other changes are saved either way.`,
    describeBoundary: (editorName: string) =>
      `A different boundary was saved by ${editorName}. Keep it and start from it, or replace it with yours.`,
    describeVersions: (theirs: string | null, yours: string | null) =>
      `Theirs: ${theirs ?? 'none'}\nYours: ${yours ?? 'none'}`,
    theirs: 'Theirs',
    yours: 'Yours',
    keepTheirs: 'Keep theirs',
    saveMine: 'Save mine',
  },
  noAccess: {
    title: 'For editors only',
    message:
      'Your account can’t edit the map. One of the partnership’s editors can give you access.',
  },
  map: {
    label: 'Map of safety features',
    search: 'Search features',
    editBoundary: 'Edit the boundary',
    boundary: 'Boundary',
    importFile: 'Import a file',
    addTitle: 'Add to the map',
    describeAdd: (type: FeatureType) => `Add ${TYPE_NOUNS[type]}`,
    describeSummary: (count: number) => `${formatQuantity(count, 'feature')} · tap one to edit it`,
    limitReached: `The town has ${formatCount(MAX_FEATURE_COUNT)} features, which is the limit. Delete some to add more.`,
  },
  setup: {
    title: 'Set up your town',
    message: 'Until this is done, walkers get routes without a safety score.',
    boundaryTitle: '1. Draw the boundary',
    boundaryPending: 'Routes are scored inside it',
    boundaryDone: 'Done',
    featuresTitle: '2. Import lights and cameras',
    featuresMessage: 'From a CSV or GeoJSON file',
    addByHand: 'Or add them one at a time',
  },
  search: {
    placeholder: 'Name, note or asset id',
    describeResultCount: (count: number) => formatQuantity(count, 'feature'),
    loadFailed: 'The features couldn’t be loaded. Check your connection.',
    noMatch: { title: 'Nothing matches', message: 'Try fewer words, or switch a filter back on.' },
    noFeatures: {
      title: 'No features yet',
      message: 'Go back to the map to add one or to import a file.',
    },
  },
  feature: {
    describeAddTitle: (type: FeatureType) => `Add ${TYPE_NOUNS[type]}`,
    describeEditTitle: (type: FeatureType) => `Edit ${TYPE_NOUNS[type]}`,
    moveHint: 'Drag the pin or tap the map',
    pin: 'Position of this feature',
    type: 'Type',
    name: 'Name',
    optionalName: 'Name (optional)',
    describeHoursTitle: (type: FeatureType) =>
      type === 'guardian' ? 'Duty hours' : 'Opening hours',
    hoursRemovalTitle: 'Remove its hours?',
    describeHoursRemoval: (type: FeatureType, hours: string) =>
      `A ${TYPE_NOUNS[type]} has no hours, so saving removes these: ${hours}.`,
    hoursRemovalConfirm: 'Remove hours and save',
    describeMissingHours: (type: FeatureType) =>
      type === 'guardian' ? 'Not set, so always on duty' : 'Not listed, so not counted in routes',
    active: 'Active',
    describeActive: (radiusM: number) => `Shown and counted within ${radiusM}\u00A0m`,
    activeOff: 'Hidden from walkers and not counted',
    details: 'Position, phone and note',
    position: 'Latitude, longitude',
    phone: 'Phone',
    note: 'Note',
    publicHint: 'Walkers can read the name, phone and note.',
    tooFar: 'Too far from the boundary',
    add: 'Add to the map',
    save: 'Save changes',
    added: 'Added to the map',
    saved: 'Changes saved',
    delete: 'Delete',
    deleteLabel: 'Delete this feature',
    describeDeleteTitle: (name: string) => `Delete “${name}”?`,
    deleteMessage:
      'It will leave the map and stop counting in routes. To hide it for a while, make it inactive instead.',
    deleted: 'Deleted from the map',
    deletedByOther: 'Another editor has deleted this feature, so your change was refused.',
    noBoundaryTitle: 'Draw the boundary first',
    noBoundaryMessage: 'Every feature has to be within 2 km of the town-centre boundary.',
    drawBoundary: 'Draw the boundary',
  },
  hours: {
    modes: DAY_MODES,
    errors: PERIOD_ERRORS,
    opens: 'Opens',
    closes: 'Closes',
    describeTimeField: (field: string, periodNumber: number) => `${field}, period ${periodNumber}`,
    describeReading: (hours: string, isOvernight: boolean) =>
      isOvernight ? `${hours}, overnight` : hours,
    nextDay: 'Closes the next day',
    addPeriod: 'Add a period',
    describeRemovePeriod: (periodNumber: number) => `Remove period ${periodNumber}`,
    copyTo: 'Copy to',
    describeCopyLabel: (target: string) => `Copy to ${target}`,
    copyTargets: { weekdays: 'Mon–Fri', weekend: 'Sat–Sun', everyDay: 'Every day' },
    clear: 'Clear hours',
    notSet: 'Not set',
    invalid: 'Check the times',
  },
  exceptions: {
    title: 'Special dates',
    none: 'For a bank holiday or an event',
    hint: 'A special date replaces the hours that begin on that day.',
    add: 'Add this date',
    remove: 'Remove this date',
    describeLimit: (count: number) => `There can be up to ${count} special dates.`,
  },
  date: { day: 'Day', month: 'Month' },
  boundary: {
    mapLabel: 'Map of the town-centre boundary',
    errors: BOUNDARY_ERRORS,
    drawTitle: 'Draw the boundary',
    editTitle: 'Edit the boundary',
    drawHint: 'Tap the map at each corner, going round the town centre in order.',
    editHint: 'Drag a point to move it, or tap the map to add one. Tap a point to remove it.',
    zoomHint: 'Zoom in to see the points.',
    describeVertexCount: (count: number) => formatQuantity(count, 'point'),
    describeVertex: (vertexNumber: number) => `Boundary point ${vertexNumber}`,
    describeRemoveVertex: (vertexNumber: number) => `Remove point ${vertexNumber}`,
    undo: 'Undo',
    restart: 'Start again',
    coverStreets: 'Cover the whole street map',
    save: 'Save boundary',
    saved: 'Boundary saved',
    restore: 'Go back to the previous boundary',
    impactTitle: 'Save this boundary?',
    describeImpact: describeBoundaryImpact,
    saveAnyway: 'Save it anyway',
    keepEditing: 'Keep editing',
  },
  accounts: {
    title: 'Editors',
    subtitle: 'They can change the map for everyone',
    you: 'You',
    listTitle: 'Current editors',
    addTitle: 'Add an editor',
    email: 'E-mail',
    emailHint: 'They need a Waylight account with this address verified.',
    add: 'Make editor',
    describeAdded: (email: string) => `${email} is now an editor`,
    describeRemoveLabel: (name: string) => `Remove ${name}`,
    describeRemoveTitle: (name: string) => `Remove ${name} as an editor?`,
    removeMessage: 'They keep their account, and their changes stay on the map.',
    removeSelfMessage: 'You’ll lose the map editor at once. Only another editor can give it back.',
    remove: 'Remove',
    describeRemoved: (name: string) => `${name} is no longer an editor`,
    lastEditor: 'The map needs at least one editor, so the last one can’t be removed.',
  },
};

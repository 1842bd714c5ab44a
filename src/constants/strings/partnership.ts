export const PARTNERSHIP_STRINGS = {
  title: 'Partnership',
  rows: {
    editor: { title: 'Map editor', subtitle: 'Features, imports and the boundary' },
    editors: { title: 'Editors', subtitle: 'Who can change the map' },
  },
} as const;

export const SAVED_PLACE_KINDS = ['home', 'work'] as const;
export type SavedPlaceKind = (typeof SAVED_PLACE_KINDS)[number];

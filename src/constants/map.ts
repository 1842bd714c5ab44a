/** Shows a few streets in each direction. */
export const STREET_ZOOM = 16;

/** Text that floats over a map grows less than body text, so that the map stays in view. */
export const MAX_OVERLAY_TEXT_SCALE = 1.4;

/** Shows a few streets in each direction. */
export const STREET_ZOOM = 16;

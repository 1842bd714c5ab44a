/** The visible map height, in points, at which the camera centres on the walker. */
const CENTRED_MAP_HEIGHT = 300;
const OFFSET_PER_POINT_OF_HEIGHT = 0.32;
const MARKER_CLEARANCE = 24;

/**
 * Returns how many points below the visible map's centre the walker is drawn. A tall map shows more
 * of the way ahead, and the walker stays above the chips that cover its lowest `overlayHeight` points.
 */
export function calculateWalkerOffset(visibleHeight: number, overlayHeight: number): number {
  const preferredOffset = (visibleHeight - CENTRED_MAP_HEIGHT) * OFFSET_PER_POINT_OF_HEIGHT;
  const edgeOffset = visibleHeight / 2 - MARKER_CLEARANCE;
  return Math.max(-edgeOffset, Math.min(Math.max(0, preferredOffset), edgeOffset - overlayHeight));
}

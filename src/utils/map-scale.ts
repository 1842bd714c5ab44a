import { RADIANS_PER_DEGREE } from '@domain/geometry/coordinates';

const EQUATOR_M_PER_POINT_AT_ZOOM_0 = 156_543;

export function calculateMetresPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_M_PER_POINT_AT_ZOOM_0 * Math.cos(lat * RADIANS_PER_DEGREE)) / 2 ** zoom;
}

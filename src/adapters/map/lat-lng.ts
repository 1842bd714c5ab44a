import type { LatLng } from 'react-native-maps';

import type { Coordinates } from '@domain/geometry/coordinates';

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

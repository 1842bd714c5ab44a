import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '@/constants/theme';

/** Google's own points of interest are hidden, so that every pin on the map is a safety feature. */
export function buildGoogleMapStyle({ colors, map }: Theme): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  const fillFeature = (featureType: string, color: string) => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ color }],
  });
  return [
    { elementType: 'geometry', stylers: [{ color: map.land }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: map.land }] },
    { featureType: 'administrative', elementType: 'geometry', stylers: hidden },
    { featureType: 'poi', elementType: 'labels', stylers: hidden },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.border }],
    },
    fillFeature('poi', map.building),
    fillFeature('poi.park', map.park),
    fillFeature('road', map.road),
    fillFeature('transit', map.building),
    fillFeature('water', map.water),
  ];
}

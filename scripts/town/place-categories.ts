import type { PlaceCategory } from '@domain/places/place';

import type { Tags } from './extract';

/** A category, a tag key, and the accepted values; without values, any. The first match wins. */
const CATEGORY_RULES: [PlaceCategory, string, string?][] = [
  ['station', 'railway', 'station halt'],
  ['station', 'amenity', 'bus_station ferry_terminal'],
  ['bus_stop', 'highway', 'bus_stop'],
  ['bus_stop', 'railway', 'tram_stop'],
  ['police', 'amenity', 'police'],
  ['restaurant', 'amenity', 'restaurant fast_food food_court'],
  ['cafe', 'amenity', 'cafe ice_cream'],
  ['bar', 'amenity', 'bar pub nightclub biergarten'],
  ['health', 'amenity', 'hospital clinic doctors dentist pharmacy'],
  ['education', 'amenity', 'school college university kindergarten library'],
  ['culture', 'amenity', 'theatre cinema arts_centre community_centre events_venue'],
  ['worship', 'amenity', 'place_of_worship'],
  ['parking', 'amenity', 'parking'],
  ['shop', 'amenity', 'marketplace'],
  ['hotel', 'tourism', 'hotel hostel guest_house apartment motel'],
  ['culture', 'tourism', 'museum gallery attraction zoo aquarium artwork viewpoint'],
  ['park', 'leisure', 'park garden playground nature_reserve common'],
  ['square', 'place', 'square'],
  ['area', 'place', 'suburb quarter neighbourhood village hamlet'],
  ['shop', 'shop'],
  ['sport', 'leisure'],
  ['health', 'healthcare'],
  ['service', 'amenity'],
  ['service', 'office'],
  ['service', 'craft'],
  ['culture', 'historic'],
  ['building', 'building'],
];

/** Returns null for an element that is not a destination, and for a street. */
export function getPlaceCategory(tags: Tags): PlaceCategory | null {
  const rule = CATEGORY_RULES.find(([, key, values]) => {
    const value = tags[key];
    return value !== undefined && (values?.split(' ').includes(value) ?? true);
  });
  return rule?.[0] ?? null;
}

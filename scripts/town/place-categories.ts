import type { PlaceCategory } from '@domain/places/place';

import type { Tags } from './extract';

/** A category, a tag key, and the accepted values; without values, any. The first match wins. */
const CATEGORY_RULES: [PlaceCategory, string, string?][] = [
  // A heritage railway is not public transport.
  ['culture', 'usage', 'tourism'],
  ['metro', 'station', 'subway light_rail'],
  ['station', 'railway', 'station halt'],
  ['bus_station', 'amenity', 'bus_station'],
  ['ferry', 'amenity', 'ferry_terminal'],
  ['bus_stop', 'highway', 'bus_stop'],
  ['tram_stop', 'railway', 'tram_stop'],
  ['taxi', 'amenity', 'taxi'],
  ['police', 'amenity', 'police'],
  ['restaurant', 'amenity', 'restaurant food_court'],
  ['takeaway', 'amenity', 'fast_food'],
  ['cafe', 'amenity', 'cafe ice_cream'],
  ['bar', 'amenity', 'bar pub biergarten'],
  ['nightclub', 'amenity', 'nightclub'],
  ['hospital', 'amenity', 'hospital'],
  ['pharmacy', 'amenity', 'pharmacy'],
  ['pharmacy', 'healthcare', 'pharmacy'],
  ['health', 'amenity', 'clinic doctors dentist'],
  ['library', 'amenity', 'library'],
  ['education', 'amenity', 'school college university kindergarten'],
  ['cinema', 'amenity', 'cinema'],
  ['theatre', 'amenity', 'theatre'],
  ['museum', 'tourism', 'museum gallery'],
  ['culture', 'amenity', 'arts_centre community_centre events_venue'],
  ['bank', 'amenity', 'bank'],
  ['cash_machine', 'amenity', 'atm'],
  ['post_office', 'amenity', 'post_office'],
  ['toilets', 'amenity', 'toilets'],
  ['supermarket', 'shop', 'supermarket convenience'],
  ['worship', 'amenity', 'place_of_worship'],
  ['parking', 'amenity', 'parking'],
  ['shop', 'amenity', 'marketplace'],
  ['hotel', 'tourism', 'hotel hostel guest_house apartment motel'],
  ['culture', 'tourism', 'attraction zoo aquarium artwork viewpoint'],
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

/** Places that people look for by kind, and that are usually mapped without a name. */
export const DEFAULT_NAMES: Partial<Record<PlaceCategory, string>> = {
  bus_stop: 'Bus stop',
  tram_stop: 'Tram stop',
  taxi: 'Taxi rank',
  pharmacy: 'Pharmacy',
  police: 'Police station',
  cash_machine: 'Cash machine',
  toilets: 'Toilets',
};

import { formatDistance } from '@domain/format-distance';
import type { DestinationMatch } from '@domain/navigation/destination-matches';
import type { PlaceCategory } from '@domain/places/place';

import { FeatureStatusCaption } from '@/components/map/FeatureStatusCaption';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { SEARCH_STRINGS } from '@/constants/strings/search';

const ICON_BY_CATEGORY: Record<PlaceCategory, IconName> = {
  street: 'map-marker',
  address: 'home',
  station: 'train',
  bus_stop: 'bus',
  park: 'tree',
  square: 'fountain',
  restaurant: 'silverware-fork-knife',
  cafe: 'coffee',
  bar: 'glass-mug-variant',
  shop: 'shopping',
  hotel: 'bed',
  health: 'hospital-box',
  education: 'school',
  culture: 'drama-masks',
  worship: 'hands-pray',
  sport: 'run',
  parking: 'parking',
  police: 'police-badge',
  service: 'storefront',
  area: 'map',
  building: 'office-building',
  postcode: 'map-marker-radius',
  metro: 'subway-variant',
  bus_station: 'bus-multiple',
  tram_stop: 'tram',
  ferry: 'ferry',
  taxi: 'taxi',
  takeaway: 'food',
  nightclub: 'music',
  supermarket: 'cart',
  hospital: 'hospital-building',
  pharmacy: 'pill',
  library: 'bookshelf',
  cinema: 'movie-open',
  theatre: 'drama-masks',
  museum: 'bank',
  bank: 'credit-card',
  cash_machine: 'cash',
  post_office: 'email',
  toilets: 'human-male-female',
  safe_space: 'home-heart',
};

export function MatchRow({ match, onPress }: { match: DestinationMatch; onPress(): void }) {
  const { place, distanceM, otherName, safeSpace } = match;
  const rowProps = {
    title: place.name,
    value: distanceM === null ? undefined : formatDistance(distanceM),
    hasChevron: distanceM === null,
    onPress,
  };
  if (safeSpace) {
    const subtitle = <FeatureStatusCaption feature={safeSpace} />;
    return <ListRow {...rowProps} {...FEATURE_APPEARANCE.safe_space} subtitle={subtitle} />;
  }

  const categoryName = SEARCH_STRINGS.categoryNames[place.category];
  const isDistinctFromName = (name?: string | null) =>
    name && ![place.name.toLowerCase(), categoryName.toLowerCase()].includes(name.toLowerCase());
  const address = place.category === 'address' ? place.postcode : place.address;
  const details = [categoryName, [otherName, place.englishName, address].find(isDistinctFromName)];
  return (
    <ListRow
      {...rowProps}
      icon={ICON_BY_CATEGORY[place.category]}
      tone="accent"
      subtitle={details.filter((detail) => detail && detail !== place.name).join(' · ')}
    />
  );
}

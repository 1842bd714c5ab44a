import { useDeferredValue, useState } from 'react';

import { MatchRow } from '@/components/search/MatchRow';
import { RecentDestinations } from '@/components/search/RecentDestinations';
import {
  matchSavedPlaces,
  RemoveSavedPlaceRow,
  SavedPlaceRows,
} from '@/components/search/SavedPlaceRows';
import { SearchHeader } from '@/components/search/SearchHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { SEARCH_STRINGS } from '@/constants/strings/search';
import { getPlaceChoiceStrings, usePlaceChoice } from '@/hooks/search/use-place-choice';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useServices } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';
import { useDestinationMatches } from './use-destination-matches';
import { useRecentDestinations } from './use-recent-destinations';

export function SearchScreen({ navigation, route: { params } }: StackScreenProps<'Search'>) {
  const strings = getPlaceChoiceStrings(params);
  const townName = useServices().town.config.name;
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const matches = useDestinationMatches(query);
  const { recents, clearRecents } = useRecentDestinations();
  // The destination is the latest recent place, and is of no use as the start.
  const otherRecents = recents?.filter(
    ({ label }) => label !== params?.startFor?.destination.label,
  );
  const choosePlace = usePlaceChoice(params);
  useAnnouncement(query && matches && SEARCH_STRINGS.describeResultCount(matches.length));

  const chooseOnMapRow = (
    <ListGroup>
      <ListRow
        icon="crosshairs-gps"
        tone="info"
        title={SEARCH_STRINGS.chooseOnMap}
        onPress={() => navigation.navigate('ChooseOnMap', params)}
      />
    </ListGroup>
  );

  return (
    <Screen
      header={
        <SearchHeader
          label={strings.fieldLabel}
          placeholder={strings.placeholder}
          text={text}
          onChangeText={setText}
        />
      }
    >
      <OfflineNotice message={SEARCH_STRINGS.offlineMessage} />
      {!params?.saveAs && (
        <SavedPlaceRows query={query} onChooseStart={params?.startFor && choosePlace} />
      )}
      {params?.saveAs && query === '' && <RemoveSavedPlaceRow kind={params.saveAs} />}
      {/* With nothing to list, the row comes first, where the keyboard does not cover it. */}
      {matches?.length === 0 && chooseOnMapRow}
      {!matches && <SkeletonList />}
      {matches && matches.length > 0 && (
        <>
          <SectionHeader title={SEARCH_STRINGS.places} />
          <ListGroup>
            {matches.map((match) => (
              <MatchRow
                key={`${match.place.id} ${match.place.name}`}
                match={match}
                onPress={() =>
                  choosePlace({ ...match.place, label: match.place.name }, Boolean(match.safeSpace))
                }
              />
            ))}
          </ListGroup>
        </>
      )}
      {matches?.length === 0 && matchSavedPlaces(query).length === 0 && (
        <EmptyState
          icon="map-search"
          tone="neutral"
          title={SEARCH_STRINGS.noMatchTitle}
          message={SEARCH_STRINGS.describeNoMatchMessage(townName)}
        />
      )}
      {query === '' && otherRecents?.length === 0 && (
        <EmptyState
          icon="map-marker-path"
          title={strings.introTitle}
          message={
            params?.saveAs
              ? SEARCH_STRINGS.savedPlaces.privacy
              : SEARCH_STRINGS.describeIntroMessage(townName)
          }
        />
      )}
      {otherRecents && otherRecents.length > 0 && (
        <RecentDestinations
          recents={otherRecents}
          onChoose={(recent) => choosePlace(recent, recent.isSafeSpace)}
          onClear={clearRecents}
        />
      )}
      {matches?.length !== 0 && chooseOnMapRow}
    </Screen>
  );
}

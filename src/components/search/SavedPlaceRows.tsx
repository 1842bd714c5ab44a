import { StackActions, useNavigation } from '@react-navigation/native';

import type { Destination } from '@domain/schemas/route';

import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SEARCH_STRINGS } from '@/constants/strings/search';
import { useOpenSavedPlace } from '@/hooks/search/use-open-saved-place';
import { useAction } from '@/hooks/ui/use-action';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore } from '@/hooks/use-app-context';
import { SAVED_PLACE_KINDS, type SavedPlaceKind } from '@/types/saved-place';

const strings = SEARCH_STRINGS.savedPlaces;
export const ICON_BY_SAVED_PLACE = { home: 'home', work: 'briefcase' } as const;

export function matchSavedPlaces(query: string): SavedPlaceKind[] {
  return SAVED_PLACE_KINDS.filter((kind) =>
    strings.names[kind].toLowerCase().startsWith(query.toLowerCase()),
  );
}

interface SavedPlaceRowsProps {
  query: string;
  /** Offers the places that are set as the start of a route, instead of as its destination. */
  onChooseStart?(place: Destination): void;
}

/** Home and Work, while `query` is empty or begins one of their names. */
export function SavedPlaceRows({ query, onChooseStart }: SavedPlaceRowsProps) {
  const navigation = useNavigation();
  const places = useAppStore('savedPlaces', (state) => state.places);
  const openSavedPlace = useOpenSavedPlace();
  const kinds = matchSavedPlaces(query).filter((kind) => places[kind] || !onChooseStart);
  if (kinds.length === 0) return null;

  return (
    <ListGroup>
      {kinds.map((kind) => {
        const destination = places[kind]?.destination;
        const isChangeable = destination && !onChooseStart;
        return (
          <ListRow
            key={kind}
            icon={ICON_BY_SAVED_PLACE[kind]}
            tone="accent"
            title={strings.names[kind]}
            subtitle={destination?.label ?? strings.unset}
            onPress={() =>
              destination && onChooseStart ? onChooseStart(destination) : openSavedPlace(kind)
            }
            trailing={
              isChangeable && (
                <IconButton
                  variant="plain"
                  icon="pencil-outline"
                  label={strings.describeChange(strings.names[kind])}
                  onPress={() => navigation.dispatch(StackActions.push('Search', { saveAs: kind }))}
                />
              )
            }
          />
        );
      })}
    </ListGroup>
  );
}

export function RemoveSavedPlaceRow({ kind }: { kind: SavedPlaceKind }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { places, removePlace } = useAppStore('savedPlaces', (state) => state);
  const removal = useAction(async () => {
    await removePlace(kind);
    navigation.goBack();
    showToast(strings.describeRemoved(strings.names[kind]), 'success');
  });
  if (!places[kind]) return null;

  return (
    <ListGroup>
      <ListRow
        isDestructive
        icon="delete"
        title={strings.describeRemove(strings.names[kind])}
        subtitle={places[kind].destination.label}
        hasChevron={false}
        onPress={removal.run}
      />
    </ListGroup>
  );
}

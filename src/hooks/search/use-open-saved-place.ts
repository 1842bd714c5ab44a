import { StackActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useAppStore } from '@/hooks/use-app-context';
import type { SavedPlaceKind } from '@/types/saved-place';

/** Returns a function that opens Route to a saved place, or Search to set the place first. */
export function useOpenSavedPlace() {
  const navigation = useNavigation();
  const places = useAppStore('savedPlaces', (state) => state.places);

  return function openSavedPlace(kind: SavedPlaceKind) {
    const destination = places[kind]?.destination;
    if (!destination) return navigation.dispatch(StackActions.push('Search', { saveAs: kind }));
    Keyboard.dismiss();
    navigation.navigate('Route', { destination, savedPlaceKind: kind });
  };
}

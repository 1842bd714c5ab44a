import { StackActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { MAX_NAME_LENGTH } from '@domain/limits';
import type { Destination } from '@domain/schemas/route';

import { SEARCH_STRINGS } from '@/constants/strings/search';
import { useAction } from '@/hooks/ui/use-action';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppContext } from '@/hooks/use-app-context';
import { createRecentDestinations } from '@/storage/search/recent-destinations';
import type { PlaceChoiceParams } from '@/types/route-navigation';
import type { SavedPlaceKind } from '@/types/saved-place';
import { logFailure } from '@/utils/log-failure';

export function getPlaceChoiceStrings(params: PlaceChoiceParams) {
  return SEARCH_STRINGS[params?.saveAs ?? (params?.startFor ? 'start' : 'destination')];
}

/** Returns a function that saves a place, or opens Route with it as the destination or the start. */
export function usePlaceChoice(params: PlaceChoiceParams) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { services, stores } = useAppContext();
  const { device, serverClock } = services;

  const saving = useAction(async (kind: SavedPlaceKind, place: Destination) => {
    const { describeSaved, names } = SEARCH_STRINGS.savedPlaces;
    await stores.savedPlaces.getState().savePlace(kind, place);
    navigation.dispatch(StackActions.popToTop());
    showToast(describeSaved(names[kind]), 'success');
  });

  return function choosePlace({ label, lat, lon }: Destination, isSafeSpace = false) {
    const place = { label: label.slice(0, MAX_NAME_LENGTH), lat, lon };
    Keyboard.dismiss();
    if (params?.saveAs) return void saving.run(params.saveAs, place);
    if (params?.startFor) {
      navigation.dispatch(StackActions.popTo('Route', { ...params.startFor, origin: place }));
      return;
    }
    createRecentDestinations(device.storage)
      .add({ ...place, isSafeSpace, usedAt: serverClock.now() })
      .catch(logFailure('storeRecentDestination'));
    navigation.navigate('Route', { destination: place, isSafeSpace });
  };
}

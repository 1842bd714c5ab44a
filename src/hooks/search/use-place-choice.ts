import { StackActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { MAX_NAME_LENGTH } from '@domain/limits';
import type { Destination } from '@domain/schemas/route';

import { useServices } from '@/hooks/use-app-context';
import { createRecentDestinations } from '@/storage/search/recent-destinations';
import type { PlaceChoiceParams } from '@/types/route-navigation';
import { logFailure } from '@/utils/log-failure';

/** Returns a function that opens Route with a place as its destination, or as its start. */
export function usePlaceChoice(params: PlaceChoiceParams) {
  const navigation = useNavigation();
  const { device, serverClock } = useServices();

  return function choosePlace({ label, lat, lon }: Destination, isSafeSpace = false) {
    const place = { label: label.slice(0, MAX_NAME_LENGTH), lat, lon };
    Keyboard.dismiss();
    if (params) {
      navigation.dispatch(StackActions.popTo('Route', { ...params.startFor, origin: place }));
      return;
    }
    createRecentDestinations(device.storage)
      .add({ ...place, isSafeSpace, usedAt: serverClock.now() })
      .catch(logFailure('Saving a recent destination'));
    navigation.navigate('Route', { destination: place, isSafeSpace });
  };
}

import { useNavigation } from '@react-navigation/native';

import type { MapFeature } from '@domain/schemas/feature';

export function useWalkToSafeSpace(): (safeSpace: MapFeature) => void {
  const navigation = useNavigation();
  return ({ name, lat, lon }) =>
    navigation.navigate('Route', { destination: { label: name, lat, lon }, isSafeSpace: true });
}

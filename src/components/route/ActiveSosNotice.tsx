import { useNavigation } from '@react-navigation/native';

import { FloatingNotice } from '@/components/map/FloatingNotice';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { useAppStore } from '@/hooks/use-app-context';

export function ActiveSosNotice() {
  const navigation = useNavigation();
  const isSosInProgress = useAppStore('sos', (state) => state.isInProgress);
  if (!isSosInProgress) return null;
  return (
    <FloatingNotice
      tone="danger"
      title={FOLLOWING_STRINGS.sosActive}
      action={{
        label: FOLLOWING_STRINGS.openSos,
        onPress: () => navigation.navigate('Sos', undefined, { pop: true }),
      }}
    />
  );
}

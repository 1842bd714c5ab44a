import { useNavigation } from '@react-navigation/native';

import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore } from '@/hooks/use-app-context';

import { WalkNotice } from './WalkNotice';

export function ActiveSosNotice() {
  const navigation = useNavigation();
  const isSosInProgress = useAppStore('sos', (state) => state.isInProgress);
  useAnnouncement(isSosInProgress ? FOLLOWING_STRINGS.sosActive : null);
  if (!isSosInProgress) return null;
  return (
    <WalkNotice
      icon="alert"
      color="danger"
      title={FOLLOWING_STRINGS.sosActive}
      action={{
        label: FOLLOWING_STRINGS.openSos,
        onPress: () => navigation.navigate('Sos', undefined, { pop: true }),
      }}
    />
  );
}

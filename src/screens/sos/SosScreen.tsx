import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { SosAlerting } from '@/components/sos/SosAlerting';
import { SosCountdown } from '@/components/sos/SosCountdown';
import { SosEnding } from '@/components/sos/SosEnding';
import { Screen } from '@/components/ui/Screen';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { useSosView } from '@/hooks/sos/use-sos-view';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useHardwareBack } from '@/hooks/ui/use-hardware-back';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

export function SosScreen({ navigation }: StackScreenProps<'Sos'>) {
  const view = useSosView();
  const { wakeLock } = useServices().device;
  const dismiss = useAppStore('sos', (state) => state.dismiss);
  const isFocused = useIsFocused();
  const isAlertOn = view?.isAlerting === true;
  const shouldLeave = isFocused && view === null;
  useAnnouncement(
    view?.phase === 'countdown'
      ? SOS_STRINGS.countdown.describeAnnouncement(view.title)
      : view?.title,
  );

  useEffect(() => {
    if (shouldLeave) navigation.goBack();
  }, [navigation, shouldLeave]);

  // A locked phone stops the retry timer, and the position unless background location is allowed.
  useEffect(() => (isAlertOn ? wakeLock.acquire() : undefined), [isAlertOn, wakeLock]);

  // `dismiss` does nothing until the walker has ended the SOS, so Back cannot end or hide it.
  useHardwareBack(dismiss);

  if (!view) return <Screen />;
  if (view.phase === 'countdown') return <SosCountdown view={view} />;
  return isAlertOn ? <SosAlerting view={view} /> : <SosEnding view={view} />;
}

import { useNavigation } from '@react-navigation/native';

import { NearestSafeSpaceCard } from '@/components/safe-spaces/NearestSafeSpaceCard';
import { Button } from '@/components/ui/Button';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { sosStrings } from '@/constants/strings/sos';
import { FILLS } from '@/constants/theme';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { useMessaging } from '@/hooks/use-messaging';
import type { SosView } from '@/hooks/use-sos-view';

import { AlertAgainButton } from './AlertAgainButton';
import { HoldToEndButton } from './HoldToEndButton';
import { SosLayout } from './SosLayout';
import { SosMap } from './SosMap';
import { SosNotices } from './SosNotices';
import { SosRecipients } from './SosRecipients';
import { SosSubtitle } from './SosSubtitle';

/** The screen from the end of the countdown until the walker holds "I'm safe". */
export function SosAlerting({ view }: { view: SosView }) {
  const { phase, isPractice, recipients } = view;
  const navigation = useNavigation();
  const resolve = useAppStore('sos', (state) => state.resolve);
  const isWalking = useAppStore('walk', (state) => state.routePolyline !== null);
  const hasRecipients = recipients !== null && recipients.length > 0;

  return (
    <SosLayout
      title={view.title}
      subtitle={<SosSubtitle view={view} />}
      headerColor={isPractice ? FILLS.cctv : FILLS.sos}
      hasSosButton={isPractice}
      footer={
        <>
          <EmergencyCall isPractice={isPractice} />
          <HoldToEndButton onComplete={resolve} />
        </>
      }
    >
      <SosNotices view={view} />
      {!recipients && <SkeletonList rowCount={2} />}
      {hasRecipients && <SosRecipients view={view} recipients={recipients} />}
      {isWalking && (
        <Button
          icon="navigation"
          label={sosStrings.returnToRoute}
          onPress={() => navigation.navigate('Following')}
        />
      )}
      <NearestSafeSpaceCard />
      {phase === 'active' && !isPractice && (
        <>
          <SosMap />
          {hasRecipients && <AlertAgainButton view={view} />}
        </>
      )}
    </SosLayout>
  );
}

function EmergencyCall({ isPractice }: { isPractice: boolean }) {
  const { emergencyNumber, emergencyAdvice } = useServices().town.config;
  const { callPhone } = useMessaging();
  const { call, defaultAdvice } = sosStrings.emergency;
  return (
    <>
      <Button
        variant={isPractice ? 'secondary' : 'danger'}
        icon="phone"
        label={call(emergencyNumber)}
        onPress={() => callPhone(emergencyNumber)}
      />
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
        {isPractice ? sosStrings.practice.emergencyAdvice : (emergencyAdvice ?? defaultAdvice)}
      </Text>
    </>
  );
}

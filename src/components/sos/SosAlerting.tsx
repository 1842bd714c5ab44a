import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { isUnsent } from '@domain/sos/sos-phase';

import { RecipientsLoadingState } from '@/components/contacts/RecipientsLoadingState';
import { NearestSafeSpaceCard } from '@/components/safe-spaces/NearestSafeSpaceCard';
import { Button } from '@/components/ui/Button';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { Text } from '@/components/ui/Text';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { FILLS } from '@/constants/theme';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import type { SosView } from '@/hooks/sos/use-sos-view';
import { useAppStore, useServices } from '@/hooks/use-app-context';

import { AlertAgainButton } from './AlertAgainButton';
import { HoldToEndButton } from './HoldToEndButton';
import { SosLayout } from './SosLayout';
import { SosMap } from './SosMap';
import { SosNotices } from './SosNotices';
import { SosRecipients } from './SosRecipients';
import { SosSubtitle } from './SosSubtitle';
import { TextFallbackCard } from './TextFallbackCard';

/** The screen from the end of the countdown until the walker holds "I'm safe". */
export function SosAlerting({ view }: { view: SosView }) {
  const { phase, isPractice, recipients } = view;
  const endSos = useAppStore('pin', (state) => state.endSos);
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
          <HoldToEndButton onComplete={endSos} />
        </>
      }
    >
      <SosNotices view={view} />
      {isUnsent(phase) && (
        <>
          <TextFallbackCard view={view} />
          <SafeSpaceActions />
        </>
      )}
      {!recipients && <RecipientsLoadingState />}
      {hasRecipients && <SosRecipients view={view} />}
      {phase === 'active' && !isPractice && hasRecipients && <AlertAgainButton view={view} />}
      {!isUnsent(phase) && <SafeSpaceActions />}
      {phase === 'active' && (
        <SectionBoundary>
          <SosMap />
        </SectionBoundary>
      )}
    </SosLayout>
  );
}

/** An error in `children` removes only them, so the emergency call and the hold stay usable. */
function SectionBoundary({ children }: { children: ReactNode }) {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      onError={(error) => crashReporter.report(error, false)}
      renderFallback={() => null}
    >
      {children}
    </ErrorBoundary>
  );
}

function SafeSpaceActions() {
  const navigation = useNavigation();
  const isWalking = useAppStore('walk', (state) => state.routePolyline !== null);
  return (
    <SectionBoundary>
      {isWalking && (
        <Button
          icon="navigation"
          label={FOLLOWING_STRINGS.resume}
          onPress={() => navigation.navigate('Following')}
        />
      )}
      <NearestSafeSpaceCard />
    </SectionBoundary>
  );
}

function EmergencyCall({ isPractice }: { isPractice: boolean }) {
  const { emergencyNumber, emergencyAdvice } = useServices().town.config;
  const { callPhone } = useMessaging();
  const { describeCall, defaultAdvice } = SOS_STRINGS.emergency;
  return (
    <>
      <Button
        variant={isPractice ? 'secondary' : 'danger'}
        icon="phone"
        label={describeCall(emergencyNumber)}
        onPress={() => callPhone(emergencyNumber)}
      />
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
        {isPractice ? SOS_STRINGS.practice.emergencyAdvice : (emergencyAdvice ?? defaultAdvice)}
      </Text>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { isUnsent } from '@domain/sos/sos-phase';

import { RecipientsLoadingState } from '@/components/contacts/RecipientsLoadingState';
import { NearestSafeSpaceCard } from '@/components/safe-spaces/NearestSafeSpaceCard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { Text } from '@/components/ui/Text';
import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { FILLS } from '@/constants/theme';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import type { SosView } from '@/hooks/sos/use-sos-view';
import { useAppStore, useServices } from '@/hooks/use-app-context';

import { AlertAgainButton } from './AlertAgainButton';
import { HiddenScreen } from './HiddenScreen';
import { HoldToEndButton } from './HoldToEndButton';
import { SosAddress } from './SosAddress';
import { SosLayout } from './SosLayout';
import { SosNotices } from './SosNotices';
import { SosRecipients } from './SosRecipients';
import { SosSubtitle } from './SosSubtitle';
import { TextEveryoneButton } from './TextEveryoneButton';
import { TextFallbackCard } from './TextFallbackCard';

/** A longer list of contacts would push the safe space out of view. */
const MAX_CONTACT_COUNT_ABOVE_ACTIONS = 3;

/** The screen from the end of the countdown until the walker holds "I'm safe". */
export function SosAlerting({ view }: { view: SosView }) {
  const { phase, isPractice, recipients } = view;
  const endSos = useAppStore('pin', (state) => state.endSos);
  const hasRecipients = recipients !== null && recipients.length > 0;
  const [isHidden, setIsHidden] = useState(false);
  // The content is unmounted, so that a screen reader announces none of its changes.
  if (isHidden) return <HiddenScreen onShow={() => setIsHidden(false)} />;

  const areActionsFirst =
    isUnsent(phase) || (recipients?.length ?? 0) > MAX_CONTACT_COUNT_ABOVE_ACTIONS;
  // TextFallbackCard and the notice about spaced e-mails offer the text themselves.
  const hasTextOffer = isUnsent(phase) || view.progress.some(({ status }) => status === 'spaced');
  const actions = (
    <>
      <SafeSpaceActions />
      <ButtonRow>
        {!hasTextOffer && <TextEveryoneButton view={view} />}
        <Button
          variant="secondary"
          size="compact"
          icon="eye-off"
          label={SOS_STRINGS.hiding.hide}
          onPress={() => setIsHidden(true)}
        />
      </ButtonRow>
    </>
  );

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
      <SectionBoundary>
        <SosAddress />
      </SectionBoundary>
      <SosNotices view={view} />
      {isUnsent(phase) && <TextFallbackCard view={view} />}
      {areActionsFirst && actions}
      {!recipients && <RecipientsLoadingState />}
      {hasRecipients && <SosRecipients view={view} />}
      {!areActionsFirst && actions}
      {phase === 'active' && !isPractice && hasRecipients && <AlertAgainButton view={view} />}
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

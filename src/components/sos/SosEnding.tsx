import { countReached } from '@domain/sos/delivery-progress';

import { SignedOutNotice } from '@/components/account/SignedOutNotice';
import { RunningCheckNotice } from '@/components/check/RunningCheckNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { SOS_STRINGS } from '@/constants/strings/sos';
import { FILLS, THEMES } from '@/constants/theme';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import type { SosView } from '@/hooks/sos/use-sos-view';
import { useAppStore } from '@/hooks/use-app-context';
import { getPhones } from '@/services/sos/sos-text';
import { selectDisplayName } from '@/stores/account/session-selectors';
import { canLocate } from '@/stores/permissions-store';

import { ContactProgressList } from './ContactProgressList';
import { SosLayout } from './SosLayout';

/** Neither the red of an alert nor the green of a confirmed end. */
const UNCONFIRMED_HEADER_COLOR = THEMES.light.colors.textSecondary;

function describeEnding(
  { phase, isActiveOnServer, isPractice }: SosView,
  isOnline: boolean,
  canRunInBackground: boolean,
) {
  const { ending, practice } = SOS_STRINGS;
  if (phase === 'cancelled') return { icon: 'bell-off' as const, ...ending.cancelled };
  if (phase === 'resolved') {
    return { icon: 'shield-check' as const, ...(isPractice ? practice.resolved : ending.resolved) };
  }
  const resolvingMessage = isActiveOnServer ? ending.resolving : ending.resolvingUnsent;
  const offlineSubtitle = canRunInBackground ? ending.offline : SOS_STRINGS.subtitles.keepOpen;
  return {
    icon: isOnline ? ('timer-sand' as const) : ('cloud-off-outline' as const),
    subtitle: isOnline ? ending.unconfirmed : offlineSubtitle,
    title: ending.pendingTitle,
    message: phase === 'cancelling' ? ending.cancelling : resolvingMessage,
  };
}

/** The screen from a cancel or "I'm safe" onwards, before and after the server confirms it. */
export function SosEnding({ view }: { view: SosView }) {
  const { phase, isPractice, progress, hasOpenedComposer } = view;
  const { composeText } = useMessaging();
  const dismiss = useAppStore('sos', (state) => state.dismiss);
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const canRunInBackground = useAppStore('permissions', canLocate) && !isPractice;
  const walkerName = useAppStore('session', selectDisplayName);
  const { contacts, ending, sms } = SOS_STRINGS;

  const isConfirmed = phase === 'cancelled' || phase === 'resolved';
  const { subtitle, ...summary } = describeEnding(view, isOnline, canRunInBackground);
  const notifiedCount = countReached(progress);
  const phones = getPhones(view.recipients ?? []);
  const textBody = isPractice ? sms.composePractice(walkerName) : sms.composeSafe(walkerName);
  const hasTextFallback = !isPractice && phones.length > 0 && (!isConfirmed || hasOpenedComposer);

  return (
    <SosLayout
      hasSosButton
      title={view.title}
      subtitle={subtitle}
      headerColor={isConfirmed ? FILLS.safeSpace : UNCONFIRMED_HEADER_COLOR}
      footer={
        <Button
          variant={isConfirmed ? 'primary' : 'secondary'}
          label={isConfirmed ? COMMON_STRINGS.done : ending.leave}
          onPress={dismiss}
        />
      }
    >
      <SignedOutNotice />
      <RunningCheckNotice onCheckOpened={dismiss} />
      <EmptyState
        {...summary}
        isCompact={progress.length > 0}
        tone={isConfirmed ? 'success' : 'neutral'}
        action={
          hasTextFallback
            ? {
                label: ending.textSafe,
                icon: 'message-text',
                variant: isConfirmed ? 'secondary' : 'primary',
                onPress: () => composeText(phones, textBody),
              }
            : undefined
        }
      />
      {progress.length > 0 && (
        <ContactProgressList
          title={
            notifiedCount > 0
              ? contacts.describeNotifiedCount(notifiedCount, progress.length)
              : contacts.describeTelling(progress.length)
          }
          progress={progress}
          textBody={textBody}
        />
      )}
    </SosLayout>
  );
}

import { hasNoReachableContact } from '@domain/contacts/recipients';

import { SignedOutNotice } from '@/components/account/SignedOutNotice';
import { OtherPhoneNotice } from '@/components/contacts/OtherPhoneNotice';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { SOS_STRINGS } from '@/constants/strings/sos';
import type { SosView } from '@/hooks/sos/use-sos-view';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { canLocate } from '@/stores/permissions-store';

/** Why the SOS is active when the walker may not expect it, and what limits it. */
export function SosNotices({ view }: { view: SosView }) {
  const { emergencyNumber } = useServices().town.config;
  const { notices } = SOS_STRINGS;
  const { describeMessage, describeUnreachable } = notices.noContacts;
  const cause = view.cause && notices[view.cause];
  useAnnouncement(cause?.title);

  return (
    <>
      <SignedOutNotice />
      {cause && <Notice tone="warning" {...cause} />}
      {hasNoReachableContact(view.recipients) && (
        <Notice
          tone="danger"
          title={notices.noContacts.title}
          message={
            view.recipients?.length === 0
              ? describeMessage(emergencyNumber)
              : describeUnreachable(emergencyNumber)
          }
        />
      )}
      {view.phase === 'active' && !view.isPractice && <OtherPhoneNotice />}
      {view.phase === 'active' && <OfflineNotice message={notices.offline} />}
      {!view.isPractice && view.recipients?.length !== 0 && <LocationPermissionNotice />}
    </>
  );
}

/** It carries Google Play's disclosure itself, so that the prompt is one tap away in an SOS. */
function LocationPermissionNotice() {
  const permissions = useAppStore('permissions', (state) => state);
  const { platform } = useServices().device;
  const { denied, disclosure, turnOn } = SOS_STRINGS.location;
  if (!permissions.isLoaded || canLocate(permissions)) return null;
  const isDisclosureRequired =
    platform === 'android' && permissions.location.foreground !== 'granted';
  return (
    <Notice
      tone="warning"
      icon="map-marker-off"
      title={denied.title}
      message={isDisclosureRequired ? `${denied.message} ${disclosure}` : denied.message}
      action={{ label: turnOn, onPress: () => void permissions.request('location') }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { hasRealActiveSos } from '@domain/location/watch-status';

import { LinksLoadingState } from '@/components/contacts/LinksLoadingState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useAppStore } from '@/hooks/use-app-context';

import { InvitationCard } from './InvitationCard';
import { WalkerCard } from './WalkerCard';

export function WatchingList() {
  const navigation = useNavigation();
  const walkers = useAppStore('contacts', (state) => state.followedWalkers);
  const invitations = useAppStore('contacts', (state) => state.invitations);
  const isEmailVerified = useAppStore('session', (state) => state.session?.isEmailVerified);
  if (!walkers) return <LinksLoadingState />;

  const { title, message, action } = WATCH_STRINGS.unverified;
  const walkersByUrgency = [...walkers].sort(
    (first, second) => Number(hasRealActiveSos(second)) - Number(hasRealActiveSos(first)),
  );
  return (
    <>
      <OfflineNotice message={WATCH_STRINGS.offline} />
      {!isEmailVerified && (
        <Notice
          tone="warning"
          icon="email-alert-outline"
          title={title}
          message={message}
          action={{ label: action, onPress: () => navigation.navigate('Readiness') }}
        />
      )}
      {invitations.map((link) => (
        <InvitationCard key={link.id} link={link} />
      ))}
      {walkersByUrgency.map((link) => (
        <WalkerCard key={link.id} link={link} />
      ))}
      {walkers.length + invitations.length === 0 && (
        <EmptyState icon="eye-outline" {...WATCH_STRINGS.empty} />
      )}
    </>
  );
}

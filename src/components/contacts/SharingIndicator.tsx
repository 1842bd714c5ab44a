import { useNavigation } from '@react-navigation/native';

import { hasNoReachableContact } from '@domain/contacts/recipients';
import { isFollowingWalk } from '@domain/followed-walk/walk-transitions';
import { hasRealActiveSos, selectWatchers } from '@domain/location/watch-status';
import type { ContactLink } from '@domain/schemas/contact';

import { FollowerChangeChip } from '@/components/followers/FollowerChangeChip';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Chip } from '@/components/ui/Chip';
import { CONTACT_STRINGS } from '@/constants/strings/contacts';
import { FOLLOWER_STRINGS } from '@/constants/strings/followers';
import { SESSION_STRINGS } from '@/constants/strings/session';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';
import { useWatchedWalk } from '@/hooks/watch/use-watched-walk';
import { selectIsOtherPhonePublishing } from '@/stores/account/session-selectors';
import { canLocate } from '@/stores/permissions-store';
import { formatNameList } from '@/utils/format-names';

const strings = CONTACT_STRINGS.sharing;

/** The Map's chips: who can see the user now, and any followed walker who needs help or is walking. */
export function SharingIndicator() {
  const navigation = useNavigation();
  const contacts = useAppStore('contacts', (state) => state.contacts);
  const followedWalkers = useAppStore('contacts', (state) => state.followedWalkers);
  const walkersInSos = followedWalkers?.filter(hasRealActiveSos) ?? [];
  // Below "Alex needs help", "No one will be alerted" would seem to describe Alex's SOS.
  const shouldHideWarning = walkersInSos.length > 0 && hasNoReachableContact(contacts);
  const walkersOnRoute =
    followedWalkers?.filter((link) => isFollowingWalk(link) && !hasRealActiveSos(link)) ?? [];
  const isWalking = useAppStore('walk', ({ walk }) => walk !== null);
  const openSharing = () =>
    isWalking
      ? navigation.navigate('Following', undefined, { pop: true })
      : navigation.navigate('Tabs', { screen: 'Contacts', params: { section: 'mine' } });
  return (
    <>
      {walkersInSos.map(({ id, ownerName }) => (
        <Chip
          key={id}
          icon="bell-ring"
          tone="danger"
          label={WATCH_STRINGS.describeSos(ownerName)}
          onPress={() => navigation.navigate('WatchWalker', { contactLinkId: id })}
        />
      ))}
      {walkersOnRoute.map((link) => (
        <WalkChip key={link.id} link={link} />
      ))}
      <FollowerChangeChip onPress={openSharing} />
      {contacts && !shouldHideWarning && <WatcherChip contacts={contacts} onPress={openSharing} />}
    </>
  );
}

function WalkChip({ link }: { link: ContactLink }) {
  const navigation = useNavigation();
  const walk = useWatchedWalk(link);
  const openWalker = () => navigation.navigate('WatchWalker', { contactLinkId: link.id });
  return walk && <Chip icon="walk" label={walk.title} onPress={openWalker} />;
}

/** Names everyone who can see the user, or says why they cannot. */
export function WatcherChip({ contacts, onPress }: { contacts: ContactLink[]; onPress(): void }) {
  const hasLocation = useAppStore('permissions', canLocate);
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const isOtherPhonePublishing = useAppStore('session', selectIsOtherPhonePublishing);
  const switchPhone = useAction(useAppStore('sharing', (state) => state.switchToThisPhone));

  const watchers = selectWatchers(contacts);
  const names = watchers.map(({ name }) => name);
  const nameList = formatNameList(names, names.length);

  if (names.length === 0 && hasNoReachableContact(contacts))
    return (
      <Chip icon="alert" tone="danger" label={CONTACT_STRINGS.noContacts.title} onPress={onPress} />
    );
  if (names.length === 0)
    return <Chip icon="eye-off-outline" tone="neutral" label={strings.nobody} onPress={onPress} />;
  if (isOtherPhonePublishing)
    return (
      <Chip
        icon="cellphone-link"
        label={SESSION_STRINGS.otherPhone.chip}
        onPress={() => void switchPhone.run()}
      />
    );
  if (!hasLocation)
    return (
      <Chip icon="map-marker-off" label={strings.describeNoLocation(nameList)} onPress={onPress} />
    );
  if (!isOnline)
    return (
      <Chip icon="cloud-off-outline" label={strings.describeOffline(nameList)} onPress={onPress} />
    );
  return (
    <Chip
      leading={<AvatarStack names={names} size={26} />}
      label={
        watchers.every(isFollowingWalk)
          ? FOLLOWER_STRINGS.chips.describeFollowing(nameList, names.length)
          : strings.describeWatchers(nameList)
      }
      onPress={onPress}
    />
  );
}

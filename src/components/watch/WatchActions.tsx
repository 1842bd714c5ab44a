import { useNavigation } from '@react-navigation/native';

import { isFollowingWalk } from '@domain/followed-walk/walk-transitions';
import type { Coordinates } from '@domain/geometry/coordinates';
import type { ContactLink } from '@domain/schemas/contact';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FOLLOWER_STRINGS } from '@/constants/strings/followers';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useMessaging } from '@/hooks/contacts/use-messaging';

import { CallButton } from './CallButton';
import { OpenInMapsButton } from './OpenInMapsButton';
import { StopFollowingButton } from './StopFollowingButton';

interface WatchActionsProps {
  link: ContactLink;
  position: Coordinates | null;
}

/** What a contact can do while the walker has no active SOS. */
export function WatchActions({ link, position }: WatchActionsProps) {
  const navigation = useNavigation();
  const { composeText } = useMessaging();
  const { ownerName, ownerPhone } = link;
  const openSetup = () =>
    navigation.navigate('AlertSetup', { contactLinkId: link.id, walkerName: link.ownerName });

  if (ownerPhone && isFollowingWalk(link))
    return (
      <ButtonRow>
        <CallButton name={ownerName} phone={ownerPhone} />
        <Button
          variant="secondary"
          icon="message-text"
          label={FOLLOWER_STRINGS.watch.describeText(ownerName)}
          onPress={() => composeText([ownerPhone])}
        />
      </ButtonRow>
    );
  return (
    <>
      {(link.ownerPhone || position) && (
        <ButtonRow>
          {link.ownerPhone && <CallButton name={link.ownerName} phone={link.ownerPhone} />}
          {position && <OpenInMapsButton position={position} />}
        </ButtonRow>
      )}
      <ButtonRow>
        <Button
          variant="text"
          size="compact"
          label={WATCH_STRINGS.setup.open}
          onPress={openSetup}
        />
        <StopFollowingButton link={link} />
      </ButtonRow>
    </>
  );
}

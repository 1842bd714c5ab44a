import { useNavigation } from '@react-navigation/native';

import type { Coordinates } from '@domain/geometry/coordinates';
import type { ContactLink } from '@domain/schemas/contact';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { WATCH_STRINGS } from '@/constants/strings/watch';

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
  const openSetup = () =>
    navigation.navigate('AlertSetup', { contactLinkId: link.id, walkerName: link.ownerName });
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

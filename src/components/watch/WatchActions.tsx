import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { isFollowingWalk } from '@domain/followed-walk/walk-transitions';
import type { Coordinates } from '@domain/geometry/coordinates';
import type { ContactLink } from '@domain/schemas/contact';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FOLLOWER_STRINGS } from '@/constants/strings/followers';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useIsNarrowScreen } from '@/hooks/ui/use-screen-size';

import { CallButton } from './CallButton';
import { OpenInMapsButton } from './OpenInMapsButton';
import { StopFollowingButton } from './StopFollowingButton';

interface WatchActionsProps {
  link: ContactLink;
  position: Coordinates | null;
}

/** The ways to reach a walker who has no active SOS. */
export function WatchActions({ link, position }: WatchActionsProps) {
  const { composeText } = useMessaging();
  const { ownerName, ownerPhone } = link;
  const mapsContent = useIsNarrowScreen() && ownerPhone ? 'icon' : 'both';
  return (
    <ButtonRow style={styles.row}>
      {ownerPhone && <CallButton name={ownerName} phone={ownerPhone} />}
      {ownerPhone && isFollowingWalk(link) ? (
        <Button
          variant="secondary"
          icon="message-text"
          label={FOLLOWER_STRINGS.watch.describeText(ownerName)}
          onPress={() => composeText([ownerPhone])}
        />
      ) : (
        position && <OpenInMapsButton position={position} content={mapsContent} />
      )}
    </ButtonRow>
  );
}

export function WatchOptions({ link }: { link: ContactLink }) {
  const navigation = useNavigation();
  const openSetup = () =>
    navigation.navigate('AlertSetup', { contactLinkId: link.id, walkerName: link.ownerName });
  return (
    <ButtonRow>
      <Button variant="text" size="compact" label={WATCH_STRINGS.setup.open} onPress={openSetup} />
      <StopFollowingButton link={link} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center' } });

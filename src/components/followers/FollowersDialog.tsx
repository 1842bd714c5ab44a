import { StyleSheet } from 'react-native';

import { type FollowerStatus, getFollowerStatus } from '@domain/followed-walk/follower-status';
import type { ContactLink } from '@domain/schemas/contact';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { FOLLOWER_STRINGS } from '@/constants/strings/followers';
import { SIZES, SPACING } from '@/constants/theme';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useFollowers } from '@/hooks/followers/use-followers';
import { useAction } from '@/hooks/ui/use-action';
import { useServices } from '@/hooks/use-app-context';
import { toggleItem } from '@/utils/toggle-item';

const strings = FOLLOWER_STRINGS.status;

function describeStatus(link: ContactLink, status: FollowerStatus, isDelayed: boolean): string {
  switch (status) {
    case 'off':
      return link.canWatch ? strings.alwaysSharing : strings.off;
    case 'starting':
      return isDelayed ? strings.startDelayed : strings.starting;
    case 'following':
      return FOLLOWER_STRINGS.emailStates[link.walk?.emailState ?? 'queued'];
    case 'stopping':
      return isDelayed ? strings.stopDelayed : strings.stopping;
    case 'failed':
      return strings.failed;
  }
}

function TextLinkButton({ link }: { link: ContactLink }) {
  const { functions } = useServices();
  const { composeText } = useMessaging();
  const texting = useAction(async () => {
    const { url } = await functions.call('createWalkLink', { contactLinkId: link.id });
    const label = link.walk?.destinationLabel ?? '';
    composeText(link.phone ? [link.phone] : [], FOLLOWER_STRINGS.composeText(label, url));
  });
  return (
    <Button
      variant="secondary"
      size="compact"
      icon="message-text"
      label={FOLLOWER_STRINGS.textLink}
      aria-label={FOLLOWER_STRINGS.describeTextLink(link.name)}
      isLoading={texting.isPending}
      onPress={texting.run}
      style={styles.textButton}
    />
  );
}

/** Adds and stops followers during a walk. */
export function FollowersDialog({ isVisible, onClose }: { isVisible: boolean; onClose(): void }) {
  const { authorizeFollowers, candidates, chosenLinks, followedWalk, isDelayed } = useFollowers();
  const chosenIds = chosenLinks.map(({ id }) => id);

  async function toggleFollower(linkId: string) {
    const linkIds = toggleItem(chosenIds, linkId);
    if (await authorizeFollowers(linkIds)) followedWalk.setFollowers(linkIds);
  }

  return (
    <Dialog isVisible={isVisible} title={FOLLOWER_STRINGS.question} onClose={onClose}>
      <Text color="textSecondary">{FOLLOWER_STRINGS.dialogHint}</Text>
      {candidates.map((link) => {
        const status = getFollowerStatus(link, followedWalk);
        return (
          <Stack key={link.id} gap={SPACING.xs}>
            <ListRow
              isPadded={false}
              leading={<Avatar name={link.name} />}
              title={link.name}
              subtitle={describeStatus(link, status, isDelayed)}
              trailing={
                <Switch
                  label={FOLLOWER_STRINGS.describeToggle(link.name)}
                  value={chosenIds.includes(link.id)}
                  onChange={() => void toggleFollower(link.id)}
                />
              }
            />
            {status === 'following' && <TextLinkButton link={link} />}
          </Stack>
        );
      })}
      <Button label={COMMON_STRINGS.done} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  textButton: { alignSelf: 'flex-start', marginLeft: SIZES.touchTarget + SPACING.md },
});

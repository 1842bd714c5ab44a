import { useNavigation } from '@react-navigation/native';

import type { ContactLink } from '@domain/schemas/contact';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useAction } from '@/hooks/ui/use-action';
import { useServices } from '@/hooks/use-app-context';

const strings = WATCH_STRINGS.invitation;

export function InvitationCard({ link }: { link: ContactLink }) {
  const navigation = useNavigation();
  const { functions } = useServices();
  const respondToInvitation = (isAccepted: boolean) =>
    functions.call('respondToInvitation', { contactLinkId: link.id, isAccepted });
  const acceptance = useAction(async () => {
    await respondToInvitation(true);
    navigation.navigate('AlertSetup', { contactLinkId: link.id, walkerName: link.ownerName });
  });
  const refusal = useAction(() => respondToInvitation(false));

  return (
    <Card>
      <ListRow
        isPadded={false}
        leading={<Avatar name={link.ownerName} />}
        title={strings.describeTitle(link.ownerName)}
        subtitle={strings.message}
      />
      <ButtonRow>
        <Button
          size="compact"
          label={strings.accept}
          isLoading={acceptance.isPending}
          isDisabled={refusal.isPending}
          onPress={acceptance.run}
        />
        <Button
          size="compact"
          variant="secondary"
          label={strings.decline}
          isLoading={refusal.isPending}
          isDisabled={acceptance.isPending}
          onPress={refusal.run}
        />
      </ButtonRow>
    </Card>
  );
}

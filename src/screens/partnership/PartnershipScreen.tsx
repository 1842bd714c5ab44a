import { CountsOverview } from '@/components/partnership/CountsOverview';
import { PartnershipMenu } from '@/components/partnership/PartnershipMenu';
import { SosButton } from '@/components/sos/SosButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { PARTNERSHIP_STRINGS as strings } from '@/constants/strings/partnership';
import { usePartnershipDetails } from '@/hooks/partnership/use-partnership-details';
import type { StackScreenProps } from '@/types/navigation';

const { noDetails } = strings;

export function PartnershipScreen({ navigation }: StackScreenProps<'Partnership'>) {
  const details = usePartnershipDetails();
  // As the footer, it does not move the menu when it appears.
  const detailsNotice = details === null && (
    <Notice
      icon="card-account-details"
      title={noDetails.title}
      message={noDetails.message}
      action={{
        label: noDetails.action,
        onPress: () => navigation.navigate('PartnershipDetails'),
      }}
    />
  );

  return (
    <Screen
      title={strings.title}
      subtitle={details?.name}
      navigationAction="back"
      trailing={<SosButton />}
      footer={detailsNotice}
    >
      <CountsOverview />
      <PartnershipMenu />
      <Text variant="caption" color="textSecondary" align="center">
        {strings.overview.note}
      </Text>
    </Screen>
  );
}

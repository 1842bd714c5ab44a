import { PartnershipMenu } from '@/components/partnership/PartnershipMenu';
import { SosButton } from '@/components/sos/SosButton';
import { Screen } from '@/components/ui/Screen';
import { PARTNERSHIP_STRINGS as strings } from '@/constants/strings/partnership';

export function PartnershipScreen() {
  return (
    <Screen title={strings.title} navigationAction="back" trailing={<SosButton />}>
      <PartnershipMenu />
    </Screen>
  );
}

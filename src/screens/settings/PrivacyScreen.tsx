import { PRIVACY_POLICY } from '@domain/privacy-policy';

import { PartnershipSection } from '@/components/partnership/PartnershipSection';
import { SosButton } from '@/components/sos/SosButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PRIVACY_STRINGS as strings } from '@/constants/strings/privacy';
import { useOpenPrivacyPolicy } from '@/hooks/account/use-open-privacy-policy';

const { sharing, retention } = PRIVACY_POLICY;

export function PrivacyScreen() {
  const openPolicy = useOpenPrivacyPolicy();
  return (
    <Screen title={strings.title} navigationAction="back" trailing={<SosButton />}>
      <ListGroup>
        <ListRow icon="shield-lock" {...strings.policy} onPress={openPolicy} />
      </ListGroup>
      <SectionHeader title={sharing.title} />
      <ListGroup>
        <ListRow icon="eye" tone="info" {...sharing.items.sharing} />
        <ListRow icon="walk" tone="accent" {...sharing.items.followers} />
        <ListRow icon="bell-ring" tone="danger" {...sharing.items.sos} />
        <ListRow icon="card-account-details" tone="danger" {...sharing.items.emergencyProfile} />
        <ListRow icon="lock" tone="guardian" {...sharing.items.pin} />
        <ListRow icon="link-variant" tone="info" {...sharing.items.links} />
        <ListRow icon="eye-off" tone="guardian" {...sharing.items.editors} />
        <ListRow icon="lifebuoy" tone="danger" {...sharing.items.help} />
        <ListRow icon="microphone" {...sharing.items.voice} />
      </ListGroup>
      <SectionHeader title={retention.title} />
      <ListGroup>
        <ListRow icon="map-marker-path" tone="info" {...retention.items.locations} />
        <ListRow icon="calendar-clock" tone="danger" {...retention.items.sosLocations} />
        <ListRow icon="bug" tone="neutral" {...retention.items.crashes} />
        <ListRow icon="flag" tone="accent" {...retention.items.reports} />
        <ListRow icon="server" tone="neutral" {...retention.items.logs} />
        <ListRow icon="account" tone="success" {...retention.items.account} />
      </ListGroup>
      <PartnershipSection />
    </Screen>
  );
}

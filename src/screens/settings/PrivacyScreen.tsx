import { PartnershipSection } from '@/components/partnership/PartnershipSection';
import { SosButton } from '@/components/sos/SosButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PRIVACY_STRINGS as strings } from '@/constants/strings/privacy';

export function PrivacyScreen() {
  return (
    <Screen title={strings.title} navigationAction="back" trailing={<SosButton />}>
      <SectionHeader title={strings.whoSees} />
      <ListGroup>
        <ListRow icon="eye" tone="info" {...strings.sharing} />
        <ListRow icon="walk" tone="accent" {...strings.followers} />
        <ListRow icon="bell-ring" tone="danger" {...strings.sos} />
        <ListRow icon="card-account-details" tone="danger" {...strings.emergencyProfile} />
        <ListRow icon="lock" tone="guardian" {...strings.pin} />
        <ListRow icon="link-variant" tone="info" {...strings.links} />
        <ListRow icon="eye-off" tone="guardian" {...strings.editors} />
        <ListRow icon="lifebuoy" tone="danger" {...strings.help} />
        <ListRow icon="microphone" {...strings.voice} />
      </ListGroup>
      <SectionHeader title={strings.retention} />
      <ListGroup>
        <ListRow icon="map-marker-path" tone="info" {...strings.locations} />
        <ListRow icon="calendar-clock" tone="danger" {...strings.sosLocations} />
        <ListRow icon="account" tone="success" {...strings.account} />
        <ListRow icon="bug" tone="neutral" {...strings.crashes} />
      </ListGroup>
      <PartnershipSection />
    </Screen>
  );
}

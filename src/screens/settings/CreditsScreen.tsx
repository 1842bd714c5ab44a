import { PartnershipSection } from '@/components/partnership/PartnershipSection';
import { SosButton } from '@/components/sos/SosButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { useAction } from '@/hooks/ui/use-action';
import { useServices } from '@/hooks/use-app-context';

const strings = SETTINGS_STRINGS.credits;

export function CreditsScreen() {
  const { device, town } = useServices();
  const openLicence = useAction(() => device.systemLinks.openUrl(strings.streetsUrl));
  return (
    <Screen title={strings.title} navigationAction="back" trailing={<SosButton />}>
      <PartnershipSection />
      <SectionHeader title={strings.sources} />
      <ListGroup>
        <ListRow
          icon="road-variant"
          title={strings.describeStreetsTitle(town.config.name)}
          subtitle={town.config.credit}
          onPress={openLicence.run}
        />
        <ListRow icon="home-heart" tone="success" {...strings.features} />
        <ListRow icon="map" tone="info" {...strings.map} />
        <ListRow icon="format-font" tone="neutral" {...strings.typeface} />
        <ListRow icon="shape" tone="neutral" {...strings.icons} />
      </ListGroup>
      <Notice message={strings.disclaimer} />
    </Screen>
  );
}

import type { PartnershipDetails } from '@domain/schemas/partnership';

import type { CardVariant } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';
import { useAction } from '@/hooks/ui/use-action';
import { useServices } from '@/hooks/use-app-context';

interface PartnershipContactsProps {
  details: PartnershipDetails;
  variant?: CardVariant;
}

const strings = PARTNERSHIP_STRINGS.contacts;

/** Says who runs Waylight, and how to reach them. */
export function PartnershipContacts({ details, variant }: PartnershipContactsProps) {
  const { systemLinks, messaging } = useServices().device;
  const openEmail = useAction((address: string) => systemLinks.openUrl(`mailto:${address}`));
  const call = useAction((number: string) => messaging.openDialler(number));
  const { name, email, phone, privacyEmail } = details;
  return (
    <ListGroup variant={variant}>
      <ListRow icon="account-group" tone="guardian" title={name} subtitle={strings.role} />
      {email && (
        <ListRow
          icon="email"
          tone="info"
          title={strings.email}
          subtitle={email}
          onPress={() => openEmail.run(email)}
        />
      )}
      {phone && (
        <ListRow
          icon="phone"
          tone="success"
          title={strings.phone}
          subtitle={phone}
          onPress={() => call.run(phone)}
        />
      )}
      {privacyEmail && (
        <ListRow
          icon="shield-lock"
          title={strings.privacy}
          subtitle={privacyEmail}
          onPress={() => openEmail.run(privacyEmail)}
        />
      )}
    </ListGroup>
  );
}

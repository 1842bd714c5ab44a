import { EMPTY_DETAILS } from '@domain/partnership/details-edit';

import { DetailsForm } from '@/components/partnership/DetailsForm';
import { SosButton } from '@/components/sos/SosButton';
import { Screen } from '@/components/ui/Screen';
import { ServerDataPlaceholder } from '@/components/ui/ServerDataPlaceholder';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';
import { useServerData } from '@/hooks/ui/use-server-data';
import { useServices } from '@/hooks/use-app-context';

export function PartnershipDetailsScreen() {
  const { partnership } = useServices();
  const request = useServerData(async () => (await partnership.readDetails()) ?? EMPTY_DETAILS);
  if (request.value) return <DetailsForm details={request.value} />;

  return (
    <Screen
      title={PARTNERSHIP_STRINGS.details.title}
      navigationAction="back"
      trailing={<SosButton />}
    >
      <ServerDataPlaceholder request={request} rowCount={4} />
    </Screen>
  );
}

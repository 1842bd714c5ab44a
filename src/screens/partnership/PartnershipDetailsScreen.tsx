import { EMPTY_DETAILS } from '@domain/partnership/details-edit';

import { DetailsForm } from '@/components/partnership/DetailsForm';
import { SosButton } from '@/components/sos/SosButton';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { PARTNERSHIP_STRINGS } from '@/constants/strings/partnership';
import { useServerData } from '@/hooks/ui/use-server-data';
import { useServices } from '@/hooks/use-app-context';

export function PartnershipDetailsScreen() {
  const { partnership } = useServices();
  const { value, errorMessage, reload } = useServerData(
    async () => (await partnership.readDetails()) ?? EMPTY_DETAILS,
  );
  if (value) return <DetailsForm details={value} />;

  return (
    <Screen
      title={PARTNERSHIP_STRINGS.details.title}
      navigationAction="back"
      trailing={<SosButton />}
    >
      {errorMessage ? (
        <ErrorState message={errorMessage} onRetry={reload} />
      ) : (
        <SkeletonList rowCount={4} />
      )}
    </Screen>
  );
}

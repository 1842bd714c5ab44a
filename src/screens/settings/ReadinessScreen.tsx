import { ContactTestList } from '@/components/settings/ContactTestList';
import { ReadinessCard } from '@/components/settings/ReadinessCard';
import { ReadinessList } from '@/components/settings/ReadinessList';
import { SosButton } from '@/components/sos/SosButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { ACCOUNT_STRINGS } from '@/constants/strings/account';
import { READINESS_STRINGS as strings } from '@/constants/strings/readiness';
import { useReadiness } from '@/hooks/settings/use-readiness';
import { useAction } from '@/hooks/ui/use-action';
import { useServices } from '@/hooks/use-app-context';

export function ReadinessScreen() {
  const { device, town } = useServices();
  const { notifier, systemLinks } = device;
  const readiness = useReadiness();
  const openAlarmSettings = useAction(() => systemLinks.openExactAlarmSettings());

  return (
    <Screen title={strings.title} navigationAction="back" trailing={<SosButton />}>
      <OfflineNotice message={strings.offline} />
      <ReadinessCard readiness={readiness} />
      {readiness ? <ReadinessList readiness={readiness} /> : <SkeletonList rowCount={5} />}
      <Notice message={ACCOUNT_STRINGS.describeAlertLimits(town.config.emergencyNumber)} />
      <ContactTestList />
      {/* expo-notifications cannot read this setting, so it is offered but not counted. */}
      {notifier.hasExactAlarmSetting && (
        <>
          <SectionHeader title={strings.worthChecking} />
          <ListGroup>
            <ListRow icon="alarm" {...strings.exactAlarm} onPress={openAlarmSettings.run} />
          </ListGroup>
        </>
      )}
    </Screen>
  );
}

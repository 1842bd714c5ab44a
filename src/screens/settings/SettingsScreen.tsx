import { useNavigation } from '@react-navigation/native';

import { CheckTimePill } from '@/components/check/CheckTimePill';
import { DefaultCheckRow } from '@/components/check/DefaultCheckRow';
import { PinSettingsRow } from '@/components/pin/PinSettingsRow';
import { ReadinessCard } from '@/components/settings/ReadinessCard';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { SosButton } from '@/components/sos/SosButton';
import { VoiceSettingsRow } from '@/components/sos/VoiceSettingsRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { EMERGENCY_PROFILE_STRINGS } from '@/constants/strings/emergency-profile';
import { PRIVACY_STRINGS } from '@/constants/strings/privacy';
import { SETTINGS_STRINGS as strings } from '@/constants/strings/settings';
import { useReadiness } from '@/hooks/settings/use-readiness';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { selectIsEditor } from '@/stores/account/session-selectors';

export function SettingsScreen() {
  const { navigate } = useNavigation();
  const { appVersion } = useServices().device;
  const readiness = useReadiness();
  const session = useAppStore('session', (state) => state.session);
  const isEditor = useAppStore('session', selectIsEditor);
  if (!session) return null;

  const { displayName } = session.user;
  return (
    <Screen
      title={strings.title}
      subtitle={strings.describeSubtitle(displayName)}
      trailing={<SosButton />}
    >
      <CheckTimePill />
      <OfflineNotice message={strings.offline} />
      <ReadinessCard readiness={readiness} onPress={() => navigate('Readiness')} />

      <SectionHeader title={strings.sections.safety} />
      <ListGroup>
        <VoiceSettingsRow />
        <PinSettingsRow />
        <DefaultCheckRow />
        <ListRow
          icon="card-account-details"
          tone="danger"
          title={EMERGENCY_PROFILE_STRINGS.title}
          subtitle={EMERGENCY_PROFILE_STRINGS.rowSubtitle}
          onPress={() => navigate('EmergencyProfile')}
        />
        <ListRow icon="bell-ring" {...strings.practice} onPress={() => navigate('PracticeSos')} />
      </ListGroup>

      {isEditor && (
        <>
          <SectionHeader title={strings.sections.partnership} />
          <ListGroup>
            <ListRow
              icon="account-group"
              tone="guardian"
              {...strings.partnership}
              onPress={() => navigate('Partnership')}
            />
          </ListGroup>
        </>
      )}

      <SectionHeader title={strings.sections.account} />
      <ListGroup>
        <ListRow
          icon="account"
          tone="info"
          title={strings.profile.title}
          value={displayName}
          onPress={() => navigate('Profile')}
        />
        <SignOutRow />
        <ListRow
          icon="delete"
          isDestructive
          hasChevron={false}
          title={strings.deleteAccount.title}
          onPress={() => navigate('DeleteAccount')}
        />
      </ListGroup>

      <SectionHeader title={strings.sections.about} />
      <ListGroup>
        <ListRow
          icon="shield-lock"
          tone="success"
          title={PRIVACY_STRINGS.title}
          onPress={() => navigate('Privacy')}
        />
        <ListRow
          icon="heart"
          tone="neutral"
          title={strings.credits.title}
          onPress={() => navigate('Credits')}
        />
        <ListRow icon="information" tone="neutral" title={strings.version} value={appVersion} />
      </ListGroup>
    </Screen>
  );
}

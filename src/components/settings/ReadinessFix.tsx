import { useNavigation } from '@react-navigation/native';

import type { ReadinessFailure } from '@domain/account/readiness';

import { Button } from '@/components/ui/Button';
import { READINESS_STRINGS } from '@/constants/strings/readiness';
import { usePermissionRequest } from '@/hooks/settings/use-permission-request';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore, useServices } from '@/hooks/use-app-context';

import { EmailVerificationButtons } from './EmailVerificationButtons';

/** The button that fixes `failure`, or leads to where it can be fixed. */
export function ReadinessFix({ failure }: { failure: ReadinessFailure }) {
  const navigation = useNavigation();
  const { systemLinks } = useServices().device;
  const requestPermission = usePermissionRequest();
  const requestMicrophone = useAppStore('voice', (state) => state.requestPermission);

  const fixFailure = useAction(async () => {
    switch (failure) {
      case 'location_denied':
      case 'location_switched_off':
        return requestPermission('location');
      case 'background_denied':
        return requestPermission('backgroundLocation');
      case 'notifications_denied':
        return requestPermission('notifications');
      case 'microphone_denied':
        return void (await requestMicrophone());
      case 'voice_unavailable':
        return navigation.navigate('VoiceSettings');
      case 'location_approximate':
        return systemLinks.openAppSettings();
      case 'no_contacts':
        return navigation.navigate('ContactForm');
      case 'no_reachable_contact':
      case 'no_accepted_contact':
        return navigation.navigate(
          'Tabs',
          { screen: 'Contacts', params: { section: 'mine' } },
          { pop: true },
        );
    }
  });

  if (failure === 'email_unverified') return <EmailVerificationButtons />;
  return (
    <Button
      size="compact"
      label={READINESS_STRINGS.failures[failure].fix}
      isLoading={fixFailure.isPending}
      onPress={fixFailure.run}
    />
  );
}

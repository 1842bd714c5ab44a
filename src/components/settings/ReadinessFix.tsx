import { useNavigation } from '@react-navigation/native';

import type { ReadinessProblem } from '@domain/account/readiness';

import { Button } from '@/components/ui/Button';
import { READINESS_STRINGS } from '@/constants/strings/readiness';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore, useServices } from '@/hooks/use-app-context';

import { EmailVerificationButtons } from './EmailVerificationButtons';

/** The button that fixes `problem`, or leads to where it can be fixed. */
export function ReadinessFix({ problem }: { problem: ReadinessProblem }) {
  const navigation = useNavigation();
  const { systemLinks } = useServices().device;
  const requestPermission = useAppStore('permissions', (state) => state.request);
  const requestMicrophone = useAppStore('voice', (state) => state.requestPermission);

  const fixProblem = useAction(async () => {
    switch (problem) {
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

  if (problem === 'email_unverified') return <EmailVerificationButtons />;
  return (
    <Button
      size="compact"
      label={READINESS_STRINGS.problems[problem].fix}
      isLoading={fixProblem.isPending}
      onPress={fixProblem.run}
    />
  );
}

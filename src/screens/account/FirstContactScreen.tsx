import { useNavigation } from '@react-navigation/native';

import { IntroExplanation } from '@/components/account/IntroExplanation';
import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { CONTACT_STRINGS } from '@/constants/strings/contacts';
import { PERMISSION_STRINGS } from '@/constants/strings/permissions';
import { useAppStore } from '@/hooks/use-app-context';

const strings = PERMISSION_STRINGS.firstContact;

export function FirstContactScreen() {
  const navigation = useNavigation();
  const markExplained = useAppStore('permissionIntro', (state) => state.markExplained);

  return (
    <Screen
      title={PERMISSION_STRINGS.title}
      subtitle={strings.step}
      trailing={<SosButton />}
      footer={
        <>
          <Button
            icon="account-plus"
            label={CONTACT_STRINGS.add}
            onPress={() => navigation.navigate('ContactForm')}
          />
          <Button
            label={strings.skip}
            variant="secondary"
            onPress={() => markExplained('firstContact')}
          />
        </>
      }
    >
      <IntroExplanation icon="account-heart" {...CONTACT_STRINGS.empty} />
      <Notice icon="alert-outline" tone="warning" message={strings.warning} />
    </Screen>
  );
}

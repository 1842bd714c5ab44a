import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import {
  buildSilentModeSteps,
  PHONE_PLATFORMS,
  type PhonePlatform,
  SILENT_MODE_INTRODUCTION,
  SILENT_MODE_TITLE,
} from '@domain/contacts/silent-mode-guide';

import { FormScreen } from '@/components/forms/FormScreen';
import { SosButton } from '@/components/sos/SosButton';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/ui/use-action';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import type { StackScreenProps } from '@/types/navigation';

const strings = WATCH_STRINGS.setup;
const PLATFORM_OPTIONS = PHONE_PLATFORMS.map((value) => ({ value, label: value }));

/** Shows a contact how to hear an alert at night, and sends them a test. */
export function AlertSetupScreen({ route }: StackScreenProps<'AlertSetup'>) {
  const { contactLinkId, walkerName } = route.params;
  const { functions } = useServices();
  const showToast = useToast();
  const [platform, setPlatform] = useState<PhonePlatform>(
    Platform.OS === 'android' ? 'Android' : 'iPhone',
  );
  const hasOpenedTest = useAppStore('contacts', ({ followedWalkers }) =>
    followedWalkers?.some(({ id, testOpenedAt }) => id === contactLinkId && testOpenedAt),
  );
  const sendTest = useAction(
    async () => {
      await functions.call('sendTestAlert', { contactLinkId });
      showToast(strings.testSent);
    },
    { errorDisplay: 'inline' },
  );

  return (
    <FormScreen
      title={strings.title}
      trailing={<SosButton />}
      submitButton={{ label: strings.sendTest, action: sendTest, onPress: sendTest.run }}
      offlineMessage={strings.offline}
    >
      <Text color="textSecondary">{SILENT_MODE_INTRODUCTION}</Text>
      {hasOpenedTest && <Notice tone="success" message={strings.describeOpened(walkerName)} />}
      <SegmentedControl<PhonePlatform>
        label={SILENT_MODE_TITLE}
        options={PLATFORM_OPTIONS}
        value={platform}
        onChange={setPlatform}
      />
      <Card>
        {buildSilentModeSteps(walkerName)[platform].map((step, index) => (
          <View key={step} style={styles.step}>
            <Text isTabular variant="strong" color="accentText">
              {index + 1}
            </Text>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs },
  stepText: { flex: 1 },
});

import { StyleSheet, useWindowDimensions } from 'react-native';

import { ICON_BY_READINESS_ITEM } from '@/components/settings/ReadinessList';
import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { IconHalo } from '@/components/ui/IconHalo';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PERMISSION_STRINGS as strings } from '@/constants/strings/permissions';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/ui/use-action';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore } from '@/hooks/use-app-context';
import { PERMISSION_STEPS } from '@/stores/account/permission-intro-store';
import type { PermissionName } from '@/stores/permissions-store';

/** Breaks each title into two lines of similar length. */
const MAX_TITLE_WIDTH = 264;

/** Explains one permission before the system asks for it. */
export function PermissionScreen({ name }: { name: PermissionName }) {
  const requestPermission = useAppStore('permissions', (state) => state.request);
  const markExplained = useAppStore('permissionIntro', (state) => state.markExplained);
  const allow = useAction(async () => {
    await requestPermission(name);
    markExplained(name);
  });
  const { title, message, promptHint } = strings[name];
  const maxWidth = MAX_TITLE_WIDTH * useWindowDimensions().fontScale;
  useAnnouncement(title);

  return (
    <Screen
      title={strings.title}
      subtitle={strings.describeStep(PERMISSION_STEPS.indexOf(name) + 1, PERMISSION_STEPS.length)}
      trailing={<SosButton />}
      footer={
        <>
          <Button label={strings.allow} isLoading={allow.isPending} onPress={allow.run} />
          <Button label={strings.skip} variant="secondary" onPress={() => markExplained(name)} />
        </>
      }
    >
      <Stack gap={SPACING.lg} style={styles.explanation}>
        <IconHalo icon={ICON_BY_READINESS_ITEM[name]} />
        <Text role="heading" variant="title" align="center" style={{ maxWidth }}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      <Notice icon="cellphone-check" tone="warning" message={promptHint} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});

import { IntroExplanation } from '@/components/account/IntroExplanation';
import { ICON_BY_READINESS_ITEM } from '@/components/settings/ReadinessList';
import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { PERMISSION_STRINGS as strings } from '@/constants/strings/permissions';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';
import { PERMISSION_STEPS } from '@/stores/account/permission-intro-store';
import type { PermissionName } from '@/stores/permissions-store';

/** Explains one permission before the system asks for it. */
export function PermissionScreen({ name }: { name: PermissionName }) {
  const requestPermission = useAppStore('permissions', (state) => state.request);
  const markExplained = useAppStore('permissionIntro', (state) => state.markExplained);
  const allow = useAction(async () => {
    await requestPermission(name);
    markExplained(name);
  });
  const { title, message, promptHint } = strings[name];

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
      <IntroExplanation icon={ICON_BY_READINESS_ITEM[name]} title={title} message={message} />
      <Notice icon="cellphone-check" tone="warning" message={promptHint} />
    </Screen>
  );
}

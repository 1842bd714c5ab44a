import { ICON_BY_READINESS_ITEM } from '@/components/settings/ReadinessList';
import { SosButton } from '@/components/sos/SosButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { PERMISSION_STRINGS as strings } from '@/constants/strings/permissions';
import { useServices } from '@/hooks/use-app-context';
import type { PermissionName } from '@/stores/permissions-store';

import { IntroExplanation } from './IntroExplanation';

interface PermissionExplanationProps {
  name: PermissionName;
  title: string;
  subtitle?: string;
  isPending?: boolean;
  onContinue(): void;
  onDecline(): void;
}

/**
 * Explains one permission before the system prompts for it. Google Play requires a button that
 * agrees and one that declines. Apple allows only one button, which must lead to the prompt.
 */
export function PermissionExplanation({
  name,
  isPending,
  onContinue,
  onDecline,
  ...headerProps
}: PermissionExplanationProps) {
  const isAndroid = useServices().device.platform === 'android';
  return (
    <Screen
      {...headerProps}
      trailing={<SosButton />}
      footer={
        <>
          <Button
            label={isAndroid ? strings.agree : strings.continue}
            isLoading={isPending}
            onPress={onContinue}
          />
          {isAndroid && <Button label={strings.decline} variant="secondary" onPress={onDecline} />}
        </>
      }
    >
      <IntroExplanation icon={ICON_BY_READINESS_ITEM[name]} {...strings[name]} />
      <Notice icon="cellphone-check" message={strings.promptHint} />
    </Screen>
  );
}

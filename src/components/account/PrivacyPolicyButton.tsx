import { Button } from '@/components/ui/Button';
import { PRIVACY_STRINGS } from '@/constants/strings/privacy';
import { useOpenPrivacyPolicy } from '@/hooks/account/use-open-privacy-policy';

export function PrivacyPolicyButton() {
  return (
    <Button
      variant="text"
      size="compact"
      icon="open-in-new"
      label={PRIVACY_STRINGS.policy.title}
      onPress={useOpenPrivacyPolicy()}
    />
  );
}

import { Button, type ButtonProps } from '@/components/ui/Button';
import { HELP_STRINGS } from '@/constants/strings/help';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useRecentFix } from '@/hooks/help/use-recent-fix';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { formatHelpMessage } from '@/utils/format-help-message';

/** Opens the phone's composer, where the user chooses the recipient. */
export function TextSomeoneButton({ label }: Partial<Pick<ButtonProps, 'label'>>) {
  const { town } = useServices();
  const { composeText } = useMessaging();
  const { fix } = useRecentFix();
  const safeSpaceName = useAppStore('walk', ({ walk }) => walk?.destination.label);
  return (
    <Button
      variant="secondary"
      icon="message-text"
      label={label ?? (fix ? HELP_STRINGS.textPosition : HELP_STRINGS.textWithoutPosition)}
      onPress={() => composeText([], formatHelpMessage(town, fix, safeSpaceName))}
    />
  );
}

export function EmergencyCallButton() {
  const { emergencyNumber } = useServices().town.config;
  const { callPhone } = useMessaging();
  return (
    <Button
      variant="danger"
      icon="phone"
      label={HELP_STRINGS.describeCall(emergencyNumber)}
      onPress={() => callPhone(emergencyNumber)}
    />
  );
}

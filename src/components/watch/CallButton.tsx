import { Button, type ButtonVariant } from '@/components/ui/Button';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useMessaging } from '@/hooks/contacts/use-messaging';

interface CallButtonProps {
  name: string;
  phone: string;
  variant?: ButtonVariant;
}

export function CallButton({ name, phone, variant = 'secondary' }: CallButtonProps) {
  const { callPhone } = useMessaging();
  return (
    <Button
      variant={variant}
      icon="phone"
      label={WATCH_STRINGS.describeCall(name)}
      onPress={() => callPhone(phone)}
    />
  );
}

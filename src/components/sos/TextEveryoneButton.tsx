import { Button } from '@/components/ui/Button';
import { MESSAGING_STRINGS } from '@/constants/strings/messaging';
import { useMessaging } from '@/hooks/contacts/use-messaging';
import { useSosText } from '@/hooks/sos/use-sos-text';
import type { SosView } from '@/hooks/sos/use-sos-view';
import { getPhones } from '@/services/sos/sos-text';

/** A group text holds no live link, because each link is one contact's own. */
export function TextEveryoneButton({ view, isPrimary }: { view: SosView; isPrimary?: boolean }) {
  const { composeText } = useMessaging();
  const { body } = useSosText(view.isPractice);
  const phones = getPhones(view.recipients ?? []);
  if (phones.length === 0) return null;
  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      size={isPrimary ? 'regular' : 'compact'}
      icon="message-text"
      label={MESSAGING_STRINGS.textEveryone}
      onPress={() => composeText(phones, body)}
    />
  );
}

import { MIN_ALERT_INTERVAL_MS } from '@domain/sos/event-transitions';

import { Button } from '@/components/ui/Button';
import { SOS_STRINGS } from '@/constants/strings/sos';
import type { SosView } from '@/hooks/sos/use-sos-view';
import { useNow } from '@/hooks/ui/use-now';
import { useAppStore } from '@/hooks/use-app-context';

/** It is absent for a minute after each alert, while the server would delay another. */
export function AlertAgainButton({ view: { unconfirmedPress, event } }: { view: SosView }) {
  const alertAgain = useAppStore('sos', (state) => state.alertAgain);
  const now = useNow();
  const isSending = unconfirmedPress !== null;
  // The event may be unknown, and the button must still be offered.
  const isRateLimited = now - (event?.alertedAt ?? 0) < MIN_ALERT_INTERVAL_MS;
  if (isRateLimited && !isSending) return null;

  return (
    <Button
      variant="secondary"
      size="compact"
      icon="bell-ring"
      label={isSending ? SOS_STRINGS.contacts.alertingAgain : SOS_STRINGS.contacts.alertAgain}
      isLoading={isSending}
      onPress={alertAgain}
    />
  );
}

import { MIN_ALERT_INTERVAL_MS } from '@domain/sos/event-transitions';
import { SECOND_MS } from '@domain/time';

import { Button } from '@/components/ui/Button';
import { sosStrings } from '@/constants/strings/sos';
import { useAppStore } from '@/hooks/use-app-context';
import { useNow } from '@/hooks/use-now';
import type { SosView } from '@/hooks/use-sos-view';

export function AlertAgainButton({ view: { sos, event } }: { view: SosView }) {
  const alertAgain = useAppStore('sos', (state) => state.alertAgain);
  const strings = sosStrings.contacts;
  const now = useNow();
  const waitMs = Math.min(
    MIN_ALERT_INTERVAL_MS,
    (event?.alertedAt ?? 0) + MIN_ALERT_INTERVAL_MS - now,
  );
  const isUnsent = sos.unconfirmedPress !== null;
  const idleLabel =
    waitMs > 0 ? strings.alertAgainIn(Math.ceil(waitMs / SECOND_MS)) : strings.alertAgain;

  return (
    <Button
      variant="secondary"
      size="compact"
      icon="bell-ring"
      label={isUnsent ? strings.alertingAgain : idleLabel}
      isLoading={isUnsent}
      isDisabled={!isUnsent && waitMs > 0}
      onPress={alertAgain}
    />
  );
}

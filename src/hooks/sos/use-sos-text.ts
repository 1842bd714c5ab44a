import { useAppStore, useServices } from '@/hooks/use-app-context';
import { composeSosText, type SosText } from '@/services/sos/sos-text';
import { selectDisplayName } from '@/stores/account/session-selectors';

/** Returns the SOS text for the current position. The caller renders again with each fix. */
export function useSosText(isPractice: boolean): SosText {
  const services = useServices();
  const walkerName = useAppStore('session', selectDisplayName);
  const fix = useAppStore('position', (state) => state.fix);
  return composeSosText(services, { walkerName, fix, isPractice });
}

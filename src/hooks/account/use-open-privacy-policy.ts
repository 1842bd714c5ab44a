import { useAction } from '@/hooks/ui/use-action';
import { useServices } from '@/hooks/use-app-context';

/** Returns a function that opens the privacy policy in the browser. */
export function useOpenPrivacyPolicy(): () => void {
  const { device, privacyPolicyUrl } = useServices();
  return useAction(() => device.systemLinks.openUrl(privacyPolicyUrl)).run;
}

import { MESSAGING_STRINGS } from '@/constants/strings/messaging';
import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-app-context';
import { logFailure } from '@/utils/log-failure';

/** Opens the dialler or the SMS composer, and tells the user when the device cannot. */
export function useMessaging() {
  const { messaging } = useServices().device;
  const showToast = useToast();

  function reportIfUnopened(opening: Promise<boolean>, failureText: string) {
    opening.then((isOpen) => {
      if (!isOpen) showToast(failureText, 'danger');
    }, logFailure('openDiallerOrComposer'));
  }

  return {
    callPhone(phone: string) {
      reportIfUnopened(messaging.openDialler(phone), MESSAGING_STRINGS.describeCallFailure(phone));
    },
    composeText(phones: string[], body = '') {
      reportIfUnopened(messaging.openSmsComposer(phones, body), MESSAGING_STRINGS.textFailure);
    },
  };
}

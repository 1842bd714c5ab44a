import { Notice } from '@/components/ui/Notice';
import { SESSION_STRINGS } from '@/constants/strings/session';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';
import { selectIsOtherPhonePublishing } from '@/stores/account/session-selectors';

const { title, message, action } = SESSION_STRINGS.otherPhone;

/** Says that contacts get the position of the account's other phone, and offers this one. */
export function OtherPhoneNotice() {
  const isOtherPhonePublishing = useAppStore('session', selectIsOtherPhonePublishing);
  const switchPhone = useAction(useAppStore('sharing', (state) => state.switchToThisPhone));
  if (!isOtherPhonePublishing) return null;
  return (
    <Notice
      tone="warning"
      icon="cellphone-link"
      title={title}
      message={message}
      action={{
        label: action,
        isLoading: switchPhone.isPending,
        onPress: () => void switchPhone.run(),
      }}
    />
  );
}

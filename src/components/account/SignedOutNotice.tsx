import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/ui/Notice';
import { ACCOUNT_STRINGS } from '@/constants/strings/account';
import { SESSION_STRINGS } from '@/constants/strings/session';
import { useAppStore } from '@/hooks/use-app-context';
import { selectIsAccountDeleted, selectIsExpired } from '@/stores/account/session-selectors';

import { AccountDeletedNotice } from './AccountDeletedNotice';

const strings = SESSION_STRINGS.expired;

/** Explains an expired session on the SOS screen. */
export function SignedOutNotice() {
  const navigation = useNavigation();
  const isExpired = useAppStore('session', selectIsExpired);
  const isAccountDeleted = useAppStore('session', selectIsAccountDeleted);
  if (!isExpired) return null;
  if (isAccountDeleted) return <AccountDeletedNotice />;
  return (
    <Notice
      tone="danger"
      icon="account-lock"
      title={strings.noticeTitle}
      message={strings.sosMessage}
      action={{ label: ACCOUNT_STRINGS.signIn, onPress: () => navigation.navigate('SignInAgain') }}
    />
  );
}

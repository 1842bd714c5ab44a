import { Notice } from '@/components/ui/Notice';
import { SESSION_STRINGS } from '@/constants/strings/session';

export function AccountDeletedNotice() {
  const { noticeTitle, consequence } = SESSION_STRINGS.deleted;
  return <Notice tone="danger" icon="account-off" title={noticeTitle} message={consequence} />;
}

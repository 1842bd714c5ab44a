import { COMMON_STRINGS } from '@/constants/strings/common';
import { useAppStore } from '@/hooks/use-app-context';

import { Notice } from './Notice';

export function OfflineNotice({ message }: { message?: string }) {
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  if (isOnline) return null;
  return <Notice tone="offline" title={COMMON_STRINGS.offlineTitle} message={message} />;
}

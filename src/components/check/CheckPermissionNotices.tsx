import { Notice } from '@/components/ui/Notice';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { usePermissionRequest } from '@/hooks/settings/use-permission-request';
import { useAppStore } from '@/hooks/use-app-context';
import { canLocate, type PermissionName } from '@/stores/permissions-store';

const strings = CHECK_STRINGS.warnings;

export function CheckPermissionNotices() {
  const permissions = useAppStore('permissions', (state) => state);
  const requestPermission = usePermissionRequest();
  if (!permissions.isLoaded) return null;

  const renderNotice = (text: { title: string; message: string }, name: PermissionName) => (
    <Notice
      tone="warning"
      {...text}
      action={{ label: strings.turnOn, onPress: () => requestPermission(name) }}
    />
  );

  return (
    <>
      {!canLocate(permissions) && renderNotice(strings.noLocation, 'location')}
      {permissions.notifications !== 'granted' &&
        renderNotice(strings.noNotifications, 'notifications')}
    </>
  );
}

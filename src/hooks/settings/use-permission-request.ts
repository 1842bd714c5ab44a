import { useNavigation } from '@react-navigation/native';

import { useAction } from '@/hooks/ui/use-action';
import { useAppContext } from '@/hooks/use-app-context';
import type { PermissionName } from '@/stores/permissions-store';

/**
 * Returns a function that requests a permission, and shows a failure in a toast. On Android, a
 * location request opens Google Play's disclosure first. A signed-out phone collects no location.
 */
export function usePermissionRequest(): (name: PermissionName) => Promise<boolean> {
  const navigation = useNavigation();
  const { services, stores } = useAppContext();

  function isDisclosureRequired(name: 'location' | 'backgroundLocation'): boolean {
    const { foreground, background } = stores.permissions.getState().location;
    const isGranted = (name === 'location' ? foreground : background) === 'granted';
    const isSignedIn = stores.session.getState().session !== null;
    return services.device.platform === 'android' && isSignedIn && !isGranted;
  }

  return useAction(async (name: PermissionName) => {
    if (name !== 'notifications' && isDisclosureRequired(name))
      navigation.navigate('LocationDisclosure', { name });
    else await stores.permissions.getState().request(name);
  }).run;
}

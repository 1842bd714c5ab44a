import { assessReadiness, type Readiness } from '@domain/account/readiness';

import { useAppStore } from '@/hooks/use-app-context';

/** Returns null while the permissions or the contacts are still loading. */
export function useReadiness(): Readiness | null {
  const { isLoaded, location, notifications } = useAppStore('permissions', (state) => state);
  const { contacts, hasFailed } = useAppStore('contacts', (state) => state);
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const isEmailVerified = useAppStore(
    'session',
    (state) => state.session?.isEmailVerified ?? false,
  );
  const isVoiceEnabled = useAppStore('session', (state) => state.session?.user.voiceEnabled);
  const microphone = useAppStore('voice', (state) => state.permission);
  const isVoiceAvailable = useAppStore('voice', (state) => state.status !== 'unavailable');

  if (!isLoaded || (!contacts && isOnline && !hasFailed)) return null;
  return assessReadiness({
    location,
    hasNotificationPermission: notifications === 'granted',
    contacts: contacts ?? [],
    isEmailVerified,
    voice: isVoiceEnabled
      ? { hasPermission: microphone === 'granted', isAvailable: isVoiceAvailable }
      : null,
  });
}

import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';

/** The Voice SOS switch. Switching it on asks for the microphone first. */
export function useVoiceSwitch(onPermissionDenied?: () => void) {
  const isEnabled = useAppStore('session', ({ session }) => session?.user.voiceEnabled ?? false);
  const updateSettings = useAppStore('session', (state) => state.updateSettings);
  const permission = useAppStore('voice', (state) => state.permission);
  const requestPermission = useAppStore('voice', (state) => state.requestPermission);

  const { run, isPending } = useAction(async (voiceEnabled: boolean) => {
    const isAllowed = !voiceEnabled || (permission !== 'blocked' && (await requestPermission()));
    if (!isAllowed) onPermissionDenied?.();
    await updateSettings({ voiceEnabled });
  });

  return { value: isEnabled, onChange: (value: boolean) => void run(value), isDisabled: isPending };
}

import { useNavigation } from '@react-navigation/native';

import { Chip } from '@/components/ui/Chip';
import { VOICE_STRINGS } from '@/constants/strings/voice';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppStore } from '@/hooks/use-app-context';

const { indicator } = VOICE_STRINGS;
const LISTENING = { label: indicator.listening, icon: 'microphone', tone: 'success' } as const;
const STARTING = { label: indicator.starting, icon: 'microphone', tone: 'neutral' } as const;
const STOPPED = { label: indicator.notListening, icon: 'microphone-off', tone: 'danger' } as const;

/** Shown while Voice SOS is switched on. It says "listening" only while the recogniser is. */
export function VoiceIndicator() {
  const navigation = useNavigation();
  const isEnabled = useAppStore('session', ({ session }) => session?.user.voiceEnabled ?? false);
  const appearance = useAppStore('voice', ({ status, testStep }) => {
    if (testStep || status === 'off' || status === 'starting') return STARTING;
    return status === 'listening' ? LISTENING : STOPPED;
  });
  useAnnouncement(isEnabled && appearance === STOPPED ? appearance.label : null);

  if (!isEnabled) return null;
  return <Chip {...appearance} onPress={() => navigation.navigate('VoiceSettings')} />;
}

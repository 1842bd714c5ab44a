import type { WalkCue } from '@domain/navigation/walk-cues';

import type { Services } from '@/services/create-services';
import type { HapticKind } from '@/services/device';
import type { SosStore } from '@/stores/sos/sos-store';

import type { RouteSettingsStore } from './route-settings-store';

function selectHaptic(cues: readonly WalkCue[]): HapticKind | null {
  if (cues.some(({ kind }) => kind !== 'turn' && kind !== 'arrived')) return 'warning';
  return cues.some((cue) => cue.kind !== 'turn' || cue.guidance.isImminent) ? 'success' : null;
}

/** Speaks and vibrates the cues of a walk. An SOS makes no sound, so speech pauses during one. */
export function createCuePlayer(
  { device: { haptics, speechSynthesizer } }: Services,
  { routeSettings, sos }: { routeSettings: RouteSettingsStore; sos: SosStore },
  getCurrentPrompt: () => string | null,
) {
  let canSpeak = false;

  function updateSpeech() {
    const wasSpeechAllowed = canSpeak;
    canSpeak = routeSettings.getState().isSpeechEnabled && !sos.getState().isInProgress;
    if (canSpeak === wasSpeechAllowed) return;
    if (!canSpeak) return speechSynthesizer.stop();
    const prompt = getCurrentPrompt();
    if (prompt) speechSynthesizer.speak(prompt);
  }
  routeSettings.subscribe(updateSpeech);
  sos.subscribe(updateSpeech);

  return {
    playCues(cues: readonly WalkCue[], prompt: string) {
      const haptic = selectHaptic(cues);
      if (haptic) haptics.play(haptic);
      if (canSpeak) speechSynthesizer.speak(prompt);
    },
    stopSpeech() {
      if (canSpeak) speechSynthesizer.stop();
    },
  };
}

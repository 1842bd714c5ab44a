import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Guidance } from '@domain/navigation/guidance';

import { FOLLOWING_STRINGS } from '@/constants/strings/route';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { createStoredSpeechSetting, type Walk } from '@/storage/route/stored-walk';
import { formatDistance } from '@/utils/format-distance';
import { logFailure } from '@/utils/log-failure';

/** Speech starts off, because a phone that talks draws attention to someone walking alone. */
function useSpeechSetting() {
  const { storage } = useServices().device;
  const stored = useMemo(() => createStoredSpeechSetting(storage), [storage]);
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => void stored.load().then((value) => setIsEnabled(value ?? false)), [stored]);

  function toggle() {
    setIsEnabled(!isEnabled);
    stored.save(!isEnabled).catch(logFailure('Saving the speech setting'));
  }
  return { isEnabled, toggle };
}

function composeCue({ step, distanceToStepM, isImminent }: Guidance, walk: Walk): string {
  const instruction = FOLLOWING_STRINGS.composeInstruction(step, walk.destination.label);
  if (isImminent) return instruction;
  return FOLLOWING_STRINGS.composeSpokenPrompt(formatDistance(distanceToStepM), instruction);
}

/**
 * Signals each maneuver when it becomes the next one, and again with a haptic when it is imminent.
 * An SOS makes no sound, so speech pauses during one.
 */
export function useTurnCues(walk: Walk, guidance: Guidance) {
  const { haptics, speechSynthesizer } = useServices().device;
  const speech = useSpeechSetting();
  const isSosInProgress = useAppStore('sos', (state) => state.isInProgress);
  const status = useAppStore('walk', ({ progress }) => progress.status);
  const canSpeak = speech.isEnabled && !isSosInProgress;

  const playHaptic = useEffectEvent(() => {
    if (status === 'off_route') haptics.play('warning');
    if (status === 'on_route' && guidance.isImminent) haptics.play('success');
  });
  const announceCue = useEffectEvent(() => {
    if (status === 'on_route')
      AccessibilityInfo.announceForAccessibility(composeCue(guidance, walk));
  });
  const speakCue = useEffectEvent(() => {
    if (status === 'on_route') speechSynthesizer.speak(composeCue(guidance, walk));
    if (status === 'off_route') speechSynthesizer.speak(FOLLOWING_STRINGS.offRoute.title);
  });

  const cueKey = [walk.route.polyline, status, guidance.step.offsetM, guidance.isImminent].join();
  useEffect(() => {
    playHaptic();
    announceCue();
  }, [cueKey]);
  useEffect(() => {
    if (!canSpeak) return;
    speakCue();
    return () => speechSynthesizer.stop();
  }, [cueKey, canSpeak, speechSynthesizer]);

  return {
    isSpeechEnabled: speech.isEnabled,
    isSpeechAvailable: !isSosInProgress,
    toggleSpeech: speech.toggle,
  };
}

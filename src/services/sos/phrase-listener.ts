import { SECOND_MS } from '@domain/time';
import {
  detectPhrase,
  endUtterance,
  INITIAL_PHRASE_DETECTION,
} from '@domain/voice/phrase-detection';

import type { Device, SpeechFailure, Unsubscribe } from '@/services/device';
import { reportFailure } from '@/utils/log-failure';

/** `interrupted` and `unavailable` are retried. `permission_denied` is final. */
export type ListeningStatus = 'listening' | SpeechFailure;

export interface PhraseObserver {
  onStatus(status: ListeningStatus): void;
  /** Called when the phrase is heard once. */
  onFirstPhrase?(): void;
  /** Called when the phrase is heard twice within 5 s. */
  onTrigger(): void;
}

const MIN_RESTART_DELAY_MS = SECOND_MS / 4;
const MAX_RESTART_DELAY_MS = 30 * SECOND_MS;
/** A session that ends sooner counts as a failure, and one that lasts resets the backoff. */
const MIN_HEALTHY_SESSION_MS = 2 * SECOND_MS;

/** Listens for `phrase` until unsubscribed, restarting the recogniser each time it ends. */
export function listenForPhrase(
  { clock, speechRecognizer }: Pick<Device, 'clock' | 'speechRecognizer'>,
  phrase: string,
  observer: PhraseObserver,
): Unsubscribe {
  let detection = INITIAL_PHRASE_DETECTION;
  let failureCount = 0;
  let isStopped = false;
  let stopSession: Unsubscribe | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleTranscript(text: string, isFinal: boolean) {
    if (isStopped) return;
    const previousUnpairedAt = detection.unpairedAt;
    const result = detectPhrase(detection, phrase, { text, isFinal, heardAt: clock.now() });
    detection = result.detection;
    if (result.isTriggered) observer.onTrigger();
    else if (detection.unpairedAt !== previousUnpairedAt) observer.onFirstPhrase?.();
  }

  function scheduleRestart(failure: SpeechFailure | null, durationMs: number) {
    if (isStopped) return;
    clearTimeout(timer);
    detection = endUtterance(detection);
    failureCount = durationMs < MIN_HEALTHY_SESSION_MS ? failureCount + 1 : 0;
    // The brief restart after silence is not reported, but a backoff is.
    if (failure || failureCount > 1) observer.onStatus(failure ?? 'interrupted');
    if (failure === 'permission_denied') return;
    const delayMs = Math.min(MIN_RESTART_DELAY_MS * 2 ** failureCount, MAX_RESTART_DELAY_MS);
    timer = setTimeout(() => void startSession(), delayMs);
  }

  async function startSession() {
    const startedAt = clock.now();
    let hasEnded = false;
    try {
      stopSession = await speechRecognizer.startListening(phrase, {
        onTranscript: handleTranscript,
        onEnd(failure) {
          hasEnded = true;
          scheduleRestart(failure, clock.now() - startedAt);
        },
      });
    } catch (error) {
      reportFailure('startSpeechRecognition')(error);
      return scheduleRestart('unavailable', 0);
    }
    if (isStopped) return stopSession();
    if (hasEnded) return;
    // After a failure, the session must run for MIN_HEALTHY_SESSION_MS before it is reported as
    // listening.
    if (failureCount === 0) observer.onStatus('listening');
    else timer = setTimeout(() => observer.onStatus('listening'), MIN_HEALTHY_SESSION_MS);
  }

  void startSession();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopSession?.();
  };
}

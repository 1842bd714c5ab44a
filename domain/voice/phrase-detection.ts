import { SECOND_MS } from '../time';

const REQUIRED_PHRASE_COUNT = 2;
const PHRASE_WINDOW_MS = 5 * SECOND_MS;
/** No phrase can be spoken this quickly, so an identical final result within it is a duplicate. */
const DUPLICATE_FINAL_WINDOW_MS = SECOND_MS / 2;

export interface PhraseDetection {
  /** The most occurrences that any revision of the current utterance has held. */
  utterancePhraseCount: number;
  /** When an occurrence that has not yet been paired was heard. */
  unpairedAt: number | null;
  lastTranscript: Transcript | null;
}

export interface Transcript {
  text: string;
  isFinal: boolean;
  heardAt: number;
}

export const INITIAL_PHRASE_DETECTION: PhraseDetection = {
  utterancePhraseCount: 0,
  unpairedAt: null,
  lastTranscript: null,
};

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

function countOccurrences(words: string[], phraseWords: string[]): number {
  return words.filter((_, start) =>
    phraseWords.every((word, index) => words[start + index] === word),
  ).length;
}

/** Keeps an unpaired occurrence, because the recogniser may end between the two. */
export function endUtterance(detection: PhraseDetection): PhraseDetection {
  return { ...detection, utterancePhraseCount: 0 };
}

function isDuplicateFinal(previous: Transcript | null, { text, isFinal, heardAt }: Transcript) {
  if (!previous?.isFinal || !isFinal) return false;
  return previous.text === text && heardAt - previous.heardAt < DUPLICATE_FINAL_WINDOW_MS;
}

/**
 * Detects `phrase` spoken twice within 5 s. Interim transcripts repeat and revise the utterance, so
 * only an increase in the number of occurrences counts.
 */
export function detectPhrase(
  detection: PhraseDetection,
  phrase: string,
  transcript: Transcript,
): { detection: PhraseDetection; isTriggered: boolean } {
  if (isDuplicateFinal(detection.lastTranscript, transcript))
    return { detection, isTriggered: false };
  const { text, isFinal, heardAt } = transcript;
  const words = splitWords(text);
  const phraseWords = splitWords(phrase);
  const phraseCount = phraseWords.length > 0 ? countOccurrences(words, phraseWords) : 0;
  const newCount = Math.max(0, phraseCount - detection.utterancePhraseCount);
  const isPaired =
    detection.unpairedAt !== null && heardAt - detection.unpairedAt <= PHRASE_WINDOW_MS;
  const isTriggered = newCount + (isPaired ? 1 : 0) >= REQUIRED_PHRASE_COUNT;

  const unpairedAt = newCount > 0 ? heardAt : detection.unpairedAt;
  const next: PhraseDetection = {
    utterancePhraseCount: detection.utterancePhraseCount + newCount,
    unpairedAt: isTriggered ? null : unpairedAt,
    lastTranscript: transcript,
  };
  return { detection: isFinal ? endUtterance(next) : next, isTriggered };
}

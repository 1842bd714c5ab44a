import { detectPhrase, INITIAL_PHRASE_DETECTION } from '@domain/voice/phrase-detection';

const buildInterim = (heardAt: number, text: string) => ({ heardAt, text, isFinal: false });
const buildFinal = (heardAt: number, text: string) => ({ heardAt, text, isFinal: true });

/** Returns the `heardAt` of each transcript that triggered. */
function findTriggerTimes(transcripts: ReturnType<typeof buildFinal>[], phrase = 'red lantern') {
  let detection = INITIAL_PHRASE_DETECTION;
  return transcripts.flatMap((transcript) => {
    const result = detectPhrase(detection, phrase, transcript);
    detection = result.detection;
    return result.isTriggered ? [transcript.heardAt] : [];
  });
}

it.each([
  ['two utterances', [buildFinal(0, 'red lantern'), buildFinal(2_000, 'red lantern')], [2_000]],
  [
    'two utterances exactly 5 s apart',
    [buildFinal(0, 'red lantern'), buildFinal(5_000, 'red lantern')],
    [5_000],
  ],
  ['one transcript that holds both', [buildFinal(0, 'red lantern red lantern')], [0]],
  [
    'interim results only',
    [
      buildInterim(0, 'red lantern'),
      buildInterim(900, 'red lantern red'),
      buildInterim(1_400, 'red lantern red lantern'),
    ],
    [1_400],
  ],
  [
    'other words, capitals and punctuation',
    [buildFinal(0, 'Oh, a Red-Lantern! A red lantern.')],
    [0],
  ],
  [
    'the second and third of three',
    [
      buildFinal(0, 'red lantern'),
      buildFinal(8_000, 'red lantern'),
      buildFinal(9_000, 'red lantern'),
    ],
    [9_000],
  ],
  [
    'a pair whose transcript is then repeated',
    [buildInterim(0, 'red lantern red lantern'), buildFinal(700, 'red lantern red lantern')],
    [0],
  ],
])('triggers once on %s', (_name, transcripts, expectedTimes) => {
  expect(findTriggerTimes(transcripts)).toEqual(expectedTimes);
});

it.each([
  [
    'two utterances over 5 s apart',
    [buildFinal(0, 'red lantern'), buildFinal(5_001, 'red lantern')],
  ],
  [
    'one phrase that is re-emitted',
    [
      buildInterim(0, 'red lantern'),
      buildInterim(600, 'red lantern'),
      buildFinal(1_200, 'Red lantern.'),
    ],
  ],
  ['a duplicated final result', [buildFinal(0, 'red lantern'), buildFinal(20, 'red lantern')]],
  [
    'one phrase that a revision drops and restores',
    [
      buildInterim(0, 'red lantern'),
      buildInterim(300, 'read lantern'),
      buildFinal(900, 'red lantern'),
    ],
  ],
  [
    'an old phrase in a growing transcript',
    [buildInterim(0, 'red lantern'), buildInterim(60_000, 'red lantern and so on red lantern')],
  ],
  [
    'longer words that contain the phrase',
    [buildFinal(0, 'a hundred lanterns, a hundred lanterns')],
  ],
])('does not trigger on %s', (_name, transcripts) => {
  expect(findTriggerTimes(transcripts)).toEqual([]);
});

it('never triggers on a phrase with no words', () => {
  expect(findTriggerTimes([buildFinal(0, 'hello there')], '…')).toEqual([]);
});

import { detectPhrase, INITIAL_PHRASE_DETECTION } from '@domain/voice/phrase-detection';

const interim = (heardAt: number, text: string) => ({ heardAt, text, isFinal: false });
const final = (heardAt: number, text: string) => ({ heardAt, text, isFinal: true });

/** Returns the `heardAt` of each transcript that triggered. */
function findTriggerTimes(transcripts: ReturnType<typeof final>[], phrase = 'red lantern') {
  let detection = INITIAL_PHRASE_DETECTION;
  return transcripts.flatMap((transcript) => {
    const result = detectPhrase(detection, phrase, transcript);
    detection = result.detection;
    return result.isTriggered ? [transcript.heardAt] : [];
  });
}

it.each([
  ['two utterances', [final(0, 'red lantern'), final(2_000, 'red lantern')], [2_000]],
  [
    'two utterances exactly 5 s apart',
    [final(0, 'red lantern'), final(5_000, 'red lantern')],
    [5_000],
  ],
  ['one transcript that holds both', [final(0, 'red lantern red lantern')], [0]],
  [
    'interim results only',
    [
      interim(0, 'red lantern'),
      interim(900, 'red lantern red'),
      interim(1_400, 'red lantern red lantern'),
    ],
    [1_400],
  ],
  ['other words, capitals and punctuation', [final(0, 'Oh, a Red-Lantern! A red lantern.')], [0]],
  [
    'the second and third of three',
    [final(0, 'red lantern'), final(8_000, 'red lantern'), final(9_000, 'red lantern')],
    [9_000],
  ],
  [
    'a pair whose transcript is then repeated',
    [interim(0, 'red lantern red lantern'), final(700, 'red lantern red lantern')],
    [0],
  ],
])('triggers once on %s', (_name, transcripts, expectedTimes) => {
  expect(findTriggerTimes(transcripts)).toEqual(expectedTimes);
});

it.each([
  ['two utterances over 5 s apart', [final(0, 'red lantern'), final(5_001, 'red lantern')]],
  [
    'one phrase that is re-emitted',
    [interim(0, 'red lantern'), interim(600, 'red lantern'), final(1_200, 'Red lantern.')],
  ],
  ['a duplicated final result', [final(0, 'red lantern'), final(20, 'red lantern')]],
  [
    'one phrase that a revision drops and restores',
    [interim(0, 'red lantern'), interim(300, 'read lantern'), final(900, 'red lantern')],
  ],
  [
    'an old phrase in a growing transcript',
    [interim(0, 'red lantern'), interim(60_000, 'red lantern and so on red lantern')],
  ],
  ['longer words that contain the phrase', [final(0, 'a hundred lanterns, a hundred lanterns')]],
])('does not trigger on %s', (_name, transcripts) => {
  expect(findTriggerTimes(transcripts)).toEqual([]);
});

it('never triggers on a phrase with no words', () => {
  expect(findTriggerTimes([final(0, 'hello there')], '…')).toEqual([]);
});

import fc from 'fast-check';
import {HELD_OUT_TRANSCRIPTS} from '../../../test/fixtures/scouts/heldOutTranscripts';
import {
  DEVELOPMENT_TRANSCRIPTS,
  type LabelledTranscript,
} from '../../../test/fixtures/scouts/transcripts';
import {formatNotes, makeNotes, type Note} from './makeNotes';
import {formatQuantities} from './quantities';

const ALL_TRANSCRIPTS = [...DEVELOPMENT_TRANSCRIPTS, ...HELD_OUT_TRANSCRIPTS];
const FILLER_WORDS = new Set(
  'um uh erm okay so oh and right you know then also plus'.split(' '),
);

function listContentWords(text: string): string[] {
  const words =
    text
      .toLowerCase()
      .replace(/\b([ap])\.m\b/g, '$1m')
      .match(/[a-z\d']+/g) ?? [];
  return words.filter(word => !FILLER_WORDS.has(word));
}

function listTexts(transcript: string): string[] {
  return makeNotes(transcript).map(note => note.text);
}

/** Returns the fraction of expected notes whose group and text both match exactly. */
function measureAccuracy(transcripts: LabelledTranscript[]): number {
  const matches = transcripts.flatMap(({transcript, expected}) => {
    const notes = makeNotes(transcript);
    return expected.map(([group, text]) =>
      notes.some(note => note.group === group && note.text === text),
    );
  });
  return matches.filter(Boolean).length / matches.length;
}

test('matches 95% of the labelled notes in the development transcripts', () => {
  expect(measureAccuracy(DEVELOPMENT_TRANSCRIPTS)).toBeGreaterThanOrEqual(0.95);
});

test('matches 80% of the labelled notes in the held-out transcripts', () => {
  expect(measureAccuracy(HELD_OUT_TRANSCRIPTS)).toBeGreaterThanOrEqual(0.8);
});

test.each(ALL_TRANSCRIPTS)(
  'keeps every word but filler, in order, in transcript $#',
  ({transcript}) => {
    expect(listContentWords(listTexts(transcript).join(' '))).toEqual(
      listContentWords(formatQuantities(transcript)),
    );
  },
);

test('neither adds nor drops a word in any sequence of words', () => {
  const vocabulary = listContentWords(
    ALL_TRANSCRIPTS.flatMap(({expected}) =>
      expected.map(([, text]) => text),
    ).join(' '),
  ).filter(word => !/\d|^(one|three|half|what)$/.test(word));

  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...vocabulary), {maxLength: 40, size: 'max'}),
      words => {
        expect(listContentWords(listTexts(words.join(' ')).join(' '))).toEqual(
          words,
        );
      },
    ),
    {seed: 7, numRuns: 300},
  );
});

test.each([
  "we can't assume the power is safe",
  "there's no way the generator fits in the yard",
  "I'm not convinced the beam will hold",
  'under no circumstances use the red sockets',
  "don't ever put tape on the walls",
  'the genny parks fifty metres away, no closer',
  'none of the steel pipes are rated',
  'we were told not to use the lift',
  'the roof is timber so nothing heavy goes up there',
  "don't call the owner and ask for the keys",
])('keeps the negation with its statement in "%s"', transcript => {
  expect(makeNotes(transcript)).toHaveLength(1);
});

test('keeps a condition with its consequence', () => {
  expect(listTexts('if the lift is broken we need two more hands')).toEqual([
    'If the lift is broken we need 2 more hands',
  ]);
});

test('keeps "you know" where it is the verb', () => {
  expect(listTexts('do you know the gate code')).toEqual([
    'Do you know the gate code',
  ]);
});

test.each([
  'OK to drill into the beams',
  'All right-hand sockets are dead',
  "The owner won't let me see the panel",
  'Ask what else is on that circuit',
  'The nearest ER is across the river',
  'Bring the 100 Ah battery',
])('keeps the words that only resemble filler in "%s"', transcript => {
  expect(listTexts(`${transcript}.`)).toEqual([transcript]);
});

test.each([
  ['a correction', 'The beam takes 2 tonnes no wait half a ton'],
  ['a punctuated correction', 'The beam takes 2 tonnes. No wait, half a ton'],
  ['a pronoun', 'Avoid the lift. It stops between floors'],
  ['an abbreviated number', 'No. 3 dock is closed'],
  [
    'a rating and its noun',
    'Sun on lawn and far wall 20 A circuit in the hall',
  ],
])('does not split a statement at %s', (_description, transcript) => {
  expect(listTexts(transcript)).toEqual([transcript]);
});

test.each(['', ' \n', 'Um, okay. Uh...'])(
  'makes no note from %j',
  transcript => {
    expect(makeNotes(transcript)).toEqual([]);
  },
);

test.each([
  ['two hundred amp three phase', '200 A three-phase'],
  ['a two hundred three phase feed', 'a 200 three-phase feed'],
  ['two oh eight volts', '208 V'],
  ['two forty volts', '240 V'],
  ['two twenty amp circuits', '2 × 20 A circuits'],
  ['fifty six hundred kelvin', '5600 K'],
  ['two thousand five hundred watts', '2500 W'],
  ['a hundred and fifty feet', '150 ft'],
  ['twelve foot six', '12\'6"'],
  ['six feet two inches', '6\'2"'],
  ['three metres twenty', '3.20 m'],
  ['one point two five metres', '1.25 m'],
  ['a metre and a half', '1.5 m'],
  ['an eighteen k', 'an 18K'],
  ['eight by eight', '8 × 8'],
  ['at four thirty pm', 'at 4:30 pm'],
  ['the one on the left', 'the one on the left'],
  ['two hundred pounds', '200 pounds'],
  ['63 amps', '63 A'],
  ['code one two three four five', 'code 12345'],
  ['oh seven seven double oh nine hundred one two three', '07700900123'],
  ['code one two three four two hundred amps', 'code 1234 200 A'],
  ['breakers of 100 200 400 600', 'breakers of 100 200 400 600'],
  ['three quarter CTO', '3/4 CTO'],
  ['four ought feeder', '4/0 feeder'],
  ['sunset is five ten', 'sunset is 5:10'],
  ['the gate code is twelve thirty four', 'the gate code is 12 34'],
  ['rated at two fifty', 'rated at 2 50'],
  ['circuit four twenty amps', 'circuit 4 20 A'],
  ['ten fifteen feet', '10–15 ft'],
  ['a couple of hundred feet', 'a couple of hundred feet'],
  ['one fifty feet', '150 ft'],
  ['two fifty foot runs', '2 × 50 ft runs'],
])('writes "%s" as "%s"', (spoken, expected) => {
  expect(formatQuantities(spoken)).toBe(expected);
});

test('formats notes under headings in group order, with tasks as a checklist', () => {
  const notes: Note[] = [
    {group: 'toDo', text: 'Book the lift'},
    {group: 'power', text: '200 A\nthree-phase'},
  ];

  expect(formatNotes(notes, group => group)).toBe(
    '# power\n• 200 A three-phase\n# toDo\n☐ Book the lift',
  );
});

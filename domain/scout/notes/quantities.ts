import {convertNumberWords} from './numbers';

/** "Pounds" and "tons" stay as spoken: each has more than one meaning. */
const UNITS: [spoken: string, written: string][] = [
  ['amps?|amperes?', ' A'],
  ['volts?', ' V'],
  ['kilowatts?|kw', ' kW'],
  ['watts?', ' W'],
  ['kva|k v a', ' kVA'],
  ['hertz', ' Hz'],
  ['(?:degrees )?kelvin', ' K'],
  ['foot[ -]?candles?', ' fc'],
  ['lux', ' lux'],
  ['met(?:re|er)s?', ' m'],
  ['centimet(?:re|er)s?', ' cm'],
  ['millimet(?:re|er)s?', ' mm'],
  ['feet|foot', ' ft'],
  ['inch(?:es)?', '"'],
  ['kilos?|kilograms?', ' kg'],
  ['degrees?', '°'],
  ['per ?cent', '%'],
  ['k', 'K'],
  ['ks', 'Ks'],
];
const SPOKEN_UNITS = UNITS.map(([spoken]) => spoken).join('|');
const QUANTITY_PATTERN = new RegExp(
  `^[ -](?:${SPOKEN_UNITS}|tonnes?|tons?|[ap]m|o'clock|and a half)\\b`,
  'i',
);
const UNIT_RULES = UNITS.map(([spoken, written]): Rule => [
  new RegExp(`(\\d)[ -]?(?:${spoken})\\b`, 'gi'),
  `$1${written}`,
]);

/** Ratings that crews say in two parts, as in "two forty volts". Any other pair is a count and a rating. */
const TWO_PART_RATINGS: Record<string, number[]> = {
  A: [125, 225],
  V: [110, 115, 120, 208, 220, 230, 240, 277, 380, 415, 480],
  W: [150, 250, 575, 650, 750],
};
const ACRONYM_PATTERN =
  /\b(hmi|led|dmx|cto|ctb|nd|rcd|gfci|swl|dp|dop)(s?)\b(?! to\b)/gi;
const SPOKEN_DIGIT = String.raw`(?:double )?(?:\d(?:00)?|oh)\b(?![.,:]\d)`;
/** Three hundreds in a row are a list of ratings. */
const DIGIT_SEQUENCE_PATTERN = new RegExp(
  String.raw`(?<![.,:])\b(?!(?:\d00 ){3})${SPOKEN_DIGIT}(?: ${SPOKEN_DIGIT}){3,}(?! (?:${SPOKEN_UNITS})\b)`,
  'gi',
);
const HOUR = String.raw`\b(1[0-2]|[1-9])`;
const NOT_BEFORE_UNIT = String.raw`\b(?![.:]\d|["°%]| (?:[AVWK]|k?[WV]A?|[cm]?m|ft|kg|lux|fc|pounds|tons?|tonnes?)\b)`;
/** "Sunset is five ten" is a time, and "the code is five ten" is not. */
const BEFORE_TIME = String.raw`\b(?:(?<!rated |priced )(?:at|by|from|until|till|after|before)(?: about| around)?|(?:[Ss]un\w*|light|dark|dawn|dusk|[Cc]all|[Ww]rap|[Ll]unch|time|curfew|hour|(?:load|get)[ -](?:in|out))(?: [a-z']+){0,4} (?:is|about|around))`;
/** The number after one of these names it, and is no count. */
const NOT_AFTER_NUMBERED_NOUN = String.raw`(?<!\b(?:[Cc]ircuit|[Bb]reaker|[Cc]hannel|[Dd]immer|[Ff]loor|[Ll]evel|[Rr]oom|[Ss]tage|[Ss]tudio|[Nn]umber) )`;
const BEFORE_DIMENSION_END = String.raw`(?=$|[,.;]| (?:high|wide|long|deep|tall|by|to|from|off|at|in|and|the|we)\b)`;

type Rule = [pattern: RegExp, replacement: string];

const NUMBER_RULES: Rule[] = [
  [/(\d) and a half\b/gi, '$1.5'],
  [/\bhalf an? (met(?:re|er)|inch|kilo)\b/gi, '0.5 $1'],
  [/\ba (met(?:re|er)|foot) and a half\b/gi, '1.5 $1'],
  [/(\d) oh (\d)\b/gi, '$1 0$2'],
];

const NOTATION_RULES: Rule[] = [
  [/\b(?:three|3)[ -]phase\b/gi, 'three-phase'],
  [/\b([1-4]) [ao]ught\b(?! to\b)/gi, '$1/0'],
  [/\b3[ -]quarter\b/gi, '3/4'],
  [/\bsingle phase\b/gi, 'single-phase'],
  [/\bsource (?:4|four)(s?)\b/gi, 'Source Four$1'],
  [/(^|\D )m ?(8|18|40|90)(s?)\b/gi, '$1M$2$3'],
  [/\bm(8|18|40|90)(s?)\b/g, 'M$1$2'],
  [/(^| )m eighteens\b/gi, '$1M18s'],
  [/(^| )m forties\b/gi, '$1M40s'],
  [/(^| )s ?(30|60|120|360)\b/gi, '$1S$2'],
];

const COMPOUND_RULES: Rule[] = [
  [/(\d{4})K\b/g, '$1 K'],
  [/(\d) ft (\d[\d.]*)"/g, '$1\'$2"'],
  [new RegExp(`(\\d) ft (1[01]|\\d)${BEFORE_DIMENSION_END}`, 'g'), '$1\'$2"'],
  [
    new RegExp(`(^| )(\\d+) m (\\d\\d)${BEFORE_DIMENSION_END}`, 'g'),
    '$1$2.$3 m',
  ],
  [/(\d(?: [cm]?m| ft|")?) by (?=\d)(?![\d ]+[ap]m\b)/g, '$1 × '],
  [new RegExp(`${HOUR} ([0-5]\\d)(?= [ap]m\\b)`, 'gi'), '$1:$2'],
  [
    new RegExp(`(${BEFORE_TIME}) ${HOUR} ([0-5]\\d)${NOT_BEFORE_UNIT}`, 'g'),
    '$1 $2:$3',
  ],
  [
    new RegExp(
      String.raw`(^| )${NOT_AFTER_NUMBERED_NOUN}(\d\d?) (\d[\d.]*(?:K| [AW]| kW| m| ft))s?\b`,
      'g',
    ),
    '$1$2 × $3',
  ],
];

function applyRules(text: string, rules: Rule[]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Writes a code or a phone number that is spoken digit by digit as one number. */
function joinDigitSequences(text: string): string {
  return text.replace(DIGIT_SEQUENCE_PATTERN, sequence =>
    sequence
      .replace(/oh/gi, '0')
      .replace(/double (\d)/gi, '$1$1')
      .replace(/ /g, ''),
  );
}

function joinTwoPartRatings(text: string): string {
  return text.replace(
    /\b(\d) (\d\d) ([AVW])\b/g,
    (spoken, hundreds: string, rest: string, unit: string) =>
      TWO_PART_RATINGS[unit].includes(Number(hundreds + rest))
        ? `${hundreds}${rest} ${unit}`
        : spoken,
  );
}

/** Before a plural unit, "ten fifteen feet" is a range and "one fifty feet" is one length. */
function joinTwoPartLengths(text: string): string {
  return text.replace(
    new RegExp(
      String.raw`(^| )${NOT_AFTER_NUMBERED_NOUN}(\d\d?) (\d\d?)(?= (?:feet|met(?:re|er)s)\b)`,
      'g',
    ),
    (spoken, space: string, first: string, second: string) => {
      const ratio = Number(second) / Number(first);
      if (ratio > 1 && ratio <= 2) {
        return `${space}${first}–${second}`;
      }
      return first.length === 1 && second.length === 2
        ? space + first + second
        : spoken;
    },
  );
}

/** Writes quantities as crews do: "two hundred amp three phase" becomes "200 A three-phase". */
export function formatQuantities(text: string): string {
  const withDigits = joinDigitSequences(
    convertNumberWords(text, QUANTITY_PATTERN),
  );
  const withUnits = applyRules(joinTwoPartLengths(withDigits), [
    ...NUMBER_RULES,
    ...NOTATION_RULES,
    ...UNIT_RULES,
  ]);
  return applyRules(joinTwoPartRatings(withUnits), COMPOUND_RULES).replace(
    ACRONYM_PATTERN,
    (_word, acronym: string, plural: string) => acronym.toUpperCase() + plural,
  );
}

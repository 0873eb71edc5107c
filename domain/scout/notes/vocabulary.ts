import {TASK_VERBS} from './groups';

function createWordSet(...lists: (string | Iterable<string>)[]): Set<string> {
  return new Set(
    lists.flatMap(list =>
      typeof list === 'string' ? list.split(/\s+/) : [...list],
    ),
  );
}

export const DETERMINERS = createWordSet(
  'the a an our my their his her your both every all',
);

/** "It" and "they" are absent: they refer back, so their clause stays with the one before. */
export const SUBJECT_PRONOUNS = createWordSet(
  "we we'll we're we've we'd i i'll i'm i've i'd there's there'll let's someone somebody nobody everyone everybody",
);

export const REFERRING_PRONOUNS = createWordSet(
  'it they he she you that this those these there which who what where one',
);

export const NEGATIONS = createWordSet(
  `no not never nor neither none nothing nobody don't doesn't didn't can't cannot won't isn't aren't wasn't weren't shouldn't
  mustn't couldn't wouldn't haven't hasn't without`,
);

const AUXILIARY_VERBS = createWordSet(
  `is are was were has have had will can could would should must might does isn't aren't wasn't
  hasn't haven't won't can't cannot doesn't don't needs need wants want gets takes says said`,
);

/** Verbs that follow a subject. */
export const FINITE_VERBS = createWordSet(
  AUXILIARY_VERBS,
  `faces face comes come goes go sits stays stay opens closes hits rises sets drops moves holds fits
  looks seems works trips flickers flicker locks starts ends parks lives arrives take runs feeds blocks
  shuts gives leaves`,
);

export const PLURAL_VERBS = createWordSet(
  "need want face come go stay take flicker don't",
);

export const CONTRACTED_VERBS = createWordSet(
  SUBJECT_PRONOUNS,
  "it's that's they're got",
);

export const IMPERATIVE_VERBS = createWordSet(
  TASK_VERBS,
  'remember remind put use keep avoid watch swap replace hang',
);

/** These can end a statement, or take an object. */
export const PARTICLES = createWordSet(
  'outside inside up down off out past opposite',
);

export const CONDITION_WORDS = createWordSet(
  'if when once unless because since although while',
);

export const ADVERBS = createWordSet(
  'only also just still really definitely probably usually',
);

/** Words that come before the noun that they describe. */
export const MODIFIERS = createWordSet(
  `main house freight goods service loading fire front back rear side stage street north south east
  west big small old new nearest second top ground overhead existing wall ceiling roof floor dimmer
  breaker fuse power cable crew truck kitchen bedroom living dining bay morning afternoon direct
  natural golden magic location building venue site company sprinkler steel fly rigging lighting
  scissor cherry door gate key call load trim colour color smoke control passenger`,
);

/** A statement cannot end with one of these, so the words after it belong to the same statement. */
export const INCOMPLETE_ENDINGS = createWordSet(
  DETERMINERS,
  SUBJECT_PRONOUNS,
  NEGATIONS,
  AUXILIARY_VERBS,
  IMPERATIVE_VERBS,
  CONDITION_WORDS,
  `and or but so that which who where what how why whether than as then until till before after
  of to for from with at by into onto near behind above below under over between through across
  along about round around against in on is it's that's they're they you he she do did be got think thinks thought
  know knows sure say told hope guess reckon reckons doubt like means see forget maybe very please
  apparently otherwise unfortunately gonna`,
);

import maxBy from 'lodash-es/maxBy';

export const NOTE_GROUPS = [
  'lighting',
  'power',
  'rigging',
  'access',
  'daylight',
  'measurements',
  'toDo',
  'other',
] as const;

export type NoteGroup = (typeof NOTE_GROUPS)[number];

interface Topic {
  group: NoteGroup;
  /** Terms that name the topic. */
  strongPattern: RegExp;
  /** Terms that also occur in statements about other topics. */
  weakPattern: RegExp;
}

/** terms are separated by commas. Each may be a regular expression, and also matches its plural. */
function createTermPattern(terms: string): RegExp {
  return new RegExp(`\\b(?:${terms.split(/,\s+/).join('|')})(?:e?s)?\\b`, 'gi');
}

function defineTopic(
  group: NoteGroup,
  strongTerms: string,
  weakTerms: string,
): Topic {
  return {
    group,
    strongPattern: createTermPattern(strongTerms),
    weakPattern: createTermPattern(weakTerms),
  };
}

const TOPICS = [
  defineTopic(
    'daylight',
    `sun, sunlight, sunrise, sunset, sunny, daylight, natural light, morning light, skylight,
    golden hour, magic hour, dawn, dusk, overcast, (?:north|south|east|west)[ -]facing,
    (?:face|faces|facing) (?:due )?(?:north|south|east|west)\\w*, lose the light, gets dark`,
    'window, shade, shadow, cloud, sky, blind, curtain, glass, afternoon',
  ),
  defineTopic(
    'lighting',
    `light, lighting, lamp, fixture, backlight, uplight, key(?= (?:through|from|with)), practical,
    sconce, chandelier, fluorescent, fluoro, tungsten, HMI, LED(?: panel)?, fresnel, leko,
    sky ?panel, par, tube, kino, astera, titan, source four, M\\d\\d?, S\\d\\d+, [\\d.]+ ?K, gel,
    diffusion, CTO, CTB, ND, bounce, softbox, china ball, lantern, bulb, dimmer, dimmable, DMX,
    console, follow ?spot, mover, flicker, colou?r temperature, lux, fc, negative fill,
    streetlight, sodium, neon, haze, hazer`,
    'fill, flag, silk, wash, spot, look, black ?out, exposure, ambient, profile',
  ),
  defineTopic(
    'power',
    `power, panel, breaker, fuse, circuit, outlet, socket, mains, generator, genny, gennie, distro,
    tie[ -]in, cam ?loc?k, powerlock, ceeform, bates, socapex, feeder, stinger, three-phase,
    single-phase, company switch, disconnect, transformer, consumer unit, RCD, GFCI, electrical,
    voltage, batter(?:y|ie), [\\d.]+ (?:A|V|kVA|kW)`,
    'cable, supply, feed, board, phase, plug, earth, neutral, electrician, extension',
  ),
  defineTopic(
    'rigging',
    `rig, rigging, rigged, truss, grid, beam, joist, girder, rafter, pipe, batten, hang, hanging, hung,
    clamp, hoist, motor, spreader, polecat, scaffold, scaff, catwalk, fly, counterweight, condor,
    cherry picker, scissor lift, boom, menace arm, goalpost, anchor, drill, drilling, screw,
    sandbag, SWL, load[ -]bearing, fixing`,
    'point, bar, stand, steel, ceiling, rated, weight, ladder, tape, kg, mount',
  ),
  defineTopic(
    'access',
    `access, parking, park, dock, load[ -](?:in|out), loading, unload, get-in, elevator, lift, stair,
    staircase, ramp, gate, entrance, exit, permit, security, badge, door code, lockbox`,
    `door, doorway, truck, van, alley, street, road, corridor, hallway, stairwell, step, key, locked,
    code, cart, carry, driveway, lane, yard, (?:ground|top|\\w+(?:st|nd|rd|th)) floor`,
  ),
];

const STRONG_TERM_SCORE = 3;
/** The first term is usually the statement's subject. */
const FIRST_TERM_SCORE = 1.5;

export const TASK_VERBS =
  'ask call phone email text book order hire rent buy bring pack check confirm send get find chase arrange request measure talk speak tell apply'.split(
    ' ',
  );
const TASK_VERB = `(?:${TASK_VERBS.join('|')})\\b(?![ -](?:time|sheet|number|in is)\\b)`;
const TO_DO_PATTERN = new RegExp(
  `^(?:${TASK_VERB}|to[ -]do\\b)|\\b(?:remember to|remind|don't forget|do not forget|make sure|note to self)\\b` +
    `|^(?:(?:we|i|someone|somebody)(?:'ll| will)? )?(?:(?:still|also) )?(?:needs? to|ha(?:ve|s) to|got to|must|should|let's) ${TASK_VERB}`,
  'i',
);
const LENGTH_PATTERN = /\d(?: [cm]?m\b| ft\b|")|\d × \d/;
const DIMENSION_PATTERN =
  /\b(?:high|height|wide|width|long|length|deep|depth|tall|clearance|headroom|distance|throw|measures)\b|(?:\bis|\bare|'s|^ceilings?) (?:(?:about|only|maybe|roughly|around|at|just) )*\d[\d.'× ]*(?:[cm]?m\b|ft\b|")/i;

export function isTopicTerm(word: string): boolean {
  return TOPICS.some(topic => word.search(topic.strongPattern) === 0);
}

export function mentionsTopic(text: string): boolean {
  return TOPICS.some(
    topic =>
      text.search(topic.strongPattern) !== -1 ||
      text.search(topic.weakPattern) !== -1,
  );
}

export function classifyStatement(statement: string): NoteGroup {
  if (TO_DO_PATTERN.test(statement)) {
    return 'toDo';
  }
  const hasLength = LENGTH_PATTERN.test(statement);
  if (hasLength && DIMENSION_PATTERN.test(statement)) {
    return 'measurements';
  }
  const firstTermIndex = Math.min(
    ...TOPICS.map(topic => statement.search(topic.strongPattern)).filter(
      index => index !== -1,
    ),
  );
  const scores = TOPICS.map(({group, strongPattern, weakPattern}) => ({
    group,
    score:
      (statement.match(strongPattern)?.length ?? 0) * STRONG_TERM_SCORE +
      (statement.match(weakPattern)?.length ?? 0) +
      (statement.search(strongPattern) === firstTermIndex
        ? FIRST_TERM_SCORE
        : 0),
  }));
  const best = maxBy(
    scores.filter(({score}) => score > 0),
    'score',
  );
  return best?.group ?? (hasLength ? 'measurements' : 'other');
}

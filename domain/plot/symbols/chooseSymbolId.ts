import type {FixtureType} from '../../fixtures/FixtureType';

type NameRule = [pattern: RegExp, symbolId: string];

const MOVING_HEAD_RULES: NameRule[] = [
  [/profile|spot|perf/i, 'movingProfile'],
  [/wash|aura|ledbeam/i, 'movingWash'],
  [/beam|sharpy|pointe/i, 'movingBeam'],
];

// The first match wins, so specific names come before general ones.
const STATIC_RULES: NameRule[] = [
  [/haze|fog|smoke/i, 'hazer'],
  [/tube/i, 'pixelTube'],
  [/blinder/i, 'blinder2'],
  [/s360/i, 'largeSoftPanel'],
  [/panel|vortex|gemini/i, 'softPanel'],
  [/litemat|\bmat\b/i, 'ledMat'],
  [/\bhmi\b/i, 'hmi'],
  [/cyc/i, 'cyc'],
  [/fresnel/i, 'fresnel'],
  [/follow/i, 'followspot'],
  [/practical|pendant/i, 'practical'],
  [/moving|\bmac\b/i, 'movingProfile'],
];

const BAR_PATTERN = /batten|\bbar\b|strip|blade|tetra|color force/i;
const STROBE_PATTERN = /strobe|jdc|atomic/i;
const PAR_PATTERN = /par(\b|\d|nel)/i;
const PROFILE_PATTERN = /profile|spot|ellips|leko|source ?(four|4)|\bs4\b/i;
const LENS_PATTERN = /\b(10|19|26|36|50) ?(°|deg)/i;

function matchRules(rules: NameRule[], name: string): string | undefined {
  return rules.find(([pattern]) => pattern.test(name))?.[1];
}

/** Picks the built-in symbol that best suits a fixture, from its name and attributes. */
export function chooseSymbolId({
  name,
  channelDefinitions,
}: Pick<FixtureType, 'name' | 'channelDefinitions'>): string {
  const hasAttribute = (prefix: string) =>
    channelDefinitions.some(({attribute}) => attribute.startsWith(prefix));
  if (STROBE_PATTERN.test(name)) {
    return 'strobe';
  }
  if (BAR_PATTERN.test(name)) {
    return hasAttribute('Tilt') ? 'tiltingBar' : 'ledBatten';
  }
  if (hasAttribute('Pan') && hasAttribute('Tilt')) {
    const defaultId = hasAttribute('Gobo') ? 'movingProfile' : 'movingWash';
    return matchRules(MOVING_HEAD_RULES, name) ?? defaultId;
  }
  const namedId = matchRules(STATIC_RULES, name);
  if (namedId) {
    return namedId;
  }
  const isLed = hasAttribute('Color');
  if (PAR_PATTERN.test(name)) {
    return isLed ? 'ledPar' : 'par';
  }
  if (PROFILE_PATTERN.test(name)) {
    return isLed
      ? 'ledProfile'
      : `profile${LENS_PATTERN.exec(name)?.[1] ?? 36}`;
  }
  return isLed ? 'ledPar' : 'fresnel';
}

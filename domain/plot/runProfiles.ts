/** What a run can hold: fixtures hang on rigging, doors and windows sit in a wall. */
export type Mount = 'rigging' | 'wall';

interface RunProfile {
  name: string;
  drawing:
    | 'pipe'
    | 'truss'
    | 'ladder'
    | 'wall'
    | 'outline'
    | 'centerLine'
    | 'plasterLine'
    | 'dimension'
    | 'arrow';
  /** Outside width in plan. */
  widthMeters: number;
  mount?: Mount;
  /** A typical self-weight. It is a drawing default and never a rating. */
  kgPerMeter?: number;
}

function defineRigging(
  name: string,
  drawing: RunProfile['drawing'],
  size: Pick<RunProfile, 'widthMeters' | 'kgPerMeter'>,
): RunProfile {
  return {name, drawing, mount: 'rigging', ...size};
}

// prettier-ignore
const profiles = {
  box30: defineRigging('30 cm box truss', 'truss', {widthMeters: 0.29, kgPerMeter: 8}),
  pipe: defineRigging('Steel pipe', 'pipe', {widthMeters: 0.0483, kgPerMeter: 4.05}),
  scaffoldTube: defineRigging('Aluminium tube', 'pipe', {widthMeters: 0.0483, kgPerMeter: 1.7}),
  ladder30: defineRigging('30 cm ladder truss', 'ladder', {widthMeters: 0.29, kgPerMeter: 3}),
  triangle30: defineRigging('30 cm triangle truss', 'truss', {widthMeters: 0.29, kgPerMeter: 5}),
  box40: defineRigging('40 cm box truss', 'truss', {widthMeters: 0.4, kgPerMeter: 10}),
  box52: defineRigging('52 cm box truss', 'truss', {widthMeters: 0.52, kgPerMeter: 15}),
  box12Inch: defineRigging('12 in box truss', 'truss', {widthMeters: 0.305, kgPerMeter: 9}),
  box20Inch: defineRigging('20.5 in box truss', 'truss', {widthMeters: 0.521, kgPerMeter: 13}),
  preRig: defineRigging('Pre-rig truss', 'ladder', {widthMeters: 0.605, kgPerMeter: 19}),
  wall: {name: 'Wall', drawing: 'wall', widthMeters: 0.1, mount: 'wall'},
  outline: {name: 'Stage or scenery edge', drawing: 'outline', widthMeters: 0},
  centerLine: {name: 'Centre line', drawing: 'centerLine', widthMeters: 0},
  plasterLine: {name: 'Plaster line', drawing: 'plasterLine', widthMeters: 0},
  dimension: {name: 'Dimension', drawing: 'dimension', widthMeters: 0},
  dollyTrack: {name: 'Dolly track', drawing: 'ladder', widthMeters: 0.62},
  move: {name: 'Move arrow', drawing: 'arrow', widthMeters: 0},
} satisfies Record<string, RunProfile>;

export type RunProfileId = keyof typeof profiles;
export const RUN_PROFILES: Record<RunProfileId, RunProfile> = profiles;
export const RUN_PROFILE_IDS = Object.keys(profiles) as RunProfileId[];

export function isRigging({profileId}: {profileId: RunProfileId}): boolean {
  return RUN_PROFILES[profileId].mount === 'rigging';
}

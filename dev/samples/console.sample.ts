import type {
  FixtureLevels,
  Look,
  LookLevels,
  PaletteKind,
} from '../../domain/console/records';
import type {RecordBatch} from '../../domain/records/tables';
import {SAMPLE_FIXTURE_TYPES} from './sampleFixtureTypes';
import {SAMPLE_PATCH_ENTRIES, SAMPLE_SHOW} from './show.sample';

type TypeKey = keyof typeof SAMPLE_FIXTURE_TYPES;
type LevelsByType = Partial<Record<TypeKey, FixtureLevels>>;

function listEntryIds(typeKey: TypeKey): string[] {
  return SAMPLE_PATCH_ENTRIES.filter(
    entry => entry.fixtureTypeId === SAMPLE_FIXTURE_TYPES[typeKey].id,
  ).map(({id}) => id);
}

function createLevels(levelsByType: LevelsByType): LookLevels {
  return Object.fromEntries(
    Object.entries(levelsByType).flatMap(([typeKey, levels]) =>
      listEntryIds(typeKey as TypeKey).map(id => [id, levels]),
    ),
  );
}

function createColor(red: number, green: number, blue: number): FixtureLevels {
  return {
    ColorAdd_R: red,
    ColorAdd_G: green,
    ColorAdd_B: blue,
    ColorAdd_W: Math.min(red, green, blue),
    ColorSub_C: 1 - red,
    ColorSub_M: 1 - green,
    ColorSub_Y: 1 - blue,
  };
}

const COLORS = {
  Tungsten: createColor(1, 0.72, 0.42),
  Amber: createColor(1, 0.5, 0),
  Flame: createColor(1, 0.12, 0),
  Magenta: createColor(1, 0, 0.7),
  Congo: createColor(0.2, 0, 1),
  Steel: createColor(0.45, 0.75, 1),
};

function createLook(
  levelsByType: LevelsByType,
  effectIndexes: number[] = [],
): Look {
  return {
    levels: createLevels(levelsByType),
    effectIds: effectIndexes.map(index => `sample-effect-${index}`),
  };
}

const WALK_IN = createLook({
  wash: {Dimmer: 0.3, ...COLORS.Congo},
  par: {Dimmer: 0.4, ...COLORS.Amber},
});
const WARM = createLook({
  tungsten: {Dimmer: 0.7},
  wash: {Dimmer: 0.8, ...COLORS.Tungsten},
});
const NIGHT = createLook({
  profile: {Dimmer: 0.6, Gobo1: 0.18, ...COLORS.Steel},
  wash: {Dimmer: 0.5, ...COLORS.Congo},
});
const SUNSET = createLook({
  wash: {Dimmer: 1, ...COLORS.Amber},
  bar: {Dimmer: 1, ...COLORS.Flame},
  par: {Dimmer: 0.8, ...COLORS.Magenta},
});
const FINALE = createLook(
  {
    beam: {Dimmer: 1, Tilt: 0.35},
    wash: {Dimmer: 1, ...COLORS.Magenta},
    par: {Dimmer: 1, ...COLORS.Steel},
  },
  [0, 2],
);

function createPalette(name: string, kind: PaletteKind, levels: FixtureLevels) {
  return {name, kind, levels: createLevels({profile: levels, wash: levels})};
}

function addRecordFields<Fields>(kind: string, items: Fields[]) {
  return items.map((fields, sortIndex) => ({
    ...fields,
    id: `sample-${kind}-${sortIndex}`,
    updatedAt: 0,
    deletedAt: null,
    showId: SAMPLE_SHOW.id,
    sortIndex,
  }));
}

export function createSample(): RecordBatch {
  const wave = {waveform: 'sine', size: 1, spread: 1} as const;
  return {
    palettes: addRecordFields('palette', [
      ...Object.entries(COLORS).map(([name, levels]) =>
        createPalette(name, 'color', levels),
      ),
      createPalette('Downstage', 'position', {Pan: 0.5, Tilt: 0.32}),
      createPalette('Audience', 'position', {Pan: 0.5, Tilt: 0.18}),
      createPalette('Tight', 'beam', {Zoom: 0.05}),
      createPalette('Wide', 'beam', {Zoom: 0.9}),
    ]),
    presets: addRecordFields('preset', [
      {name: 'Walk-in', ...WALK_IN},
      {name: 'Warm wash', ...WARM},
      {name: 'Moonlight', ...NIGHT},
      {name: 'Sunset', ...SUNSET},
      {name: 'Finale', ...FINALE},
    ]),
    effects: addRecordFields('effect', [
      {
        ...wave,
        name: 'Par ripple',
        target: 'intensity' as const,
        cyclesPerMinute: 60,
        patchEntryIds: listEntryIds('par'),
      },
      {
        ...wave,
        name: 'Rainbow',
        target: 'color' as const,
        cyclesPerMinute: 12,
        patchEntryIds: listEntryIds('bar'),
      },
      {
        ...wave,
        name: 'Beam circle',
        target: 'position' as const,
        cyclesPerMinute: 15,
        size: 0.15,
        patchEntryIds: listEntryIds('beam'),
      },
    ]),
    cues: addRecordFields('cue', [
      {name: 'Doors', fadeSeconds: 5, ...WALK_IN},
      {name: 'House out', fadeSeconds: 3, ...createLook({})},
      {name: 'Band on', fadeSeconds: 0, ...WARM},
      {name: 'Ballad', fadeSeconds: 8, ...NIGHT},
      {name: 'Last chorus', fadeSeconds: 2.5, ...SUNSET},
      {name: 'Encore', fadeSeconds: 1, ...FINALE},
      {name: 'Walk-out', fadeSeconds: 6, ...WALK_IN},
    ]),
  };
}

import times from 'lodash-es/times';
import {
  buildFixtureType,
  type ChannelSpec,
  type FixtureTypeSpec,
} from '../../domain/fixtures/buildFixtureType';

const RGBW = ['ColorAdd_R', 'ColorAdd_G', 'ColorAdd_B', 'ColorAdd_W'];
const CMY = ['ColorSub_C', 'ColorSub_M', 'ColorSub_Y'];
const WHEEL_SLOT_SIZE = 32;

function create16BitChannel(attribute: string): ChannelSpec {
  return {attribute, byteCount: 2};
}

function createWheel(attribute: string, slotNames: string[]): ChannelSpec {
  const ranges = slotNames.map((name, index) => ({
    name,
    from: index * WHEEL_SLOT_SIZE,
    to: (index + 1) * WHEEL_SLOT_SIZE - 1,
  }));
  return {attribute, ranges};
}

function createBeam(
  beamAngleDeg: number,
  luminousFluxLumens: number,
  colorTemperatureKelvin: number,
): FixtureTypeSpec['beam'] {
  return {
    beamAngleDeg,
    fieldAngleDeg: null,
    luminousFluxLumens,
    colorTemperatureKelvin,
  };
}

const PAN_TILT = ['Pan', 'Tilt'].map(create16BitChannel);
const COLOR_WHEEL = createWheel('Color1', [
  'Open',
  'Red',
  'Amber',
  'Green',
  'Cyan',
  'Congo',
  'Magenta',
  'Half CTO',
]);
const GOBO_WHEEL = createWheel('Gobo1', [
  'Open',
  'Breakup',
  'Dots',
  'Bars',
  'Cone',
  'Swirl',
  'Window',
  'Leaves',
]);
const SHUTTER: ChannelSpec = {
  attribute: 'Shutter1',
  defaultValue: 32,
  highlightValue: 32,
  ranges: [
    {name: 'Closed', from: 0, to: 31},
    {name: 'Open', from: 32, to: 63},
    {name: 'Strobe', from: 64, to: 255},
  ],
};
const CONTROL: ChannelSpec = {
  attribute: 'Control1',
  ranges: [
    {name: 'No function', from: 0, to: 199},
    {name: 'Reset', from: 200, to: 255, isProtected: true},
  ],
};
const PROFILE_CHANNELS = [
  ...PAN_TILT,
  ...CMY,
  'Dimmer',
  SHUTTER,
  COLOR_WHEEL,
  GOBO_WHEEL,
  'Prism1',
  'Iris',
  'Zoom',
  'Focus1',
  CONTROL,
];

/** Fictional products of fictional makers. */
export const SAMPLE_FIXTURE_TYPES = {
  profile: buildFixtureType({
    id: 'sample-type-profile',
    manufacturer: 'Northbeam',
    name: 'Profile 700',
    weightKg: 28,
    powerWatts: 750,
    beam: createBeam(18, 24000, 6500),
    modes: [
      {name: 'Basic', channels: PROFILE_CHANNELS},
      {
        name: 'Extended',
        channels: [
          ...PROFILE_CHANNELS,
          'CTO',
          'Frost1',
          create16BitChannel('Gobo1Pos'),
        ],
      },
    ],
  }),
  wash: buildFixtureType({
    id: 'sample-type-wash',
    manufacturer: 'Northbeam',
    name: 'Wash 19',
    weightKg: 14.5,
    powerWatts: 450,
    beam: createBeam(32, 9500, 6500),
    modes: [
      {
        name: 'RGBW 16-bit',
        channels: [
          ...PAN_TILT,
          'Dimmer',
          ...RGBW.map(create16BitChannel),
          'Zoom',
        ],
      },
      {name: 'RGBW 8-bit', channels: [...PAN_TILT, 'Dimmer', ...RGBW, 'Zoom']},
    ],
  }),
  beam: buildFixtureType({
    id: 'sample-type-beam',
    manufacturer: 'Veltra',
    name: 'Needle 200',
    weightKg: 17,
    powerWatts: 350,
    beam: createBeam(3, 8000, 7500),
    modes: [
      {
        name: 'Standard',
        channels: [
          ...PAN_TILT,
          'Dimmer',
          SHUTTER,
          COLOR_WHEEL,
          GOBO_WHEEL,
          'Prism1',
          'Frost1',
          'Focus1',
          CONTROL,
        ],
      },
    ],
  }),
  bar: buildFixtureType({
    id: 'sample-type-bar',
    manufacturer: 'Veltra',
    name: 'Cell Bar 8',
    weightKg: 7.2,
    powerWatts: 160,
    beam: createBeam(25, 4200, 6000),
    modes: [
      {name: '8 cells', channels: times(8, () => RGBW).flat()},
      {name: '1 cell', channels: ['Dimmer', ...RGBW]},
    ],
  }),
  par: buildFixtureType({
    id: 'sample-type-par',
    manufacturer: 'Veltra',
    name: 'Quad Par 12',
    weightKg: 4.1,
    powerWatts: 120,
    beam: createBeam(22, 3100, 6000),
    modes: [
      {name: 'Standard', channels: ['Dimmer', ...RGBW, SHUTTER]},
      {name: 'RGBW', channels: RGBW},
    ],
  }),
  tungsten: buildFixtureType({
    id: 'sample-type-tungsten',
    manufacturer: 'Oakhall',
    name: 'Ellipsoidal 26°',
    weightKg: 7.5,
    powerWatts: 750,
    beam: createBeam(18, 12500, 3200),
    modes: [{name: 'Dimmer', channels: ['Dimmer']}],
  }),
  blinder: buildFixtureType({
    id: 'sample-type-blinder',
    manufacturer: 'Oakhall',
    name: 'Blinder 2',
    weightKg: 3.4,
    powerWatts: 1300,
    modes: [{name: 'Dimmer', channels: ['Dimmer']}],
  }),
  hazer: buildFixtureType({
    id: 'sample-type-hazer',
    manufacturer: 'Oakhall',
    name: 'Tour Haze',
    powerWatts: 1500,
    modes: [{name: 'Standard', channels: ['Haze1', 'Fan1']}],
  }),
};

import fc from 'fast-check';
import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {buildFixtureType} from '../../domain/fixtures/buildFixtureType';
import {createTask} from '../../domain/tasks/Task';
import {buildZip} from '../../test/builders/archives';
import {parseDmxValue} from './dmxValue';
import {readGdtf} from './readGdtf';
import {writeGdtf} from './writeGdtf';

const TWO_CELLS = `<Geometry Name="Body">
    <GeometryReference Name="A" Geometry="Cell"><Break DMXOffset="2"/><Break DMXBreak="2" DMXOffset="1"/></GeometryReference>
    <GeometryReference Name="B" Geometry="Cell"><Break DMXOffset="5"/><Break DMXBreak="2" DMXOffset="11"/></GeometryReference>
  </Geometry>
  <Geometry Name="Cell"/>`;

function readBytes(bytes: Uint8Array) {
  return readGdtf(
    createMemoryFileStore(new Map([['a.gdtf', bytes]])),
    'a.gdtf',
    createTask(),
  );
}

function readFixture({
  channels = '',
  geometries = '<Geometry Name="Body"/>',
  relations = '',
  other = '',
}) {
  const description = `<GDTF><FixtureType Name="Spot" FixtureTypeID="AB-12">
    <Geometries>${geometries}</Geometries>
    <DMXModes><DMXMode Name="Basic" Geometry="Body">
      <DMXChannels>${channels}</DMXChannels><Relations>${relations}</Relations>
    </DMXMode></DMXModes>${other}
  </FixtureType></GDTF>`;
  return readBytes(buildZip({'description.xml': description}));
}

function buildChannel(
  attribute: string,
  fields = 'Geometry="Body" Offset="1"',
  functions = '',
) {
  return `<DMXChannel ${fields}><LogicalChannel Attribute="${attribute}">${functions}</LogicalChannel></DMXChannel>`;
}

async function readDefinition(functions: string, fields = '') {
  const channels = buildChannel(
    'Beam',
    `Geometry="Body" Offset="1" ${fields}`,
    functions,
  );
  return (await readFixture({channels})).channelDefinitions[0];
}

test.each([
  ['255/1', 2, 65535],
  ['255/1s', 2, 65280],
  ['1/1', 4, 0x01010101],
  ['32768/2', 1, 128],
  ['4660/2', 3, 0x123412],
  ['None', 1, null],
])('converts the value %s to %i bytes', (text, byteCount, expected) => {
  expect(parseDmxValue(text, byteCount)).toBe(expected);
});

describe('footprints', () => {
  test('a footprint is the highest offset, whatever the gaps and order', async () => {
    const offsetLists = fc.uniqueArray(fc.integer({min: 1, max: 900}), {
      minLength: 1,
      maxLength: 4,
    });

    await fc.assert(
      fc.asyncProperty(offsetLists, async offsets => {
        const {modes} = await readFixture({
          channels: buildChannel('Pan', `Geometry="Body" Offset="${offsets}"`),
        });
        expect(modes[0].breaks).toEqual([
          {
            dmxBreak: 1,
            firstOffset: Math.min(...offsets),
            footprint: Math.max(...offsets),
          },
        ]);
      }),
      {seed: 1, numRuns: 25},
    );
  });

  test('each reference is a cell that shares one definition', async () => {
    const {modes} = await readFixture({
      geometries: TWO_CELLS,
      channels: buildChannel('Dimmer', 'Geometry="Cell" Offset="1,2"'),
    });

    expect(modes[0].channels).toMatchObject([
      {cell: 'A', offsets: [2, 3], definitionIndex: 0},
      {cell: 'B', offsets: [5, 6], definitionIndex: 0},
    ]);
  });

  test('Overwrite takes the last Break of the reference', async () => {
    const channels = buildChannel(
      'Dimmer',
      'Geometry="Cell" Offset="1" DMXBreak="Overwrite"',
    );

    const {modes} = await readFixture({geometries: TWO_CELLS, channels});

    expect(modes[0].breaks).toEqual([
      {dmxBreak: 2, firstOffset: 1, footprint: 11},
    ]);
  });

  test('a channel outside the geometry tree counts', async () => {
    const {modes} = await readFixture({
      channels: buildChannel('Fan', 'Geometry="Elsewhere" Offset="7"'),
    });

    expect(modes[0].breaks[0].footprint).toBe(7);
  });

  test('a reference cycle is refused', async () => {
    const geometries =
      '<Geometry Name="Body"><GeometryReference Name="A" Geometry="Body"/></Geometry>';

    await expect(readFixture({geometries})).rejects.toMatchObject({
      problem: {kind: 'nestingTooDeep'},
    });
  });
});

describe('virtual channels', () => {
  const virtualDimmer = buildChannel('Dimmer', 'Geometry="Cell" Offset=""');

  test.each([
    [
      'by its relation',
      'Lamp',
      '<Relation Master="Cell_Dimmer" Follower="Cell_Lamp.Lamp.Lamp 1" Type="Multiply"/>',
    ],
    ['when they are emitters with no relation', 'ColorAdd_R', ''],
  ])(
    'a virtual dimmer multiplies the channels of its own cell %s',
    async (_name, attribute, relations) => {
      const channels =
        virtualDimmer + buildChannel(attribute, 'Geometry="Cell" Offset="1"');

      const {modes} = await readFixture({
        geometries: TWO_CELLS,
        channels,
        relations,
      });

      expect(modes[0].channels.slice(2)).toMatchObject([
        {cell: 'A', offsets: [], followerIndexes: [0]},
        {cell: 'B', offsets: [], followerIndexes: [1]},
      ]);
    },
  );

  test('one that controls nothing is dropped', async () => {
    const {modes} = await readFixture({
      geometries: TWO_CELLS,
      channels: virtualDimmer,
    });

    expect(modes[0].channels).toEqual([]);
  });
});

describe('channel definitions', () => {
  const SHUTTER_FUNCTIONS = `<ChannelFunction Name="Closed" DMXFrom="0/1" Default="0/1"/>
    <ChannelFunction Name="Open" DMXFrom="20/1" Default="30/1"/>`;

  test('the default comes from the initial function', async () => {
    const definition = await readDefinition(
      SHUTTER_FUNCTIONS,
      'InitialFunction="Body_Beam.Beam.Open" Highlight="40/1"',
    );

    expect(definition).toMatchObject({defaultValue: 30, highlightValue: 40});
  });

  test('the default comes from the channel in GDTF 1.0', async () => {
    expect(
      await readDefinition('<ChannelFunction/>', 'Default="128/1"'),
    ).toMatchObject({defaultValue: 128});
  });

  test('a function runs to one below the next', async () => {
    expect((await readDefinition(SHUTTER_FUNCTIONS)).ranges).toEqual([
      {name: 'Closed', from: 0, to: 19},
      {name: 'Open', from: 20, to: 255},
    ]);
  });

  test('a set name that two functions use gains the function name', async () => {
    const {ranges} = await readDefinition(`
      <ChannelFunction Name="Strobe" DMXFrom="0/1"><ChannelSet Name="Slow" DMXFrom="0/1"/></ChannelFunction>
      <ChannelFunction Name="Pulse" DMXFrom="100/1"><ChannelSet Name="Slow" DMXFrom="100/1"/></ChannelFunction>`);

    expect(ranges.map(range => range.name)).toEqual([
      'Strobe: Slow',
      'Pulse: Slow',
    ]);
  });

  test('functions under another mode master state neither overlap nor shorten the initial one', async () => {
    const {ranges} = await readDefinition(`
      <ChannelFunction Name="Index" DMXFrom="0/1" ModeMaster="M" ModeFrom="0/1"/>
      <ChannelFunction Name="Left" DMXFrom="0/1" ModeMaster="M" ModeFrom="9/1"/>
      <ChannelFunction Name="Right" DMXFrom="128/1" ModeMaster="M" ModeFrom="9/1"/>`);

    expect(ranges).toEqual([]);
  });

  test.each([
    ['Control1', 'Motor reset', true],
    ['Control1', 'Lamp Off (5 s)', true],
    ['Control1', 'LampReset', true],
    ['PositionReset', 'Hold 3 s', true],
    ['FixtureGlobalReset', 'Unused range', false],
    ['Color1', 'Colour preset 1', false],
  ])(
    'a %s range named "%s" is protected: %s',
    async (attribute, name, expected) => {
      const {ranges} = await readDefinition(`<ChannelFunction DMXFrom="0/1"/>
      <ChannelFunction Attribute="${attribute}" DMXFrom="200/1"><ChannelSet Name="${name}" DMXFrom="200/1"/></ChannelFunction>`);

      expect(ranges).toEqual([
        {name, from: 200, to: 255, isProtected: expected || undefined},
      ]);
    },
  );

  test('the default never lies in a protected range', async () => {
    const definition = await readDefinition(
      '<ChannelFunction Attribute="FixtureGlobalReset" DMXFrom="0/1" Default="9/1"/>',
    );

    expect(definition).toMatchObject({
      defaultValue: 0,
      ranges: [{from: 1, to: 255, isProtected: true}],
    });
  });

  test.each([
    ['Gobo1', true],
    ['Gobo1PosRotate', false],
    ['ColorSub_C', false],
  ])('%s snaps: %s', async (attribute, isSnap) => {
    const {channelDefinitions} = await readFixture({
      channels: buildChannel(attribute),
    });

    expect(channelDefinitions[0].isSnap).toBe(isSnap);
  });
});

test('the id changes with the content and with nothing else', async () => {
  const readId = async (attribute: string) =>
    (await readFixture({channels: buildChannel(attribute)})).id;

  expect(await readId('Pan')).toBe(await readId('Pan'));
  expect(await readId('Pan')).not.toBe(await readId('Fan'));
});

test('zeros and editor defaults are unknown physical data', async () => {
  const fixtureType = await readFixture({
    geometries:
      '<Beam Name="Body" BeamAngle="25" FieldAngle="25" LuminousFlux="10000" ColorTemperature="6000" PowerConsumption="1000"/>',
    other:
      '<PhysicalDescriptions><Properties><Weight Value="0.000"/></Properties></PhysicalDescriptions>',
  });

  expect(fixtureType).toMatchObject({
    weightKg: null,
    powerWatts: null,
    beam: null,
  });
});

test.each([
  ['placeholder', '<ChannelFunction Attribute="Dimmer" Name=""/>', ''],
  ['placeholder', '<ChannelFunction Attribute="Dimmer1"/>', ''],
  [
    'placeholder',
    '',
    '<Revisions><Revision Text="Created from Vectorworks with default data"/></Revisions>',
  ],
  ['file', '<ChannelFunction Attribute="Dimmer" Name="Dimmer 1"/>', ''],
])('the source is %s for %s%s', async (source, functions, other) => {
  expect(
    await readFixture({
      channels: buildChannel('Dimmer', undefined, functions),
      other,
    }),
  ).toMatchObject({source});
});

test('a written fixture type reads back with the same data', async () => {
  const ranges = [
    {name: 'Fan auto', from: 10, to: 19},
    {name: 'Reset', from: 200, to: 209, isProtected: true as const},
    {name: 'Recalibrate', from: 210, to: 255, isProtected: true as const},
  ];
  const data = {
    manufacturer: 'R&B <Lights>',
    name: 'Żuraw 1.5',
    revision: 'B',
    weightKg: 12.5,
    powerWatts: 450,
    beam: {
      beamAngleDeg: 12,
      fieldAngleDeg: 20,
      luminousFluxLumens: 8000,
      colorTemperatureKelvin: null,
    },
  };
  const original = buildFixtureType({
    ...data,
    modes: [
      {
        name: ' 4 ch',
        channels: [
          {attribute: 'Pan', byteCount: 2},
          'ColorAdd_R',
          {attribute: 'Control1', isSnap: true, ranges},
        ],
      },
    ],
  });

  expect(await readBytes(writeGdtf(original))).toMatchObject({
    ...data,
    source: 'file',
    modes: original.modes,
    channelDefinitions: original.channelDefinitions,
  });
});

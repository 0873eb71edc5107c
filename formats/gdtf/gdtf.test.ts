import fc from 'fast-check';
import {buildFixtureType} from '../../domain/fixtures/buildFixtureType';
import {
  buildChannelXml,
  readGdtfBytes,
  readGdtfParts,
} from '../../test/builders/gdtf';
import {writeGdtf} from './writeGdtf';

const TWO_CELLS = `<Geometry Name="Body">
    <GeometryReference Name="A" Geometry="Cell"><Break DMXOffset="2"/><Break DMXBreak="2" DMXOffset="1"/></GeometryReference>
    <GeometryReference Name="B" Geometry="Cell"><Break DMXOffset="5"/><Break DMXBreak="2" DMXOffset="11"/></GeometryReference>
  </Geometry>
  <Geometry Name="Cell"/>`;

describe('footprints', () => {
  test('a footprint is the highest offset, whatever the gaps and order', async () => {
    const offsetLists = fc.uniqueArray(fc.integer({min: 1, max: 900}), {
      minLength: 1,
      maxLength: 4,
    });

    await fc.assert(
      fc.asyncProperty(offsetLists, async offsets => {
        const {modes} = await readGdtfParts({
          channels: buildChannelXml(
            'Pan',
            `Geometry="Body" Offset="${offsets}"`,
          ),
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
    const {modes} = await readGdtfParts({
      geometries: TWO_CELLS,
      channels: buildChannelXml('Dimmer', 'Geometry="Cell" Offset="1,2"'),
    });

    expect(modes[0].channels).toMatchObject([
      {cell: 'A', offsets: [2, 3], definitionIndex: 0},
      {cell: 'B', offsets: [5, 6], definitionIndex: 0},
    ]);
  });

  test('Overwrite takes the last Break of the reference', async () => {
    const channels = buildChannelXml(
      'Dimmer',
      'Geometry="Cell" Offset="1" DMXBreak="Overwrite"',
    );

    const {modes} = await readGdtfParts({geometries: TWO_CELLS, channels});

    expect(modes[0].breaks).toEqual([
      {dmxBreak: 2, firstOffset: 1, footprint: 11},
    ]);
  });

  test('a channel outside the geometry tree counts', async () => {
    const {modes} = await readGdtfParts({
      channels: buildChannelXml('Fan', 'Geometry="Elsewhere" Offset="7"'),
    });

    expect(modes[0].breaks[0].footprint).toBe(7);
  });

  test.each([
    [7, 3],
    [2, undefined],
  ])(
    'a channel outside the tree at offset %i gives the strict footprint %p',
    async (offset, expected) => {
      const {modes} = await readGdtfParts({
        channels:
          buildChannelXml('Dimmer', 'Geometry="Body" Offset="3"') +
          buildChannelXml('Fan', `Geometry="Elsewhere" Offset="${offset}"`),
      });

      expect(modes[0].strictFootprint).toBe(expected);
    },
  );

  test('a reference cycle is refused', async () => {
    const geometries =
      '<Geometry Name="Body"><GeometryReference Name="A" Geometry="Body"/></Geometry>';

    await expect(readGdtfParts({geometries})).rejects.toMatchObject({
      problem: {kind: 'nestingTooDeep'},
    });
  });
});

describe('virtual channels', () => {
  const virtualDimmer = buildChannelXml('Dimmer', 'Geometry="Cell" Offset=""');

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
        virtualDimmer +
        buildChannelXml(attribute, 'Geometry="Cell" Offset="1"');

      const {modes} = await readGdtfParts({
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
    const {modes} = await readGdtfParts({
      geometries: TWO_CELLS,
      channels: virtualDimmer,
    });

    expect(modes[0].channels).toEqual([]);
  });
});

test('the id changes with the content and with nothing else', async () => {
  const readId = async (attribute: string) =>
    (await readGdtfParts({channels: buildChannelXml(attribute)})).id;

  expect(await readId('Pan')).toBe(await readId('Pan'));
  expect(await readId('Pan')).not.toBe(await readId('Fan'));
});

test('zeros and editor defaults are unknown physical data', async () => {
  const fixtureType = await readGdtfParts({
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
    await readGdtfParts({
      channels: buildChannelXml('Dimmer', undefined, functions),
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

  expect(await readGdtfBytes(writeGdtf(original))).toMatchObject({
    ...data,
    source: 'file',
    modes: original.modes,
    channelDefinitions: original.channelDefinitions,
  });
});

import {buildChannelXml, readGdtfParts} from '../../test/builders/gdtf';
import {parseDmxValue} from './dmxValue';

async function readDefinition(functions: string, fields = '') {
  const channels = buildChannelXml(
    'Beam',
    `Geometry="Body" Offset="1" ${fields}`,
    functions,
  );
  return (await readGdtfParts({channels})).channelDefinitions[0];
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
    const {channelDefinitions} = await readGdtfParts({
      channels: buildChannelXml(attribute),
    });

    expect(channelDefinitions[0].isSnap).toBe(isSnap);
  });
});

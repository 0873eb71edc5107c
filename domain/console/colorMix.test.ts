import {buildFixtureType, type ChannelSpec} from '../fixtures/buildFixtureType';
import {
  convertHueToRgb,
  convertRgbToHue,
  getColorLevels,
  getWhiteLevels,
} from './colorMix';
import {getModeLayout} from './ModeLayout';

const RGB = ['ColorAdd_R', 'ColorAdd_G', 'ColorAdd_B'];

function buildLayout(channels: ChannelSpec[]) {
  const type = buildFixtureType({name: 'Test', modes: [{name: '', channels}]});
  return getModeLayout(type, type.modes[0]);
}

test('converts a hue of 210° to azure', () => {
  expect(convertHueToRgb(210 / 360, 1)).toEqual([0, 0.5, 1]);
});

test('converts azure to a hue of 210°', () => {
  expect(convertRgbToHue([0, 0.5, 1])).toEqual({hue: 210 / 360, saturation: 1});
});

test('gives white the unsaturated part, and turns other emitters off', () => {
  const layout = buildLayout([...RGB, 'ColorAdd_W', 'ColorAdd_RY']);

  expect(getColorLevels(layout, [1, 0.5, 0.25])).toEqual({
    ColorAdd_R: 1,
    ColorAdd_G: 0.5,
    ColorAdd_B: 0.25,
    ColorAdd_W: 0.25,
    ColorAdd_RY: 0,
  });
});

test('mixes red from magenta and yellow', () => {
  const layout = buildLayout(['ColorSub_C', 'ColorSub_M', 'ColorSub_Y']);

  expect(getColorLevels(layout, [1, 0, 0])).toEqual({
    ColorSub_C: 0,
    ColorSub_M: 1,
    ColorSub_Y: 1,
  });
});

test('leaves a white-only fixture alone when a color is picked', () => {
  expect(
    getColorLevels(buildLayout(['ColorAdd_WW', 'ColorAdd_CW']), [1, 0, 0]),
  ).toEqual({});
});

test('interpolates a color temperature between the named ranges', () => {
  const ranges = [
    {name: '8000K', from: 0, to: 0},
    {name: '3000 K', from: 255, to: 255},
  ];
  const layout = buildLayout([{attribute: 'CTC', ranges}]);

  expect(getWhiteLevels(layout, 4000).CTC).toBeCloseTo(0.8);
});

test('uses only the warm emitter at 2700 K', () => {
  const layout = buildLayout(['ColorAdd_WW', 'ColorAdd_CW']);

  expect(getWhiteLevels(layout, 2700)).toEqual({
    ColorAdd_WW: 1,
    ColorAdd_CW: 0,
  });
});

test('mixes a white on a fixture with no temperature control', () => {
  expect(Object.values(getWhiteLevels(buildLayout(RGB), 2700))).toEqual([
    1, 0.66, 0.34,
  ]);
});

import {SAMPLE_IES_TEXT} from '../../samples/sampleIes';
import {createScene, fillField, type Scene, type Step} from '../Scene';

function importIesText(text: string): Step[] {
  const file = {name: 'Fresnel 650.ies', bytes: Buffer.from(text)};
  return [
    /^Photometrics/,
    'Profiles',
    'Add profile',
    ({pickFile}) => pickFile(/^Import an IES file/, file),
  ];
}

const PROFILE_STEPS = [
  /^Photometrics/,
  'Profiles',
  fillField('Search fixtures', 'source four 26 750 cosine'),
  /^ETC Source Four 26/,
];

export const scenes: Scene[] = [
  createScene('dip', [
    /^DIP/,
    fillField('Address', '37'),
    fillField('Footprint', '12'),
  ]),
  createScene('dip-upside-down', [
    /^DIP/,
    '10 switches',
    'Upside down',
    fillField('Address', '600'),
  ]),
  createScene('cct-convert', [/^Colour Temp/, fillField('Kelvin', '3200')]),
  createScene('cct-out-of-range', [/^Colour Temp/, fillField('Kelvin', '0')]),
  createScene('cct-find-gel', [
    /^Colour Temp/,
    'Find gel',
    fillField('Target', '4600'),
  ]),
  createScene('cct-gel-picker', [/^Colour Temp/, 'Stack', 'Add gel']),
  createScene('cct-stack', [/^Colour Temp/, 'Find gel', /^L201/]),

  createScene('photometrics-solver', [/^Photometrics/]),
  createScene('photometrics-inclined', [
    ...PROFILE_STEPS,
    'Use in solver',
    'Distance',
    fillField('Incidence', '45'),
  ]),
  createScene('photometrics-falloff', [
    /^Photometrics/,
    ({screen}) => screen.getByText('10 m').scrollIntoViewIfNeeded(),
  ]),
  createScene('photometrics-profiles', [/^Photometrics/, 'Profiles']),
  createScene('photometrics-profile', PROFILE_STEPS),
  createScene('photometrics-compare', [
    ...PROFILE_STEPS,
    'Compare',
    'Second fixture',
    fillField('Search fixtures', 'par64 mfl'),
    /^GE Lighting/,
  ]),
  createScene('photometrics-readings', [
    /^Photometrics/,
    'Profiles',
    'Add profile',
    /^Enter meter/,
    'Add reading',
  ]),
  createScene('photometrics-modifiers', [
    /^Photometrics/,
    'Modifiers',
    'Add modifier',
    /^L202/,
    'Add modifier',
    fillField('Name or number', '216'),
    /^L216/,
  ]),
  createScene('photometrics-invalid', [
    /^Photometrics/,
    fillField('Throw', '0'),
  ]),
  createScene('photometrics-camera', [
    /^Photometrics/,
    'Distance',
    ({screen}) =>
      screen.getByText(/^Incident constant/).scrollIntoViewIfNeeded(),
  ]),
  createScene('photometrics-compare-empty', [
    /^Photometrics/,
    'Profiles',
    'Compare two',
  ]),
  createScene('photometrics-custom-modifier', [
    /^Photometrics/,
    'Modifiers',
    'New custom',
  ]),
  createScene('photometrics-ies', importIesText(SAMPLE_IES_TEXT)),
  createScene(
    'photometrics-ies-error',
    importIesText(SAMPLE_IES_TEXT.slice(0, -20)),
  ),
];

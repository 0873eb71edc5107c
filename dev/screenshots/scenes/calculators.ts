import type {Preview} from '../../browser/openPreview';
import type {Scene} from '../Scene';

/** A name is tapped; a function does anything else. */
type Step = string | RegExp | ((preview: Preview) => Promise<unknown>);

function createScene(
  name: string,
  steps: Step[],
  query?: Scene['query'],
): Scene {
  return {
    name,
    query,
    async prepare(preview) {
      for (const step of steps) {
        await (typeof step === 'function' ? step(preview) : preview.tap(step));
      }
    },
  };
}

function fillField(label: string, text: string): Step {
  return preview => preview.fillField(label, text);
}

function waitForText(text: string): Step {
  return ({screen}) => screen.getByText(text).first().waitFor();
}

const JAM_STEPS = [
  /^Timecode/,
  'Jam',
  'Jam to input',
  waitForText('running free'),
];

export const scenes: Scene[] = [
  createScene('timecode-generate', [/^Timecode/]),
  createScene('timecode-sending', [/^Timecode/, 'Start']),
  createScene('timecode-speaker-warning', [/^Timecode/, 'Start'], {
    audioOutput: 'builtIn',
  }),
  createScene('timecode-no-signal', [/^Timecode/, 'Receive'], {
    timecodeSource: 'none',
  }),
  createScene('timecode-receive', [
    /^Timecode/,
    'Receive',
    waitForText('Locked'),
  ]),
  createScene('timecode-jam', JAM_STEPS),
  createScene('timecode-full-screen', [...JAM_STEPS, 'Full screen']),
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
    'Find a gel',
    fillField('Target', '4600'),
  ]),
  createScene('cct-gel-picker', [/^Colour Temp/, 'Stack gels', 'Add gel']),
  createScene('cct-stack', [/^Colour Temp/, 'Find a gel', /^L201/]),
];

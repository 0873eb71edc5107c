import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  FRAME_RATES,
  getFramesPerSecond,
  type FrameRate,
} from '../../../domain/timecode/frameRates';
import {createLtcSamples} from '../../timecode/signals';

const buildDirectory = mkdtempSync(path.join(tmpdir(), 'libltc-'));
const decoderPath = path.join(buildDirectory, 'decode');

beforeAll(() => {
  execFileSync('gcc', [
    path.join(__dirname, 'decode.c'),
    '-lltc',
    '-o',
    decoderPath,
  ]);
});

afterAll(() => rmSync(buildDirectory, {recursive: true}));

const padField = (value: number) => String(value).padStart(2, '0');

/** From 23:59:59 to the end of 00:01:00, which covers midnight and a dropped minute. */
function listExpectedLabels({labelCount, isDropFrame}: FrameRate): string[] {
  const seconds = [
    '23:59:59',
    ...Array.from({length: 60}, (_, second) => `00:00:${padField(second)}`),
    '00:01:00',
  ];
  return seconds
    .flatMap(second =>
      Array.from(
        {length: labelCount},
        (_, frame) => `${second}${isDropFrame ? ';' : ':'}${padField(frame)}`,
      ),
    )
    .filter(label => label !== '00:01:00;00' && label !== '00:01:00;01');
}

describe.each([44100, 48000])('at %i Hz', sampleRate => {
  test.each(Object.values(FRAME_RATES))(
    'libltc reads every generated frame at $name fps',
    frameRate => {
      const expectedLabels = listExpectedLabels(frameRate);
      const framesPerSecond = getFramesPerSecond(frameRate);
      const samples = createLtcSamples({
        rateName: frameRate.name,
        sampleRate,
        start: '23:59:59:00',
        userBits: 0x1234abcd,
        durationSeconds: (expectedLabels.length + 0.5) / framesPerSecond,
      });

      const output = execFileSync(
        decoderPath,
        [String(Math.round(sampleRate / framesPerSecond))],
        {
          input: new Uint8Array(samples.map(sample => sample / 4).buffer),
          encoding: 'utf8',
        },
      );

      expect(output.trim().split('\n')).toEqual(
        expectedLabels.map(label => `${label} 1234abcd`),
      );
    },
  );
});

import {writeWav} from '../../formats/wav/writeWav';
import {createLtcSamples, SAMPLE_RATE} from '../../test/timecode/signals';
import {inspector} from './inspectors/ltc';

const CHANNEL_COUNT_OFFSET = 22;

test.each([0, 1])(
  'reads timecode from channel %i of a stereo recording',
  channelIndex => {
    const samples = createLtcSamples();
    const interleavedSamples = new Float32Array(2 * samples.length);
    samples.forEach((sample, index) => {
      interleavedSamples[2 * index + channelIndex] = sample;
    });
    const bytes = writeWav(interleavedSamples, SAMPLE_RATE);
    bytes[CHANNEL_COUNT_OFFSET] = 2;

    expect(inspector.read({name: 'stereo.wav', bytes}).frames).toHaveLength(25);
  },
);

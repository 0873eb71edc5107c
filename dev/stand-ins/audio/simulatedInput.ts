import {FRAME_RATES} from '../../../domain/timecode/frameRates';
import {renderLtc} from '../../../domain/timecode/ltc/renderLtc';
import {getTimeOfDayPosition} from '../../../domain/timecode/timecode';
import type {
  AudioStream,
  InputListener,
} from '../../../services/audio/AudioStreams';
import type {Clock} from '../../../services/device';
import {defineControl} from '../../preview/controls';

const SAMPLE_RATE = 48000;
const DELIVERY_INTERVAL_MS = 20;
const USER_BITS = 0x27010900;
const SIGNAL_GAIN = 0.2;
const NOISE_GAIN = 0.002;

const sourceControl = defineControl({
  name: 'timecodeSource',
  label: 'Incoming timecode',
  values: ['29.97DF', '25', '23.976', 'none'],
});

/** Delivers time-of-day LTC as audio, which the app then decodes. */
export function openSimulatedInput(
  clock: Clock,
  listener: InputListener,
): AudioStream {
  const startDate = new Date(clock.getTimeMs());
  const startTimeMs = clock.getMonotonicTimeMs();
  let sampleIndex = 0;

  const timer = setInterval(() => {
    const endIndex = Math.floor(
      ((clock.getMonotonicTimeMs() - startTimeMs) / 1000) * SAMPLE_RATE,
    );
    const samples = new Float32Array(endIndex - sampleIndex);
    const source = sourceControl.getValue();
    if (source !== 'none') {
      const frameRate = FRAME_RATES[source];
      const startFramePosition = getTimeOfDayPosition(startDate, frameRate);
      renderLtc(
        {
          frameRate,
          sampleRate: SAMPLE_RATE,
          userBits: USER_BITS,
          startFramePosition,
        },
        sampleIndex,
        samples,
      );
    }
    sampleIndex = endIndex;
    listener.onSamples(
      [
        samples.map(
          sample => SIGNAL_GAIN * sample + NOISE_GAIN * (Math.random() - 0.5),
        ),
      ],
      SAMPLE_RATE,
    );
  }, DELIVERY_INTERVAL_MS);
  return {close: () => clearInterval(timer)};
}

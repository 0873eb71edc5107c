import maxBy from 'lodash-es/maxBy';
import {LtcDecoder} from '../../../domain/timecode/ltc/LtcDecoder';
import {formatTimecode} from '../../../domain/timecode/timecodeText';
import {isWav, readWav} from '../../../formats/wav/readWav';
import type {Inspector} from '../Inspector';

function decodeChannel(samples: Float32Array, sampleRate: number) {
  const decoder = new LtcDecoder(sampleRate);
  const frames = decoder
    .decodeSamples(samples)
    .map(frame => formatTimecode(frame.timecode, frame));
  return {frameRate: decoder.getMotion()?.frameRate.name ?? null, frames};
}

export const inspector = {
  canRead: ({bytes}) => isWav(bytes),
  /** Reports the channel with the most frames. */
  read({bytes}) {
    const {sampleRate, channels} = readWav(bytes);
    const results = channels.map(samples => decodeChannel(samples, sampleRate));
    return maxBy(results, ({frames}) => frames.length)!;
  },
} satisfies Inspector;

import type {AudioServices} from '../../../services/audio';
import {createFakeAudioStreams} from './FakeAudioStreams';

export function createAudioFakes() {
  return {audioStreams: createFakeAudioStreams()} satisfies AudioServices;
}

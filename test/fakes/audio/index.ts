import type {AudioServices} from '../../../services/audio';
import type {CoreServices} from '../../../services/CoreServices';
import {createFakeAudioStreams} from './FakeAudioStreams';

export function createAudioFakes(_core: CoreServices) {
  return {audioStreams: createFakeAudioStreams()} satisfies AudioServices;
}

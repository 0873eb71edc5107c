import type {AudioStreams} from './AudioStreams';

export interface AudioServices {
  audioStreams: AudioStreams;
}

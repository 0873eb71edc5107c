import type {AudioServices} from '../../services/audio';
import type {CoreServices} from '../../services/CoreServices';
import {getRoute, onRouteChange} from './audioRoute';
import {openInput} from './openInput';
import {openOutput} from './openOutput';

export function createAudioServices(_core: CoreServices): AudioServices {
  return {audioStreams: {getRoute, onRouteChange, openInput, openOutput}};
}

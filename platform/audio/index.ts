import type {AudioServices} from '../../services/audio';
import {getRoute, onRouteChange} from './audioRoute';
import {openInput} from './openInput';
import {openOutput} from './openOutput';

export function createAudioServices(): AudioServices {
  return {audioStreams: {getRoute, onRouteChange, openInput, openOutput}};
}

import {Platform} from 'react-native';
import {createEmitter, type Emitter} from '../../../domain/events/Observable';

export const becomingNoisy = createEmitter();
export const devicesChanged = createEmitter();

let isObserving = false;

function createNativeEvent(emitter: Emitter<void>) {
  return (listener: () => void) => ({
    remove: emitter.subscribe(() => isObserving && listener()),
  });
}

const nativeModule = {
  startObserving() {
    isObserving = true;
  },
  onBecomingNoisy: createNativeEvent(becomingNoisy),
  onDevicesChanged: createNativeEvent(devicesChanged),
};

/** Replaces @trimheight/audio-route, whose default export is null on iOS. */
export const audioRouteModule = {
  __esModule: true,
  get default() {
    return Platform.OS === 'android' ? nativeModule : null;
  },
};

import type {AudioServices} from '../../../services/audio';
import type {AudioStreams} from '../../../services/audio/AudioStreams';
import type {CoreServices} from '../../../services/CoreServices';
import {defineControl} from '../../preview/controls';
import {openSimulatedInput} from './simulatedInput';

const outputControl = defineControl({
  name: 'audioOutput',
  label: 'Audio output',
  values: ['wired', 'builtIn', 'wireless'],
});

/** Makes no sound. Choosing another output in the panel acts as pulling the cable. */
const openSilentOutput: AudioStreams['openOutput'] = listener => {
  const close = outputControl.subscribe(() => {
    close();
    listener.onStop({reason: 'disconnected'});
  });
  listener.onStart(0);
  return {close, setGain() {}};
};

export function createAudioStandIns({clock}: CoreServices): AudioServices {
  return {
    audioStreams: {
      getRoute: async () => ({input: 'usb', output: outputControl.getValue()}),
      onRouteChange: outputControl.subscribe,
      openInput: listener => openSimulatedInput(clock, listener),
      openOutput: openSilentOutput,
    },
  };
}

// The state behind audioApi.ts. Tests read it and drive it.

export type Listener = (event: never) => void;

interface DeviceInfo {
  id: string;
  name: string;
  category: string;
}

function createDeviceState() {
  return {
    sampleRate: 48000,
    sessionOptions: {iosCategory: 'playback'} as {
      iosCategory?: string;
      iosMode?: string;
    },
    isSessionActive: false,
    isObservingInterruptions: false,
    /** Makes session activation reject, as during a phone call. */
    activationError: null as Error | null,
    /** Makes a recorder's start resolve to an error result. */
    recorderStartError: null as string | null,
    /** What a recorder with file output reports when it stops. size is in MB. */
    recordedFile: {
      paths: ['file:///cache/AudioAPI/recording.wav'],
      size: 0.03,
      duration: 1,
    },
    devicesInfo: {
      availableInputs: [] as DeviceInfo[],
      availableOutputs: [] as DeviceInfo[],
      currentInputs: [] as DeviceInfo[],
      currentOutputs: [] as DeviceInfo[],
    },
    listeners: new Set<{name: string; listener: Listener}>(),
  };
}

export const audioDevice = createDeviceState();

export function resetAudioDevice(): void {
  Object.assign(audioDevice, createDeviceState());
}

export function emitSystemEvent(
  name: 'interruption' | 'routeChange',
  event: object,
): void {
  if (name === 'interruption' && !audioDevice.isObservingInterruptions) {
    return;
  }
  [...audioDevice.listeners]
    .filter(entry => entry.name === name)
    .forEach(({listener}) => listener(event as never));
}

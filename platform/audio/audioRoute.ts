import NativeAudioRoute from '@trimheight/audio-route';
import {Platform} from 'react-native';
import {AudioManager, type AudioDeviceList} from 'react-native-audio-api';
import type {Unsubscribe} from '../../domain/events/Observable';
import type {AudioPort, AudioRoute} from '../../services/audio/AudioStreams';

// The library reports an AVAudioSession.Port value on iOS. On Android it reports
// a name, or "Other (n)" with the AudioDeviceInfo type.
const PORT_CATEGORIES: [AudioPort, string[]][] = [
  // Android types: 11 USB_DEVICE, 12 USB_ACCESSORY, 22 USB_HEADSET.
  ['usb', ['USBAudio', 'Other (11)', 'Other (12)', 'Other (22)']],
  // Android types: 5 LINE_ANALOG, 6 LINE_DIGITAL, 9 HDMI, 19 AUX_LINE.
  [
    'wired',
    [
      'Headphones',
      'LineIn',
      'LineOut',
      'MicrophoneWired',
      'HDMIOutput',
      'Wired Headset',
      'Wired Headphones',
      'Other (5)',
      'Other (6)',
      'Other (9)',
      'Other (19)',
    ],
  ],
  [
    'wireless',
    [
      'AirPlay',
      'BluetoothA2DPOutput',
      'BluetoothHFP',
      'BluetoothLE',
      'Bluetooth A2DP',
    ],
  ],
];

/** An unknown device counts as built in, so that the speaker warning is never skipped. */
function findPort(devices: AudioDeviceList): AudioPort {
  const match = PORT_CATEGORIES.find(([, categories]) =>
    devices.some(({category}) => categories.includes(category)),
  );
  return match?.[0] ?? 'builtIn';
}

export async function getRoute(): Promise<AudioRoute> {
  const devices = await AudioManager.getDevicesInfo();
  // Android reports no current route, and prefers any external device to its own.
  return Platform.OS === 'ios'
    ? {
        input: findPort(devices.currentInputs),
        output: findPort(devices.currentOutputs),
      }
    : {
        input: findPort(devices.availableInputs),
        output: findPort(devices.availableOutputs),
      };
}

// The library emits routeChange only on iOS, and NativeAudioRoute exists only on Android.

export function onRouteChange(listener: () => void): Unsubscribe {
  const subscription =
    NativeAudioRoute?.onDevicesChanged(listener) ??
    AudioManager.addSystemEventListener('routeChange', listener);
  NativeAudioRoute?.startObserving();
  return () => subscription.remove();
}

export function onInputPortChange(listener: () => void): Unsubscribe {
  const initialRoute = getRoute();
  return onRouteChange(async () => {
    const [initial, current] = await Promise.all([initialRoute, getRoute()]);
    if (current.input !== initial.input) {
      listener();
    }
  });
}

export function onOutputDisconnected(listener: () => void): Unsubscribe {
  const subscription =
    NativeAudioRoute?.onBecomingNoisy(listener) ??
    AudioManager.addSystemEventListener('routeChange', ({reason}) => {
      if (reason === 'OldDeviceUnavailable') {
        listener();
      }
    });
  NativeAudioRoute?.startObserving();
  return () => subscription.remove();
}

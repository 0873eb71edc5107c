import {AudioManager, type SessionOptions} from 'react-native-audio-api';

/** `measurement` records and plays without gain control or other processing. */
export type AudioPurpose = 'measurement' | 'recording' | 'playback';

const SESSION_OPTIONS: Record<AudioPurpose, SessionOptions> = {
  measurement: {
    iosCategory: 'playAndRecord',
    iosMode: 'measurement',
  },
  recording: {
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['defaultToSpeaker'],
  },
  playback: {iosCategory: 'playback', iosMode: 'default'},
};

/** Each purpose's options also serve the purposes after it. */
const PURPOSES_BY_PRIORITY = ['measurement', 'recording', 'playback'] as const;

interface AudioSession {
  /** Call it after the recorder or context has stopped. A second call does nothing. */
  close(): Promise<void>;
}

// The OS gives the app one session, which all open holders share.
const holders = new Set<{purpose: AudioPurpose}>();

function getActivePurpose(): AudioPurpose | undefined {
  return PURPOSES_BY_PRIORITY.find(purpose =>
    [...holders].some(holder => holder.purpose === purpose),
  );
}

async function changeHolders(change: () => void): Promise<void> {
  const previousPurpose = getActivePurpose();
  change();
  const purpose = getActivePurpose();
  if (purpose === previousPurpose) {
    return;
  }
  if (purpose) {
    AudioManager.setAudioSessionOptions(SESSION_OPTIONS[purpose]);
  }
  if (!purpose || !previousPurpose) {
    // On Android this requests or abandons the audio focus.
    AudioManager.observeAudioInterruptions(purpose !== undefined);
  }
  await AudioManager.setAudioSessionActivity(purpose !== undefined);
}

/** Activates the audio session. onInterrupted reports a call, an alarm or another app's audio. */
export async function openAudioSession(
  purpose: AudioPurpose,
  onInterrupted: () => void,
): Promise<AudioSession> {
  const holder = {purpose};
  const subscription = AudioManager.addSystemEventListener(
    'interruption',
    ({type}) => {
      if (type === 'began') {
        onInterrupted();
      }
    },
  );

  async function close() {
    if (holders.has(holder)) {
      subscription.remove();
      await changeHolders(() => holders.delete(holder));
    }
  }

  try {
    await changeHolders(() => holders.add(holder));
  } catch (error) {
    await close();
    throw error;
  }
  return {close};
}

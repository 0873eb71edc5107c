import {defineScopedMessages} from '../../../helpers/intl';

export const messages = defineScopedMessages('scouts.memo', {
  title: 'Voice memo',
  recording: 'Recording',
  starting: 'Starting…',
  level: 'Input level',
  stop: 'Stop and save',
  interrupted: 'Recording was interrupted. The memo is saved up to that point.',
  recordFailed: 'Couldn’t record. {reason}',
  endedEarly:
    'Recording stopped early, and is saved up to that point. {reason}',
  saveFailed: 'Couldn’t save the memo. {reason}',
  play: 'Play memo',
  playFailed: 'Couldn’t play the memo. {reason}',
  replaced: 'Transcript replaced',
  pause: 'Pause memo',
  position: 'Playback position',
  transcribing: 'Transcribing on this device…',
  transcribe: 'Transcribe',
  typeTranscript: 'Type it',
  openSettings: 'Open Settings',
  makeNotes: 'Make notes',
  unsupportedDevice:
    'This device can’t transcribe recordings. That needs Android 13 or later with on-device speech recognition.',
  missingLanguage:
    'Offline speech recognition isn’t installed for your language. Turn on dictation or voice typing in the device’s settings.',
  permissionDenied: 'Speech recognition is turned off for Trimheight.',
  noSpeech: 'No speech was heard in this memo.',
  failed: 'The speech recogniser stopped before it finished.',
  failure:
    '{reason} The memo is saved, and you can type or dictate its transcript.',
});

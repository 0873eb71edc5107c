import {defineScopedMessages} from '../../../helpers/intl';

export const messages = defineScopedMessages('scouts.camera', {
  title: 'Camera',
  subtitle: '{count, plural, =0 {Adds to} other {# added to}} {tab}',
  mode: 'Camera mode',
  photo: 'Photo',
  video: 'Video',
  torch: 'Torch',
  takePhoto: 'Take photo',
  startVideo: 'Start recording',
  stopVideo: 'Stop recording',
  openLast: 'Open last capture',
  noSound:
    'The microphone is turned off for Trimheight, so video has no sound.',
  openSettings: 'Open Settings',
  saveFailed: 'That wasn’t saved. {reason}',
  failedTitle: 'The camera isn’t available',
  failedMessage:
    'Close other apps that use it, or add pictures from the library. {reason}',
});

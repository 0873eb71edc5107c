import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('states', {
  loading: 'Loading',
  openSettings: 'Open Settings',
  noResultsTitle: 'No matches',
  noResultsMessage:
    'Nothing matches “{query}”. Check the spelling or use fewer words.',
  missingTitle: 'This is no longer here',
  missingMessage:
    'It was deleted, here or on another of your devices. Look in Settings, under Recently Deleted.',
  goBack: 'Go back',
  offlineTitle: 'Connect to the show network',
  offlineMessage: 'Join the rig’s Wi-Fi or plug in Ethernet. {outcome}',
  lockedTitle: 'Subscribe to keep creating',
  lockedMessage:
    'Your trial or subscription has ended. Everything you made can still be viewed and exported.',
  seePlans: 'See plans',
  crashTitle: 'This screen stopped working',
  crashMessage: 'Your saved work is safe. {reason}',
  'camera.title': 'Allow the camera',
  'camera.message':
    'Trimheight uses the camera for scout photos, videos and room scans. Turn it on in Settings.',
  'localNetwork.title': 'Allow local network access',
  'localNetwork.message':
    'Trimheight can’t hear consoles or nodes without it. Turn on Local Network in Settings.',
  'microphone.title': 'Allow the microphone',
  'microphone.message':
    'Trimheight uses audio input for timecode, voice memos and video sound. Turn it on in Settings.',
  'speechRecognition.title': 'Allow speech recognition',
  'speechRecognition.message':
    'Trimheight turns memos into text on this device. Turn it on in Settings.',
});

import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('sync', {
  title: 'Sync',
  enable: 'Sync with {provider}',
  enableHint:
    'Keeps your shows, plots, scouts, fixtures and files the same on your own devices.',
  status: 'Status',
  lastSync: 'Last sync',
  never: 'Not yet',
  time: '{time, date, medium}, {time, time, short}',
  pending: 'Changes waiting',
  syncNow: 'Sync now',
  signIn: 'Sign in',
  'signedOut.iCloud':
    'Sign in to iCloud in this device’s Settings, and turn on iCloud Drive for Trimheight.',
  'signedOut.googleDrive':
    'Choose a Google account, and allow Trimheight to keep its own data in Drive.',
  storageFull:
    'Your changes are safe on this device. Free some space in {provider} and they will upload.',
  unreachable:
    'Your changes are safe on this device. Sync needs the internet, which a show network often doesn’t have.',
  newerFormat:
    'Another device has a newer version. Its changes are left as they are until you update this one.',
  incomplete:
    'Another device may still be uploading. Open Trimheight on it while it is online.',
  failed: 'Your changes are safe on this device. {detail}',
  conflicts: 'Changed on two devices',
  conflictCount:
    '{count, plural, one {# version} other {# versions}} to review',
  howItWorks: 'How it works',
  'latest.title': 'The latest edit wins',
  'latest.text':
    'If two devices change the same thing, the other version is kept until you restore or discard it.',
  'private.title': 'Only in your own account',
  'private.text':
    'Passwords, settings and your subscription stay on each device.',
  'platforms.title': 'Between Apple and Android',
  'platforms.text':
    'Apple and Android devices don’t sync with each other. Exchange showfiles or bundles instead.',

  conflictsHint:
    'The latest edit is in use. Restore the other version, or discard it.',
  noConflictsTitle: 'Nothing to review',
  noConflictsMessage:
    'If two devices change the same thing between syncs, the earlier version is kept here.',
  currentVersion: 'In use',
  otherVersion: 'Other version',
  onDevice: 'On {deviceName}',
  erased: 'Erased',
  restore: 'Restore other',
  discard: 'Discard other',
  restoreAll: 'Restore all',
  discardAll: 'Discard all',
  restored: 'Restored {count, plural, one {# version} other {# versions}}',
  discarded: 'Discarded {count, plural, one {# version} other {# versions}}',
  emptyValue: 'None',
  yes: 'Yes',
  no: 'No',
  itemCount: '{count, plural, one {# item} other {# items}}',
  alsoDiffers: 'Also differs: {fields}',
});

/** For record fields whose identifier is not the crew's word. */
export const fieldMessages = defineScopedMessages<string>('syncField', {
  body: 'Text',
  color: 'Colour',
  deletedAt: 'Deleted',
  favorite: 'Favourite',
  ip: 'IP address',
  modeName: 'Mode',
  parentId: 'Folder',
  positionName: 'Position',
  url: 'Web address',
});

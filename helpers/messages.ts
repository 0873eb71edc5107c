import {defineScopedMessages} from './intl';

/** Words that many screens share. */
export const commonMessages = defineScopedMessages('common', {
  appName: 'Trimheight',
  cancel: 'Cancel',
  clearFilters: 'Clear filters',
  close: 'Close',
  create: 'Create',
  delete: 'Delete',
  deleted: 'Deleted “{name}”',
  done: 'Done',
  duplicate: 'Duplicate',
  edit: 'Edit',
  export: 'Export',
  import: 'Import',
  more: 'More',
  name: 'Name',
  rename: 'Rename',
  retry: 'Try again',
  save: 'Save',
  search: 'Search',
  settings: 'Settings',
  share: 'Share',
  undo: 'Undo',
  linkFailed: 'Couldn’t open {url}. {reason}',
  pickFailed: 'Couldn’t open that file. {reason}',
});

import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('recentlyDeleted', {
  title: 'Recently Deleted',
  subtitle: 'Kept for {dayCount} days',
  search: 'Search deleted items',
  emptyTitle: 'Nothing deleted',
  emptyMessage:
    'Anything you delete waits here for {dayCount} days, with its photos and files, in case you need it back.',
  groupTitle: '{title} and {count, number} more',
  daysLeft:
    '{dayCount, plural, =0 {Due to be erased} one {# day left} other {# days left}}',
  restore: 'Restore',
  restored: 'Restored “{name}”',
  erase: 'Erase now',
  eraseAll: 'Erase all',
  eraseTitle: 'Erase “{name}”?',
  eraseAllTitle: 'Erase everything here?',
  eraseMessage:
    'This also erases what is inside, on every device that syncs. It can’t be undone.',
  confirmErase: 'Erase',
  dependencyKept:
    'A fixture type or symbol stays here while a show, plot or curve still uses it.',
});

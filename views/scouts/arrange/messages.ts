import {defineScopedMessages} from '../../../helpers/intl';

export const messages = defineScopedMessages('scouts.arrange', {
  reorderTitle: 'Reorder',
  tabsTitle: 'Tabs',
  addTab: 'Add tab',
  newTab: 'New tab',
  renameTab: 'Rename tab',
  undoMove: 'Undo move',
  moved: 'Moved to position {number} of {count}',
  moveUp: 'Move up',
  moveDown: 'Move down',
  hint: 'Drag a handle to reorder. Swipe a row for more.',
  emptyTitle: 'Nothing to reorder',
  emptyMessage: 'This tab is empty. Go back to add photos, notes or memos.',
});

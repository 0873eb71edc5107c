import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {Separator} from './Card';

// By default FlashList keeps the first visible row in view, which hides the top results after a search.
const UNANCHORED = {disabled: true};

/** A virtualized list of rows with hairlines. */
export function List<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED}
      ItemSeparatorComponent={Separator}
      {...props}
    />
  );
}

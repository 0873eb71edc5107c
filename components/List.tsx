import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useEffect, useImperativeHandle, useRef, type Ref} from 'react';
import {Separator} from './Card';

// By default FlashList keeps the first visible row in view, which hides the top results after a search.
const UNANCHORED = {disabled: true};

interface ListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its first row when this changes, as a search query does. */
  scrollResetKey?: string;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list of rows with hairlines. */
export function List<Item>({scrollResetKey, ref, ...props}: ListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => listRef.current!);
  useEffect(() => {
    if (scrollResetKey !== undefined) {
      listRef.current?.scrollToTop();
    }
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED}
      ItemSeparatorComponent={Separator}
      {...props}
    />
  );
}

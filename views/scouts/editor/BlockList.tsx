import CameraOutlined from '@ant-design/icons-svg/es/asn/CameraOutlined';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import findLastIndex from 'lodash-es/findLastIndex';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {StateView} from '../../../components/states/StateView';
import type {TabReference} from '../../../domain/scout/scouts';
import {spacing} from '../../../helpers/tokens';
import {useAppSelector} from '../../../store/hooks';
import {selectTabBlocks} from '../../../store/scouts/selectors';
import {BlockDragArea} from '../arrange/BlockDragArea';
import type {BlockProps} from '../blocks/BlockHost';
import {BlockView} from '../blocks/BlockView';
import {messages} from './messages';

const TWO_COLUMN_MIN_WIDTH = 1000;
const BLOCK_MARGIN = spacing.md / 2;

interface BlockListProps extends Pick<
  BlockProps,
  'host' | 'isMarkingUp' | 'drawing'
> {
  tab: TabReference;
  initialBlockId: string | undefined;
  typingBlockId: string | undefined;
}

export function BlockList({
  tab,
  initialBlockId,
  typingBlockId,
  ...blockProps
}: BlockListProps) {
  const {formatMessage} = useIntl();
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
  const blockIds = useAppSelector(
    state => selectTabBlocks(state, tab).map(({id}) => id),
    shallowEqual,
  );
  const [initialIndex] = useState(
    blockIds.findIndex(id => id === initialBlockId),
  );
  const [isDragging, setIsDragging] = useState(false);
  const listRef = useRef<FlashListRef<string>>(null);
  const previousIdsRef = useRef(blockIds);
  const {playback} = blockProps.host;

  const revealBlock = useCallback((index: number) => {
    if (index !== -1) {
      listRef.current?.scrollToIndex({index, viewPosition: 1, animated: true});
    }
  }, []);

  useEffect(() => {
    const previousIds = new Set(previousIdsRef.current);
    previousIdsRef.current = blockIds;
    revealBlock(findLastIndex(blockIds, id => !previousIds.has(id)));
    // A memo that has left the list has no pause button.
    if (!blockIds.some(id => id === playback.state.getValue().memoId)) {
      playback.pause();
    }
  }, [blockIds, playback, revealBlock]);

  const typingIndex = blockIds.findIndex(id => id === typingBlockId);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealBlock(typingIndex),
    );
    return () => subscription.remove();
  }, [revealBlock, typingIndex]);

  /** Keeps a growing note above the keyboard, for as long as all of it fits. */
  function revealTypingBlock(height: number) {
    if (listRef.current && height < listRef.current.getWindowSize().height) {
      revealBlock(typingIndex);
    }
  }

  if (blockIds.length === 0) {
    return (
      <StateView
        icon={CameraOutlined}
        title={formatMessage(messages.emptyTitle)}
        message={formatMessage(messages.emptyMessage)}
      />
    );
  }
  return (
    <BlockDragArea
      tab={tab}
      blockIds={blockIds}
      host={blockProps.host}
      onDraggingChange={setIsDragging}>
      <FlashList
        ref={listRef}
        data={blockIds}
        keyExtractor={id => id}
        masonry={hasTwoColumns}
        numColumns={hasTwoColumns ? 2 : 1}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        scrollEnabled={!isDragging}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        renderItem={({item: id}) => (
          <View
            onLayout={({nativeEvent}) =>
              id === typingBlockId &&
              revealTypingBlock(nativeEvent.layout.height)
            }
            style={styles.block}>
            <BlockView
              key={id}
              {...blockProps}
              blockId={id}
              isTyping={id === typingBlockId}
            />
          </View>
        )}
      />
    </BlockDragArea>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg - BLOCK_MARGIN,
    paddingTop: 2,
    paddingBottom: BLOCK_MARGIN,
  },
  block: {padding: BLOCK_MARGIN},
});

import ArrowDownOutlined from '@ant-design/icons-svg/es/asn/ArrowDownOutlined';
import ArrowUpOutlined from '@ant-design/icons-svg/es/asn/ArrowUpOutlined';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useRef} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {ReadableColumn} from '../../../components/ReadableColumn';
import {Row, type RowProps} from '../../../components/Row';
import type {Action} from '../../../components/sheets/ActionSheet';
import {SwipeRow} from '../../../components/SwipeRow';
import {Text} from '../../../components/Text';
import {moveItem} from '../../../domain/scout/blocks';
import {spacing} from '../../../helpers/tokens';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {messages} from './messages';
import {
  DraggedRowFrame,
  HANDLE_WIDTH,
  RowFrame,
  useRowHeight,
} from './RowFrame';
import {useRowDrag} from './useRowDrag';

export interface ReorderRow extends Pick<
  RowProps,
  'title' | 'value' | 'leading' | 'onPress'
> {
  id: string;
  actions: Action[];
}

interface ReorderListProps {
  rows: ReorderRow[];
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** One gesture area covers all the handles, so that a drag survives the recycling of its row. */
export function ReorderList({rows, onMove}: ReorderListProps) {
  const {formatMessage} = useIntl();
  const rowHeight = useRowHeight();
  const {height: viewportHeight, onLayout} = useLayoutSize();
  const listRef = useRef<FlashListRef<ReorderRow>>(null);
  const scrollOffsetRef = useRef(0);
  const {drag, startDrag, moveDrag, endDrag, draggedRowStyle} = useRowDrag({
    rowCount: rows.length,
    rowHeight,
    viewportHeight,
    getScrollOffset: () => scrollOffsetRef.current,
    scrollToOffset: offset =>
      listRef.current?.scrollToOffset({offset, animated: false}),
    onMove,
  });
  const gesture = Gesture.Pan()
    .withTestId('reorder')
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({y}) => startDrag(y))
    .onUpdate(({y}) => moveDrag(y))
    .onFinalize((_event, isCompleted) => endDrag(isCompleted));
  const draggedRow = drag && rows[drag.fromIndex];

  function listMoveActions(index: number): Action[] {
    return [
      {
        label: formatMessage(messages.moveUp),
        icon: ArrowUpOutlined,
        toIndex: index - 1,
      },
      {
        label: formatMessage(messages.moveDown),
        icon: ArrowDownOutlined,
        toIndex: index + 1,
      },
    ]
      .filter(({toIndex}) => toIndex >= 0 && toIndex < rows.length)
      .map(({toIndex, ...action}) => ({
        ...action,
        onPress: () => onMove(index, toIndex),
      }));
  }

  return (
    <ReadableColumn>
      <Text variant="caption" color="textMuted" style={styles.hint}>
        {formatMessage(messages.hint)}
      </Text>
      <View onLayout={onLayout} style={styles.fill}>
        <FlashList
          ref={listRef}
          data={drag ? moveItem(rows, drag.fromIndex, drag.toIndex) : rows}
          keyExtractor={row => row.id}
          maintainVisibleContentPosition={{disabled: true}}
          scrollEventThrottle={16}
          onScroll={({nativeEvent}) =>
            (scrollOffsetRef.current = nativeEvent.contentOffset.y)
          }
          renderItem={({item: row, index}) => (
            <RowFrame>
              {row !== draggedRow && (
                <SwipeRow
                  {...row}
                  actions={[...listMoveActions(index), ...row.actions]}
                />
              )}
            </RowFrame>
          )}
        />
        {draggedRow && (
          <DraggedRowFrame style={draggedRowStyle}>
            <Row {...draggedRow} />
          </DraggedRowFrame>
        )}
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.handles} />
        </GestureDetector>
      </View>
    </ReadableColumn>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
  hint: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  handles: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
  },
});

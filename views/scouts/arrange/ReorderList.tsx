import ArrowDownOutlined from '@ant-design/icons-svg/es/asn/ArrowDownOutlined';
import ArrowUpOutlined from '@ant-design/icons-svg/es/asn/ArrowUpOutlined';
import MenuOutlined from '@ant-design/icons-svg/es/asn/MenuOutlined';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useRef, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {Icon} from '../../../components/icons/Icon';
import {Row, type RowProps} from '../../../components/Row';
import type {Action} from '../../../components/sheets/ActionSheet';
import {SwipeRow} from '../../../components/SwipeRow';
import {Text} from '../../../components/Text';
import {moveItem} from '../../../domain/scout/blocks';
import {createThemedStyles} from '../../../helpers/theme';
import {spacing} from '../../../helpers/tokens';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {messages} from './messages';
import {useRowDrag} from './useRowDrag';

const HANDLE_WIDTH = 52;
/** Two lines of a row's title. */
const ROW_TEXT_HEIGHT = 48;

export interface ReorderRow extends Pick<
  RowProps,
  'title' | 'value' | 'leading'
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
  const styles = useThemedStyles();
  const rowHeight =
    Math.ceil(ROW_TEXT_HEIGHT * Math.max(1, useWindowDimensions().fontScale)) +
    2 * spacing.md;
  const {height: viewportHeight, onLayout} = useLayoutSize();
  const listRef = useRef<FlashListRef<ReorderRow>>(null);
  const scrollOffsetRef = useRef(0);
  const {drag, gesture, draggedRowStyle} = useRowDrag({
    rowCount: rows.length,
    rowHeight,
    viewportHeight,
    getScrollOffset: () => scrollOffsetRef.current,
    scrollToOffset: offset =>
      listRef.current?.scrollToOffset({offset, animated: false}),
    onMove,
  });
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

  function renderRow(content: ReactNode) {
    return (
      <View style={[styles.row, {height: rowHeight}]}>
        <View style={styles.fill}>{content}</View>
        <View style={styles.handle}>
          {content && <Icon icon={MenuOutlined} size={20} color="textMuted" />}
        </View>
      </View>
    );
  }

  return (
    <>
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
          renderItem={({item: row, index}) =>
            renderRow(
              row !== draggedRow && (
                <SwipeRow
                  {...row}
                  actions={[...listMoveActions(index), ...row.actions]}
                />
              ),
            )
          }
        />
        {draggedRow && (
          <Animated.View style={[styles.draggedRow, draggedRowStyle]}>
            {renderRow(<Row {...draggedRow} />)}
          </Animated.View>
        )}
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.handles} />
        </GestureDetector>
      </View>
    </>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  fill: {flex: 1, overflow: 'hidden'},
  hint: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  handle: {width: HANDLE_WIDTH, alignItems: 'center'},
  handles: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
  },
  draggedRow: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
}));

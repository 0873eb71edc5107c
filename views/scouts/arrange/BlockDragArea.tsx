import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {Row} from '../../../components/Row';
import {moveItem} from '../../../domain/scout/blocks';
import type {TabReference} from '../../../domain/scout/scouts';
import {useShowToast} from '../../../helpers/toast';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {useServices} from '../../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import {moveBlock} from '../../../store/scouts/blockThunks';
import type {BlockHost} from '../blocks/BlockHost';
import {describeBlock} from '../blocks/describeBlock';
import {BlockPreview} from './BlockPreview';
import {messages} from './messages';
import {DraggedRowFrame, RowFrame, useRowHeight} from './RowFrame';
import {useRowDrag} from './useRowDrag';

interface BlockDragAreaProps extends PropsWithChildren {
  tab: TabReference;
  blockIds: string[];
  host: BlockHost;
  /** The list in children must not scroll while isDragging is true. */
  onDraggingChange: (isDragging: boolean) => void;
}

/**
 * Reorders the blocks in children by a long press and a drag. A photo can fill
 * the screen, so compact rows cover the blocks until the finger lifts.
 */
export function BlockDragArea({
  tab: {tabId},
  blockIds,
  host,
  onDraggingChange,
  children,
}: BlockDragAreaProps) {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const rowHeight = useRowHeight();
  const {height: viewportHeight, onLayout} = useLayoutSize();
  const areaRef = useRef<View>(null);
  const touchRef = useRef({areaTop: 0, startPageY: 0, isCaptured: false});
  const [scrollOffset, setScrollOffset] = useState(0);
  const {drag, startDrag, moveDrag, endDrag, draggedRowStyle} = useRowDrag({
    rowCount: blockIds.length,
    rowHeight,
    viewportHeight,
    getScrollOffset: () => scrollOffset,
    scrollToOffset: setScrollOffset,
    onMove: (fromIndex, index) =>
      showToast({
        message: formatMessage(messages.moved, {
          number: index + 1,
          count: blockIds.length,
        }),
        onUndo: dispatch(moveBlock(blockIds[fromIndex], {tabId, index})),
      }),
  });

  function finishDrag(isCompleted: boolean) {
    onDraggingChange(false);
    endDrag(isCompleted);
  }

  const handleHoldChange = useEffectEvent((blockId: string | null) => {
    const {areaTop, startPageY, isCaptured} = touchRef.current;
    if (blockId !== null) {
      const index = blockIds.indexOf(blockId);
      haptics.play('tick');
      onDraggingChange(true);
      setScrollOffset((index + 0.5) * rowHeight - (startPageY - areaTop));
      startDrag(startPageY - areaTop, index);
    } else if (!isCaptured) {
      finishDrag(false);
    }
  });
  useEffect(
    () => host.heldBlockId.subscribe(blockId => handleHoldChange(blockId)),
    [host],
  );

  function recordTouchStart({nativeEvent}: GestureResponderEvent) {
    const touch = {
      areaTop: 0,
      startPageY: nativeEvent.pageY,
      isCaptured: false,
    };
    if (!drag) {
      touchRef.current = touch;
      areaRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => {
        touch.areaTop = pageY;
      });
    }
    return false;
  }

  function captureDragMove() {
    touchRef.current.isCaptured = drag !== null;
    return touchRef.current.isCaptured;
  }

  const firstIndex = Math.max(0, Math.floor(scrollOffset / rowHeight));
  const endIndex = Math.ceil((scrollOffset + viewportHeight) / rowHeight);

  return (
    <View
      ref={areaRef}
      onLayout={onLayout}
      onStartShouldSetResponderCapture={recordTouchStart}
      onMoveShouldSetResponderCapture={captureDragMove}
      onResponderTerminationRequest={() => false}
      onResponderMove={({nativeEvent}) =>
        moveDrag(nativeEvent.pageY - touchRef.current.areaTop)
      }
      onResponderRelease={() => finishDrag(true)}
      onResponderTerminate={() => finishDrag(false)}
      style={styles.area}>
      <View collapsable={false} style={[styles.area, drag && styles.hidden]}>
        {children}
      </View>
      {drag && (
        <View testID="drag overlay" style={styles.overlay}>
          <View style={{top: firstIndex * rowHeight - scrollOffset}}>
            {moveItem(blockIds, drag.fromIndex, drag.toIndex)
              .slice(firstIndex, endIndex)
              .map(id => (
                <RowFrame key={id}>
                  {id !== blockIds[drag.fromIndex] && <BlockRow blockId={id} />}
                </RowFrame>
              ))}
          </View>
          <DraggedRowFrame style={draggedRowStyle}>
            <BlockRow blockId={blockIds[drag.fromIndex]} />
          </DraggedRowFrame>
        </View>
      )}
    </View>
  );
}

function BlockRow({blockId}: {blockId: string}) {
  const block = useAppSelector(state =>
    selectRecord(state, 'scoutBlocks', blockId),
  );
  return (
    block && (
      <Row
        title={describeBlock(block)}
        leading={<BlockPreview block={block} />}
      />
    )
  );
}

const styles = StyleSheet.create({
  area: {flex: 1},
  // Unmounting the held block would end its touch.
  hidden: {opacity: 0},
  overlay: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

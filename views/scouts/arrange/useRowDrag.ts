import clamp from 'lodash-es/clamp';
import {useEffect, useEffectEvent, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {createObservable} from '../../../domain/events/Observable';
import {useObservable} from '../../../helpers/useObservable';
import {useServices} from '../../../services/useServices';

const SCROLL_INTERVAL_MS = 16;
const MAX_SCROLL_STEP = 24;

interface RowDragOptions {
  rowCount: number;
  rowHeight: number;
  viewportHeight: number;
  getScrollOffset: () => number;
  scrollToOffset: (offset: number) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Drags one row of a list of equal rows, and scrolls while the finger is near an edge. */
export function useRowDrag({
  rowCount,
  rowHeight,
  viewportHeight,
  getScrollOffset,
  scrollToOffset,
  onMove,
}: RowDragOptions) {
  const {haptics} = useServices();
  const [activeDrag] = useState(() =>
    createObservable<{fromIndex: number; toIndex: number} | null>(null),
  );
  const drag = useObservable(activeDrag);
  const fingerY = useSharedValue(0);
  const getRowIndex = (y: number) =>
    Math.floor((y + getScrollOffset()) / rowHeight);

  function updateTarget(y: number) {
    const current = activeDrag.getValue();
    const toIndex = clamp(getRowIndex(y), 0, rowCount - 1);
    if (current && current.toIndex !== toIndex) {
      haptics.play('tick');
      activeDrag.setValue({...current, toIndex});
    }
  }

  const scrollNearEdge = useEffectEvent(() => {
    const y = fingerY.get();
    const edgeDepth = y - clamp(y, rowHeight, viewportHeight - rowHeight);
    if (edgeDepth !== 0) {
      const step = clamp(edgeDepth / rowHeight, -1, 1) * MAX_SCROLL_STEP;
      scrollToOffset(
        clamp(
          getScrollOffset() + step,
          0,
          Math.max(0, rowCount * rowHeight - viewportHeight),
        ),
      );
      updateTarget(y);
    }
  });
  const isDragging = drag !== null;
  useEffect(() => {
    if (isDragging) {
      const timer = setInterval(() => scrollNearEdge(), SCROLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isDragging]);

  const gesture = Gesture.Pan()
    .withTestId('reorder')
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({y}) => {
      const index = getRowIndex(y);
      fingerY.set(y);
      activeDrag.setValue(
        index >= 0 && index < rowCount
          ? {fromIndex: index, toIndex: index}
          : null,
      );
    })
    .onUpdate(({y}) => {
      fingerY.set(y);
      updateTarget(y);
    })
    .onFinalize((_event, isCompleted) => {
      const finished = activeDrag.getValue();
      activeDrag.setValue(null);
      if (isCompleted && finished && finished.fromIndex !== finished.toIndex) {
        onMove(finished.fromIndex, finished.toIndex);
      }
    });

  const draggedRowStyle = useAnimatedStyle(() => ({
    transform: [{translateY: fingerY.get() - rowHeight / 2}],
  }));
  return {drag, gesture, draggedRowStyle};
}

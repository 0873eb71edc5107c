import clamp from 'lodash-es/clamp';
import {useEffect, useEffectEvent, useState} from 'react';
import {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {createObservable} from '../../../domain/events/Observable';
import {useObservable} from '../../../helpers/useObservable';
import {useServices} from '../../../services/useServices';

const SCROLL_INTERVAL_MS = 16;
const MAX_SCROLL_STEP = 24;
/** A finger that only rests on a row near an edge must not scroll. */
const MIN_SCROLL_DISTANCE = 12;

interface RowDrag {
  fromIndex: number;
  toIndex: number;
  startY: number;
}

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
  const [activeDrag] = useState(() => createObservable<RowDrag | null>(null));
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
    if (
      edgeDepth !== 0 &&
      drag &&
      Math.abs(y - drag.startY) > MIN_SCROLL_DISTANCE
    ) {
      const step = clamp(edgeDepth / rowHeight, -1, 1) * MAX_SCROLL_STEP;
      const offset = getScrollOffset();
      const maxOffset = Math.max(0, rowCount * rowHeight - viewportHeight);
      // The initial offset can lie outside 0..maxOffset.
      scrollToOffset(
        clamp(offset + step, Math.min(offset, 0), Math.max(offset, maxOffset)),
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

  function startDrag(y: number, index = getRowIndex(y)) {
    fingerY.set(y);
    activeDrag.setValue(
      index >= 0 && index < rowCount
        ? {fromIndex: index, toIndex: index, startY: y}
        : null,
    );
  }

  function moveDrag(y: number) {
    fingerY.set(y);
    updateTarget(y);
  }

  function endDrag(isCompleted: boolean) {
    const finished = activeDrag.getValue();
    activeDrag.setValue(null);
    if (isCompleted && finished && finished.fromIndex !== finished.toIndex) {
      onMove(finished.fromIndex, finished.toIndex);
    }
  }

  const draggedRowStyle = useAnimatedStyle(() => ({
    transform: [{translateY: fingerY.get() - rowHeight / 2}],
  }));
  return {drag, startDrag, moveDrag, endDrag, draggedRowStyle};
}

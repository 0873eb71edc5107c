import {useEffect} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {clamp, useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Size} from '../../domain/plot/geometry/bounds';
import type {Point} from '../../domain/plot/geometry/point';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;
/** x and y move the content's center away from the viewport's center. */
const IDENTITY = {x: 0, y: 0, scale: 1};

interface ZoomOptions {
  viewport: Size;
  content: Size;
  /** Leaves one-finger touches to another gesture. */
  needsTwoFingers: boolean;
  onTwoFingerStart?: () => void;
  onSwipe?: (step: 1 | -1) => void;
}

/** Pinch, pan and double tap for content that is centered in a viewport. */
export function useZoom({
  viewport,
  content,
  needsTwoFingers,
  onTwoFingerStart,
  onSwipe,
}: ZoomOptions) {
  const transform = useSharedValue(IDENTITY);
  useEffect(() => transform.set(IDENTITY), [transform, viewport.width]);

  function setTransform(x: number, y: number, scale: number) {
    'worklet';
    const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
    const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
    transform.set({x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale});
  }

  function zoomAround(focus: Point, targetScale: number) {
    'worklet';
    const {x, y, scale} = transform.get();
    const nextScale = clamp(targetScale, 1, MAX_SCALE);
    const focusX = focus.x - viewport.width / 2;
    const focusY = focus.y - viewport.height / 2;
    setTransform(
      focusX - ((focusX - x) * nextScale) / scale,
      focusY - ((focusY - y) * nextScale) / scale,
      nextScale,
    );
  }

  function reportTwoFingerStart() {
    'worklet';
    if (needsTwoFingers && onTwoFingerStart) {
      scheduleOnRN(onTwoFingerStart);
    }
  }

  const pinch = Gesture.Pinch()
    .onStart(reportTwoFingerStart)
    .onChange(({focalX, focalY, scaleChange}) => {
      zoomAround({x: focalX, y: focalY}, transform.get().scale * scaleChange);
    });
  const pan = Gesture.Pan()
    .minPointers(needsTwoFingers ? 2 : 1)
    .averageTouches(true)
    .onStart(reportTwoFingerStart)
    .onChange(({changeX, changeY}) => {
      const {x, y, scale} = transform.get();
      setTransform(x + changeX, y + changeY, scale);
    });
  const swipe = Gesture.Pan()
    .enabled(!needsTwoFingers)
    .maxPointers(1)
    .onEnd(({translationX}, isCompleted) => {
      const isSwipe =
        isCompleted &&
        transform.get().scale === 1 &&
        Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe && onSwipe) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    });
  const doubleTap = Gesture.Tap()
    .enabled(!needsTwoFingers)
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart(event => {
      zoomAround(event, transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE);
    });

  const contentStyle = useAnimatedStyle(() => {
    const {x, y, scale} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  function convertToContentPoint(point: Point): Point {
    const {x, y, scale} = transform.get();
    return {
      x: (point.x - viewport.width / 2 - x) / scale + content.width / 2,
      y: (point.y - viewport.height / 2 - y) / scale + content.height / 2,
    };
  }

  return {
    gestures: [pinch, pan, swipe, doubleTap],
    contentStyle,
    convertToContentPoint,
  };
}

import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {clamp, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {ScreenTouch, TouchController} from './createTouchController';
import type {Camera} from './useCamera';

/** In screen points. A shorter movement is a tap. */
const MIN_DRAG_DISTANCE = 8;
const MIN_POINTS_PER_METER = 1;
const MAX_POINTS_PER_METER = 600;
/** Android drops a transform whose determinant is below 1e-5, and CameraFrame scales by zoom and 1 / zoom. */
const ZOOM_LIMIT = 300;

/** One finger drags with the tool, or pans where the tool has no use for it. Two fingers always pan and zoom. */
export function useCanvasGesture(
  {liveViewport, commitViewport}: Camera,
  controller: TouchController,
  metersPerUnit: number,
) {
  const isMovingCamera = useSharedValue(false);
  const isPanActive = useSharedValue(false);
  const focalPoint = useSharedValue({x: 0, y: 0});

  return useMemo(() => {
    const {beginTouch, moveDrag, finishDrag, cancelDrag, handleTap} =
      controller;
    const minZoom = Math.max(
      MIN_POINTS_PER_METER * metersPerUnit,
      1 / ZOOM_LIMIT,
    );
    const maxZoom = Math.min(MAX_POINTS_PER_METER * metersPerUnit, ZOOM_LIMIT);

    const routeTouch = (touch: ScreenTouch) => {
      if (!beginTouch(touch)) {
        isMovingCamera.set(true);
      }
    };
    const startCameraMove = () => {
      'worklet';
      if (!isMovingCamera.get()) {
        isMovingCamera.set(true);
        scheduleOnRN(cancelDrag);
      }
    };

    const pan = Gesture.Pan()
      .withTestId('plot.pan')
      .minDistance(MIN_DRAG_DISTANCE)
      .averageTouches(true)
      .onBegin(({x, y}) => {
        isMovingCamera.set(false);
        scheduleOnRN(routeTouch, {x, y, viewport: liveViewport.get()});
      })
      .onStart(() => {
        isPanActive.set(true);
      })
      .onChange(({x, y, changeX, changeY, numberOfPointers}) => {
        const viewport = liveViewport.get();
        if (numberOfPointers > 1) {
          startCameraMove();
        }
        if (isMovingCamera.get()) {
          liveViewport.set({
            zoom: viewport.zoom,
            offsetX: viewport.offsetX + changeX,
            offsetY: viewport.offsetY + changeY,
          });
        } else {
          scheduleOnRN(moveDrag, {x, y, viewport});
        }
      })
      .onFinalize(({x, y}, isCompleted) => {
        isPanActive.set(false);
        if (isMovingCamera.get()) {
          scheduleOnRN(commitViewport, liveViewport.get());
        } else if (isCompleted) {
          scheduleOnRN(finishDrag, {x, y, viewport: liveViewport.get()});
        } else {
          scheduleOnRN(cancelDrag);
        }
      });

    const pinch = Gesture.Pinch()
      .withTestId('plot.pinch')
      .onTouchesMove(({allTouches}) => {
        const first = allTouches[0];
        const second = allTouches[1];
        // Unlike the pinch's own focal point, touches are relative to the view in every renderer.
        if (second) {
          focalPoint.set({
            x: (first.x + second.x) / 2,
            y: (first.y + second.y) / 2,
          });
        }
      })
      .onChange(({scaleChange}) => {
        startCameraMove();
        const {x: focalX, y: focalY} = focalPoint.get();
        const {offsetX, offsetY, zoom} = liveViewport.get();
        const factor =
          clamp(
            zoom * scaleChange,
            Math.min(zoom, minZoom),
            Math.max(zoom, maxZoom),
          ) / zoom;
        liveViewport.set({
          zoom: zoom * factor,
          offsetX: focalX + (offsetX - focalX) * factor,
          offsetY: focalY + (offsetY - focalY) * factor,
        });
      })
      .onEnd(() => {
        if (!isPanActive.get()) {
          scheduleOnRN(commitViewport, liveViewport.get());
        }
      });

    const tap = Gesture.Tap()
      .withTestId('plot.tap')
      .maxDistance(MIN_DRAG_DISTANCE)
      .onStart(({x, y}) => {
        scheduleOnRN(handleTap, {x, y, viewport: liveViewport.get()});
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [
    commitViewport,
    controller,
    focalPoint,
    isMovingCamera,
    isPanActive,
    liveViewport,
    metersPerUnit,
  ]);
}

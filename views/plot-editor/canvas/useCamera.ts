import isEqual from 'lodash-es/isEqual';
import {useCallback, useMemo, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {
  createBounds,
  expandBounds,
  getPointsBounds,
  type Bounds,
  type Size,
} from '../../../domain/plot/geometry/bounds';
import {ORIGIN, type Point} from '../../../domain/plot/geometry/point';
import {
  centerViewport,
  getFitZoom,
  getVisibleBounds,
  IDENTITY_VIEWPORT,
  toOutputPoint,
  type Viewport,
} from '../../../domain/plot/geometry/viewport';
import {getSceneBounds, type Scene} from '../../../domain/plot/Scene';

/** In screen points. It leaves room for labels. */
const FIT_MARGIN = 28;
/** Keeps a fitted plot above the scale bar and the fit button. */
const CONTROLS_INSET = 40;
const REVEAL_MARGIN = 90;
// In points per meter. Network symbols are small, so their plots start closer.
const EMPTY_PLOT_SCALES = {lighting: 32, power: 32, network: 96};
const MAX_FIT_SCALES = {lighting: 70, power: 70, network: 150};

export type Camera = ReturnType<typeof useCamera>;

function getFrame(size: Size): Bounds {
  return expandBounds(
    createBounds({...ORIGIN, ...size}),
    -Math.min(FIT_MARGIN, size.width / 4, size.height / 4),
  );
}

function getFitViewport(
  scene: Scene,
  size: Size,
  bounds: Bounds | null,
): Viewport {
  const frame = getFrame(size);
  const {kind} = scene.plot;
  if (!bounds) {
    return centerViewport(
      getPointsBounds([ORIGIN]),
      frame,
      EMPTY_PLOT_SCALES[kind] * scene.metersPerUnit,
    );
  }
  const unobscuredFrame = {
    ...frame,
    bottom: frame.bottom - Math.min(CONTROLS_INSET, size.height / 8),
  };
  return centerViewport(
    bounds,
    unobscuredFrame,
    Math.min(
      getFitZoom(bounds, unobscuredFrame),
      MAX_FIT_SCALES[kind] * scene.metersPerUnit,
    ),
  );
}

/** Gestures move liveViewport on the UI thread. The canvas is drawn for viewport, which follows when they end. */
export function useCamera(scene: Scene) {
  const liveViewport = useSharedValue(IDENTITY_VIEWPORT);
  const [viewport, setViewport] = useState(IDENTITY_VIEWPORT);
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const visibleArea = useMemo(
    () => getVisibleBounds(viewport, size),
    [size, viewport],
  );

  const commitViewport = useCallback(
    (next: Viewport) =>
      setViewport(previous => (isEqual(previous, next) ? previous : next)),
    [],
  );

  function moveCamera(next: Viewport) {
    liveViewport.set(next);
    commitViewport(next);
  }

  return {
    liveViewport,
    viewport,
    size,
    visibleArea,
    commitViewport,
    setSize(nextSize: Size) {
      // A covered screen can report no size.
      if (nextSize.width > 0 && nextSize.height > 0) {
        if (size.width === 0) {
          moveCamera(getFitViewport(scene, nextSize, getSceneBounds(scene)));
        }
        setSize(nextSize);
      }
    },
    fitBounds(bounds = getSceneBounds(scene)) {
      moveCamera(getFitViewport(scene, size, bounds));
    },
    /** Pans up if a panel or the keyboard has come over point. */
    revealPoint(point: Point) {
      const maxY = Math.max(size.height - REVEAL_MARGIN, size.height / 2);
      const overshoot = toOutputPoint(viewport, point).y - maxY;
      if (overshoot > 0) {
        moveCamera({...viewport, offsetY: viewport.offsetY - overshoot});
      }
    },
  };
}

import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {fitAspectRatio} from '../../domain/scout/fitSize';
import {createThemedStyles} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {createDrawGesture, type DrawHandlers} from './drawGesture';
import {useZoom} from './useZoom';

interface PanZoomImageProps {
  uri: string;
  label: string;
  /** Upright width over height. With it, children cover exactly the image. */
  aspectRatio?: number;
  /** Only for an image of at most 4096 px. Android otherwise halves it until it is at most 2048 px. */
  isFullResolution?: boolean;
  /** Makes one finger draw, in the coordinates of children. Two fingers still zoom and pan. */
  drawHandlers?: DrawHandlers;
  /** Receives 1 for the next image and -1 for the previous one. */
  onSwipe?: (step: 1 | -1) => void;
  onError?: () => void;
  children?: ReactNode;
}

/** Fills its parent with an image that can be pinched, panned and double-tapped. */
export function PanZoomImage({
  uri,
  label,
  aspectRatio,
  isFullResolution,
  drawHandlers,
  onSwipe,
  onError,
  children,
}: PanZoomImageProps) {
  const styles = useThemedStyles();
  const {onLayout, ...viewport} = useLayoutSize();
  const content = aspectRatio
    ? fitAspectRatio(aspectRatio, viewport)
    : viewport;
  const zoom = useZoom({
    viewport,
    content,
    needsTwoFingers: drawHandlers !== undefined,
    // On iOS a one-finger gesture ignores a second finger, and would keep drawing.
    onTwoFingerStart: drawHandlers?.onCancel,
    onSwipe,
  });
  const draw = createDrawGesture(
    drawHandlers && {
      ...drawHandlers,
      onStart: point => drawHandlers.onStart(zoom.convertToContentPoint(point)),
      onMove: point => drawHandlers.onMove(zoom.convertToContentPoint(point)),
    },
  );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(draw, ...zoom.gestures)}>
      <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
        <Animated.View style={[styles.content, content, zoom.contentStyle]}>
          <Image
            accessible
            aria-label={label}
            source={{uri}}
            resizeMode="contain"
            // By default Android decodes only enough pixels for the unzoomed view.
            resizeMethod={isFullResolution ? 'none' : 'scale'}
            onError={onError}
            style={styles.image}
          />
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.bar,
    overflow: 'hidden',
  },
  content: {position: 'absolute', pointerEvents: 'none'},
  image: StyleSheet.absoluteFill,
}));

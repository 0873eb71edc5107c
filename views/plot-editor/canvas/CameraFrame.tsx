import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {Camera} from './useCamera';

/**
 * Shows children, which are drawn for camera.viewport, at the live viewport.
 * The inner view undoes the drawn viewport in the same commit that redraws,
 * and the outer view applies the live one, so no frame mixes the two.
 */
export function CameraFrame({
  camera: {liveViewport, viewport},
  children,
}: PropsWithChildren<{camera: Camera}>) {
  const liveStyle = useAnimatedStyle(() => {
    const {offsetX, offsetY, zoom} = liveViewport.get();
    return {
      transform: [{translateX: offsetX}, {translateY: offsetY}, {scale: zoom}],
    };
  });
  const inverseTransform = [
    {scale: 1 / viewport.zoom},
    {translateX: -viewport.offsetX},
    {translateY: -viewport.offsetY},
  ];
  return (
    <Animated.View style={[styles.pivot, liveStyle]}>
      <View style={[StyleSheet.absoluteFill, {transform: inverseTransform}]}>
        <View style={styles.origin}>{children}</View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // A view scales about its center, so this one is centered on the canvas's origin.
  pivot: {
    position: 'absolute',
    left: -1,
    top: -1,
    width: 2,
    height: 2,
    pointerEvents: 'none',
  },
  origin: {position: 'absolute', left: 1, top: 1},
});

import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {getFrameStyles} from './frameStyles';
import type {Camera} from './useCamera';

/**
 * Shows children, which are drawn for camera.viewport, at the live viewport.
 * The inner view undoes the drawn viewport in the same commit that redraws,
 * and the outer view applies the live one, so no frame mixes the two.
 */
export function CameraFrame({
  camera: {liveViewport, viewport, size},
  children,
}: PropsWithChildren<{camera: Camera}>) {
  const liveStyle = useAnimatedStyle(() => {
    const {offsetX, offsetY, zoom} = liveViewport.get();
    return {
      transform: [{translateX: offsetX}, {translateY: offsetY}, {scale: zoom}],
    };
  });
  const {outer, inner} = getFrameStyles(viewport, size);
  return (
    <Animated.View style={[styles.frame, outer, liveStyle]}>
      <View style={[styles.frame, inner]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
});

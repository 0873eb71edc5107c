import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {
  createDrawGesture,
  type DrawHandlers,
} from '../../../components/media/drawGesture';

/** Takes every touch on its parent. */
export function DrawingArea({
  blockId,
  handlers,
}: {
  blockId: string;
  handlers: DrawHandlers;
}) {
  return (
    <GestureDetector
      gesture={createDrawGesture(handlers).withTestId(`draw:${blockId}`)}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

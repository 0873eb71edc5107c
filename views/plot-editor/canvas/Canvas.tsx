import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {getPivot} from '../../../domain/plot/edits/alignElements';
import {useColors} from '../../../helpers/theme';
import {useServices} from '../../../services/useServices';
import type {EditorProps} from '../Editor';
import {messages} from '../messages';
import {CameraFrame} from './CameraFrame';
import {CanvasControls} from './CanvasControls';
import {createTouchController} from './createTouchController';
import {Drawing} from './Drawing';
import {useCanvasGesture} from './useCanvasGesture';

export function Canvas({editor}: EditorProps) {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const {camera, scene, selection} = editor;
  const editorRef = useRef(editor);
  const [controller] = useState(() =>
    createTouchController(editorRef, haptics),
  );
  const gesture = useCanvasGesture(camera, controller, scene.metersPerUnit);

  useLayoutEffect(() => {
    editorRef.current = editor;
  });

  const revealEditedPoint = useEffectEvent(() => {
    const marker = editor.toolPreview.getValue().snap;
    if (marker) {
      camera.revealPoint(marker.point);
    } else if (selection.length > 0) {
      camera.revealPoint(getPivot(selection));
    }
  });
  useEffect(() => revealEditedPoint(), [camera.size.height]);

  return (
    <View style={[styles.canvas, {backgroundColor: useColors().background}]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={formatMessage(messages.canvas)}
          collapsable={false}
          onLayout={({
            nativeEvent: {
              layout: {width, height},
            },
          }) =>
            camera.setSize({width: Math.ceil(width), height: Math.ceil(height)})
          }
          style={styles.canvas}>
          {camera.size.width > 0 && (
            <CameraFrame camera={camera}>
              <Drawing editor={editor} dragPreview={controller.dragPreview} />
            </CameraFrame>
          )}
        </View>
      </GestureDetector>
      <CanvasControls editor={editor} dragPreview={controller.dragPreview} />
    </View>
  );
}

const styles = StyleSheet.create({canvas: {flex: 1, overflow: 'hidden'}});

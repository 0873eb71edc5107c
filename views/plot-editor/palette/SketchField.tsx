import UndoOutlined from '@ant-design/icons-svg/es/asn/UndoOutlined';
import {useField} from 'formik';
import range from 'lodash-es/range';
import {useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Field} from '../../../components/forms/Field';
import {IconButton} from '../../../components/IconButton';
import {DrawListSvg} from '../../../components/plot/DrawListSvg';
import {usePalette} from '../../../components/plot/usePalette';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {
  createDrawList,
  createShape,
} from '../../../domain/plot/drawing/DrawList';
import {clampToBounds} from '../../../domain/plot/geometry/bounds';
import {
  createPolyline,
  joinPaths,
  type Path,
} from '../../../domain/plot/geometry/path';
import type {Point} from '../../../domain/plot/geometry/point';
import {
  createSketchPath,
  SKETCH_GRID_SPACING,
  SKETCH_SHAPES,
  type SketchShape,
} from '../../../domain/plot/symbols/sketch';
import {createThemedStyles} from '../../../helpers/theme';
import {CORNER_RADIUS} from '../../../helpers/tokens';
import {paletteMessages} from './messages';

const PAD_SIZE = 12 * SKETCH_GRID_SPACING;
const PAD_AREA = {left: 0, top: 0, right: PAD_SIZE, bottom: PAD_SIZE};
const GRID_PATH = joinPaths(
  range(0, PAD_SIZE + 1, SKETCH_GRID_SPACING).flatMap(position => [
    createPolyline([
      {x: position, y: 0},
      {x: position, y: PAD_SIZE},
    ]),
    createPolyline([
      {x: 0, y: position},
      {x: PAD_SIZE, y: position},
    ]),
  ]),
);

/** A drawing pad, bound by name to a list of paths in the enclosing form. */
export function SketchField({name}: {name: string}) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const palette = usePalette('surface');
  const [{value: paths}, {touched, error}, {setValue}] = useField<Path[]>(name);
  const [shape, setShape] = useState<SketchShape>('box');
  const [draftPath, setDraftPath] = useState<Path | null>(null);
  const strokeRef = useRef<Point[]>([]);

  const pan = Gesture.Pan()
    .withTestId('sketch.pan')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(point => {
      strokeRef.current = [clampToBounds(PAD_AREA, point)];
    })
    .onUpdate(point => {
      strokeRef.current = [
        ...strokeRef.current,
        clampToBounds(PAD_AREA, point),
      ];
      setDraftPath(createSketchPath(shape, strokeRef.current));
    })
    .onEnd(() => {
      const path = createSketchPath(shape, strokeRef.current);
      setDraftPath(null);
      setValue(path ? [...paths, path] : paths);
    });

  const shapes = [...paths, ...(draftPath ? [draftPath] : [])].map(path =>
    createShape('border', 'primary', path),
  );
  return (
    <Field
      label={formatMessage(paletteMessages.sketchHint)}
      error={touched ? error : undefined}>
      <SegmentedControl
        label={formatMessage(paletteMessages.shape)}
        options={SKETCH_SHAPES.map(value => ({
          value,
          label: formatMessage(paletteMessages[value]),
        }))}
        value={shape}
        onChange={setShape}
      />
      <View style={styles.pad}>
        <GestureDetector gesture={pan}>
          <View
            accessible
            role="img"
            aria-label={formatMessage(paletteMessages.sketchPad)}
            collapsable={false}>
            <DrawListSvg
              drawList={createDrawList([
                createShape('lacing', 'venue', GRID_PATH),
                ...shapes,
              ])}
              palette={palette}
              area={PAD_AREA}
            />
          </View>
        </GestureDetector>
        <IconButton
          icon={UndoOutlined}
          label={formatMessage(paletteMessages.undoShape)}
          isDisabled={paths.length === 0}
          onPress={() => setValue(paths.slice(0, -1))}
          style={styles.undoButton}
        />
      </View>
    </Field>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  pad: {
    alignItems: 'center',
    paddingVertical: 8,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  undoButton: {position: 'absolute', right: 0, top: 0},
}));

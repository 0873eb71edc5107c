import clamp from 'lodash-es/clamp';
import round from 'lodash-es/round';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {ChartLabel} from '../../components/charts/ChartLabel';
import {useColors} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {getScaleFraction, getScaleKelvin, KELVIN_COLORS} from './kelvinColors';

const TICKS_KELVIN = [1000, 2000, 3200, 5600, 10000, 20000];
const BAR_TOP = 5;
const BAR_HEIGHT = 44;
const BAR_MIDDLE = BAR_TOP + BAR_HEIGHT / 2;
const DRAWING_HEIGHT = BAR_HEIGHT + 2 * BAR_TOP;
/** Leaves room for the end labels. */
const END_INSET = 18;
const DRAG_THRESHOLD = 6;

interface KelvinScaleProps {
  kelvin: number | null;
  /** Drawn as a dot that is joined to the marker. */
  sourceKelvin?: number | null;
  /** Lets a drag or a tap choose the temperature, in steps of 100 K. */
  onChange?: (kelvin: number) => void;
}

/** The fields beside it give a screen reader the same values. */
export function KelvinScale({
  kelvin,
  sourceKelvin = null,
  onChange,
}: KelvinScaleProps) {
  const colors = useColors();
  const {width, onLayout} = useLayoutSize();
  const scaleWidth = width - 2 * END_INSET;
  const getX = (value: number) =>
    END_INSET + getScaleFraction(value) * scaleWidth;

  function chooseKelvin({x}: {x: number}) {
    onChange?.(
      round(getScaleKelvin(clamp((x - END_INSET) / scaleWidth, 0, 1)), -2),
    );
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(chooseKelvin),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(chooseKelvin),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        aria-hidden
        testID="kelvinScale"
        collapsable={false}
        onLayout={onLayout}
        style={styles.scale}>
        {width > 0 && (
          <>
            <Svg width={width} height={DRAWING_HEIGHT}>
              <Defs>
                <LinearGradient id="kelvin" x1={0} y1={0} x2={1} y2={0}>
                  {Object.entries(KELVIN_COLORS).map(([stopKelvin, color]) => (
                    <Stop
                      key={stopKelvin}
                      offset={getX(Number(stopKelvin)) / width}
                      stopColor={color}
                    />
                  ))}
                </LinearGradient>
              </Defs>
              <Rect
                y={BAR_TOP}
                width={width}
                height={BAR_HEIGHT}
                rx={9}
                fill="url(#kelvin)"
                stroke={colors.border}
              />
              {sourceKelvin !== null && (
                <>
                  <Circle
                    cx={getX(sourceKelvin)}
                    cy={BAR_MIDDLE}
                    r={5}
                    fill={colors.bar}
                  />
                  <Path
                    d={`M${getX(sourceKelvin)} ${BAR_MIDDLE}H${getX(kelvin ?? sourceKelvin)}`}
                    stroke={colors.bar}
                    strokeWidth={2}
                  />
                </>
              )}
              {kelvin !== null && (
                <Rect
                  x={getX(kelvin) - 4}
                  y={1}
                  width={8}
                  height={DRAWING_HEIGHT - 2}
                  rx={4}
                  fill={colors.barText}
                  stroke={colors.bar}
                  strokeWidth={2}
                />
              )}
            </Svg>
            {TICKS_KELVIN.map(tick => (
              <ChartLabel
                key={tick}
                text={String(tick)}
                x={getX(tick)}
                y={DRAWING_HEIGHT + 10}
                width={48}
              />
            ))}
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({scale: {height: DRAWING_HEIGHT + 18}});

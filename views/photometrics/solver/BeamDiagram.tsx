import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import {ChartLabel} from '../../../components/charts/ChartLabel';
import type {Solution} from '../../../domain/photometrics/solver';
import {darkColors} from '../../../helpers/tokens';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {listBeamWidths} from '../figureText';
import {messages} from '../messages';
import {useUnits} from '../useUnits';

const HEIGHT = 150;
const MAX_HALF_WIDTH = HEIGHT / 2 - 8;
const FIXTURE_LENGTH = 34;
const MIN_THROW = 130;
const SIDE_MARGIN = 28;
/** Longer than any drawing. */
const FAR_LENGTH = 2000;
const LIGHT_COLOR = '#FFC65C';
/** A lantern on its yoke, with the center of its lens at the origin. */
const FIXTURE_PATH =
  'M0 -10V10H-7V7H-12V11H-30L-34 6V-6L-30 -11H-12V-7H-7V-10ZM-21 0V-22M-27 -22H-15';

/** Returns where a ray meets the inclined surface. A ray that misses it leaves the drawing. */
function getRayEnd(
  rayDeg: number,
  throwLength: number,
  incidenceDeg: number,
): string {
  const [ray, incidence] = [rayDeg, incidenceDeg].map(
    angleDeg => (angleDeg * Math.PI) / 180,
  );
  const approach = Math.cos(ray + incidence);
  const length =
    approach > 0
      ? Math.min(FAR_LENGTH, (throwLength * Math.cos(incidence)) / approach)
      : FAR_LENGTH;
  return `${length * Math.cos(ray)} ${-length * Math.sin(ray)}`;
}

/** A side view with true angles. It is a dark stage in both themes. */
export function BeamDiagram({
  solution: {output, distanceMeters, incidenceDeg},
}: {
  solution: Solution;
}) {
  const {formatMessage} = useIntl();
  const distance = useUnits().formatDistance(distanceMeters);
  const {width, onLayout} = useLayoutSize();

  const widths = output.isPeakOffAxis ? [] : listBeamWidths(output);
  const halfAnglesDeg = widths.map(({anglesDeg}) =>
    Math.min(89, anglesDeg[0] / 2),
  );
  const fittingThrow =
    MAX_HALF_WIDTH / Math.tan((Math.max(1, ...halfAnglesDeg) * Math.PI) / 180);
  const throwLength = Math.min(
    Math.max(MIN_THROW, fittingThrow),
    width - FIXTURE_LENGTH - 2 * SIDE_MARGIN,
  );
  const lensX = (width - throwLength + FIXTURE_LENGTH) / 2;
  const getConePath = (halfAngleDeg: number) =>
    `M0 0L${[halfAngleDeg, 0, -halfAngleDeg].map(rayDeg => getRayEnd(rayDeg, throwLength, incidenceDeg)).join('L')}Z`;

  return (
    <View
      accessible
      role="img"
      aria-label={formatMessage(messages.beamDiagram, {distance})}
      onLayout={onLayout}
      style={styles.stage}>
      {width > 0 && (
        <>
          <Svg width={width} height={HEIGHT}>
            <Defs>
              <LinearGradient
                id="beam"
                gradientUnits="userSpaceOnUse"
                x1={0}
                y1={0}
                x2={throwLength}
                y2={0}>
                <Stop offset={0} stopColor={LIGHT_COLOR} stopOpacity={0.7} />
                <Stop
                  offset={0.55}
                  stopColor={LIGHT_COLOR}
                  stopOpacity={0.22}
                />
                <Stop offset={1} stopColor={LIGHT_COLOR} stopOpacity={0.14} />
              </LinearGradient>
            </Defs>
            <G transform={`translate(${lensX} ${HEIGHT / 2})`}>
              {halfAnglesDeg.map((halfAngleDeg, index) => (
                <Path
                  key={index}
                  d={getConePath(halfAngleDeg)}
                  fill="url(#beam)"
                />
              ))}
              <Path
                d={`M0 0H${throwLength}`}
                stroke={LIGHT_COLOR}
                strokeDasharray="3 4"
              />
              <Path
                d={`M0 ${-FAR_LENGTH}V${FAR_LENGTH}H${FAR_LENGTH}V${-FAR_LENGTH}Z`}
                transform={`translate(${throwLength} 0) rotate(${incidenceDeg})`}
                fill={darkColors.surfaceRaised}
                stroke={darkColors.textMuted}
                strokeWidth={1.5}
              />
              <Circle cx={throwLength} r={4} fill={LIGHT_COLOR} />
              <Path
                d={FIXTURE_PATH}
                fill={darkColors.surface}
                stroke={darkColors.text}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
            </G>
          </Svg>
          <ChartLabel
            text={distance}
            x={lensX + throwLength - 12}
            y={HEIGHT / 2 - 11}
            width={90}
            align="right"
            color="barText"
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    height: HEIGHT,
    borderRadius: 8,
    backgroundColor: darkColors.background,
    overflow: 'hidden',
  },
});

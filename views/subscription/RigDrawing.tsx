import times from 'lodash-es/times';
import Svg, {Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {useColors} from '../../helpers/theme';

const TRUSS_PATH = `M20 4H320M20 19H320M20 19${times(15, () => 'l10-15l10 15').join('')}`;
const FIXTURES = [
  {x: 60, tiltDeg: -28, beamId: 'warmBeam'},
  {x: 115, tiltDeg: -12, beamId: 'coolBeam'},
  {x: 170, tiltDeg: 0, beamId: 'warmBeam'},
  {x: 225, tiltDeg: 12, beamId: 'coolBeam'},
  {x: 280, tiltDeg: 28, beamId: 'warmBeam'},
];

/** A truss with five lit fixtures. */
export function RigDrawing() {
  const colors = useColors();
  const beamColors = {warmBeam: colors.accentFill, coolBeam: colors.data};
  return (
    <Svg aria-hidden width="100%" height={124} viewBox="0 0 340 124">
      <Defs>
        {Object.entries(beamColors).map(([id, color]) => (
          <LinearGradient key={id} id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.9} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        ))}
      </Defs>
      <Path
        d={TRUSS_PATH}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {FIXTURES.map(({x, tiltDeg, beamId}) => (
        <G key={x} transform={`translate(${x} 29)`}>
          <Path d="M0-10V0" stroke={colors.text} strokeWidth={2.5} />
          <G transform={`rotate(${tiltDeg})`}>
            <Path d="M-6 16H6L30 95H-30Z" fill={`url(#${beamId})`} />
            <Rect
              x={-7}
              y={-3}
              width={14}
              height={18}
              rx={4}
              fill={colors.text}
            />
          </G>
        </G>
      ))}
    </Svg>
  );
}

import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../../helpers/theme';
import type {ColorName} from '../../../helpers/tokens';

export const BAR_PITCH = 5;
const BAR_WIDTH = 3;

interface WaveformProps {
  /** One bar each, in 0..1. */
  levels: readonly number[];
  height: number;
  /** How many of the first bars take color. */
  coloredCount: number;
  color: ColorName;
}

export function Waveform({levels, height, coloredCount, color}: WaveformProps) {
  const colors = useColors();
  const bars = levels.map((level, index) => {
    const barHeight = Math.max(1, level * (height - BAR_WIDTH));
    return `M${(index + 0.5) * BAR_PITCH} ${(height - barHeight) / 2}v${barHeight}`;
  });
  const barProps = {strokeWidth: BAR_WIDTH, strokeLinecap: 'round'} as const;
  return (
    <Svg aria-hidden width="100%" height={height}>
      <Path
        {...barProps}
        d={bars.slice(0, coloredCount).join('')}
        stroke={colors[color]}
      />
      <Path
        {...barProps}
        d={bars.slice(coloredCount).join('')}
        stroke={colors.textMuted}
        strokeOpacity={0.5}
      />
    </Svg>
  );
}

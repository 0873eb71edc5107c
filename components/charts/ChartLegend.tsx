import identity from 'lodash-es/identity';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {spacing} from '../../helpers/tokens';
import {Text} from '../Text';
import {SeriesLine, type ChartSeries} from './SeriesLine';

const KEY_SIZE = 14;
const LINE_POINTS = [
  {x: 0, y: KEY_SIZE / 2},
  {x: KEY_SIZE, y: KEY_SIZE / 2},
];
const DOT_POINTS = [{x: KEY_SIZE / 2, y: KEY_SIZE / 2}];

export function ChartLegend({series}: {series: readonly ChartSeries[]}) {
  return (
    <View style={styles.legend}>
      {series.map(({label, color, line}, index) => (
        <View key={index} style={styles.entry}>
          <Svg width={KEY_SIZE} height={KEY_SIZE}>
            <SeriesLine
              series={{
                color,
                line,
                hasDots: line === 'none',
                points: line === 'none' ? DOT_POINTS : LINE_POINTS,
              }}
              scaleX={identity}
              scaleY={identity}
              baselineY={KEY_SIZE}
            />
          </Svg>
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    marginTop: spacing.sm,
  },
  entry: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6},
  label: {flexShrink: 1},
});

import sum from 'lodash-es/sum';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {StatusDot} from '../../components/Badge';
import {Text} from '../../components/Text';
import {formatByteSize} from '../../helpers/formatByteSize';
import {createThemedStyles, useColors} from '../../helpers/theme';
import {PILL_RADIUS, spacing, type ColorName} from '../../helpers/tokens';
import type {
  StorageCategory,
  StorageUsage,
} from '../../store/files/measureStorage';
import {messages} from './messages';

const SEGMENTS: {category: StorageCategory; color: ColorName}[] = [
  {category: 'shows', color: 'accentFill'},
  {category: 'scouts', color: 'data'},
  {category: 'fixtures', color: 'success'},
  {category: 'files', color: 'text'},
  {category: 'deleted', color: 'danger'},
  {category: 'other', color: 'textMuted'},
];

/** usage is undefined while it is being measured. */
export function DiskUsageBar({usage}: {usage: StorageUsage | undefined}) {
  const {formatMessage} = useIntl();
  const colors = useColors();
  const styles = useThemedStyles();
  const segments = SEGMENTS.map(segment => ({
    ...segment,
    sizeBytes: usage?.[segment.category] ?? 0,
  })).filter(({sizeBytes}) => sizeBytes > 0);

  return (
    <View style={styles.chart}>
      <Text variant="rowTitle">
        {usage
          ? formatMessage(messages.storageUsed, {
              size: formatByteSize(sum(Object.values(usage))),
            })
          : formatMessage(messages.measuring)}
      </Text>
      <View aria-hidden style={styles.bar}>
        {segments.map(({category, color, sizeBytes}) => (
          <View
            key={category}
            style={[
              styles.segment,
              {flexGrow: sizeBytes, backgroundColor: colors[color]},
            ]}
          />
        ))}
      </View>
      {segments.map(({category, color, sizeBytes}) => (
        <View key={category} accessible style={styles.legendRow}>
          <StatusDot color={color} />
          <Text style={styles.legendLabel}>
            {formatMessage(messages[category])}
          </Text>
          <Text color="textMuted">{formatByteSize(sizeBytes)}</Text>
        </View>
      ))}
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  chart: {gap: spacing.sm, padding: spacing.lg},
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    marginVertical: spacing.xs,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  segment: {flexBasis: 3},
  legendRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  legendLabel: {flex: 1},
}));

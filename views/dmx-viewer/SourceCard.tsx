import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Badge, StatusDot} from '../../components/Badge';
import {useDescribeUniverse} from '../../components/network/networkText';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getSourceTitle} from '../../domain/network/Source';
import type {Viewer} from '../../domain/network/viewer/Viewer';
import {createThemedStyles} from '../../helpers/theme';
import {CORNER_RADIUS, MIN_TOUCH_SIZE, spacing} from '../../helpers/tokens';
import {messages} from './messages';
import {haveSameStatuses, listSourceStatuses} from './sourceStatus';
import {MAX_CELL_FONT_SCALE} from './useViewerLayout';
import {useViewerState} from './useViewerState';

const MAX_ROW_COUNT = 3;

export function SourceCard({
  viewer,
  onPress,
}: {
  viewer: Viewer;
  onPress: () => void;
}) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const describeUniverse = useDescribeUniverse();
  const selectedId = useViewerState(viewer, 'selectedSourceId');
  const sources = useViewerState(viewer, 'sources', haveSameStatuses);
  const statuses = listSourceStatuses(sources).filter(
    ({source}) => selectedId === null || source.id === selectedId,
  );

  return (
    <Touchable
      accessibilityHint={formatMessage(messages.sourcesHint)}
      onPress={onPress}
      style={styles.card}>
      {statuses.length === 0 && (
        <Text color="textMuted">
          {formatMessage(messages.listeningTo, {
            universe: describeUniverse(viewer.target),
          })}
        </Text>
      )}
      {statuses.slice(0, MAX_ROW_COUNT).map(({source, badge, rate}) => (
        <View key={source.id} style={styles.row}>
          <StatusDot color={badge.tone ?? 'textMuted'} />
          <Text
            color={selectedId ? 'accent' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.name}>
            {selectedId
              ? formatMessage(messages.onlySource, {
                  source: getSourceTitle(source),
                })
              : getSourceTitle(source)}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
            {rate}
          </Text>
          <Badge {...badge} />
        </View>
      ))}
      {statuses.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="textMuted">
          {formatMessage(messages.moreSources, {
            count: statuses.length - MAX_ROW_COUNT,
          })}
        </Text>
      )}
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flex: 1},
}));

import chunk from 'lodash-es/chunk';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../helpers/navigation';
import {
  createThemedStyles,
  useIsLargeText,
  useIsWideLayout,
} from '../../helpers/theme';
import {CORNER_RADIUS, spacing, type ColorName} from '../../helpers/tokens';
import {messages} from './messages';
import type {Tool} from './tools';

interface ToolGridProps {
  tools: readonly Tool[];
  wideColumnCount: number;
  iconColor: ColorName;
  /** Replaces each tile's caption. */
  warning?: string;
}

export function ToolGrid({
  tools,
  wideColumnCount,
  ...tileProps
}: ToolGridProps) {
  const styles = useThemedStyles();
  const isWide = useIsWideLayout();
  const phoneColumnCount = useIsLargeText() ? 1 : 2;
  const columnCount = isWide ? wideColumnCount : phoneColumnCount;

  return chunk(tools, columnCount).map(rowTools => (
    <View key={rowTools[0].screenName} style={styles.row}>
      {rowTools.map(tool => (
        <ToolTile
          key={tool.screenName}
          {...tileProps}
          tool={tool}
          isHorizontal={columnCount === 1}
        />
      ))}
    </View>
  ));
}

function ToolTile({
  tool: {screenName, icon},
  iconColor,
  warning,
  isHorizontal,
}: Pick<ToolGridProps, 'iconColor' | 'warning'> & {
  tool: Tool;
  isHorizontal: boolean;
}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const styles = useThemedStyles();
  const isWide = useIsWideLayout();
  const title = formatMessage(messages[`${screenName}.title`]);
  const caption = formatMessage(messages[`${screenName}.caption`]);
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={warning ?? caption}
      onPress={() => openScreen(screenName)}
      style={[
        styles.tile,
        isWide && styles.wideTile,
        isHorizontal && styles.horizontalTile,
      ]}>
      <Icon icon={icon} size={isWide ? 32 : 26} color={iconColor} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {warning ? (
          <Badge tone="warning" label={warning} />
        ) : (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  wideTile: {gap: spacing.xl, padding: spacing.lg},
  horizontalTile: {flexDirection: 'row', alignItems: 'center'},
  texts: {flexShrink: 1, alignItems: 'flex-start', gap: 3},
}));

import chunk from 'lodash-es/chunk';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../helpers/navigation';
import {createThemedStyles, useIsWideLayout} from '../../helpers/theme';
import {CORNER_RADIUS, spacing, type ColorName} from '../../helpers/tokens';
import {messages} from './messages';
import type {Tool} from './tools';

const PHONE_COLUMN_COUNT = 2;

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
  iconColor,
  warning,
}: ToolGridProps) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const styles = useThemedStyles();
  const isWide = useIsWideLayout();

  return chunk(tools, isWide ? wideColumnCount : PHONE_COLUMN_COUNT).map(
    rowTools => (
      <View key={rowTools[0].screenName} style={styles.row}>
        {rowTools.map(({screenName, icon}) => {
          const title = formatMessage(messages[`${screenName}.title`]);
          const caption = formatMessage(messages[`${screenName}.caption`]);
          return (
            <Touchable
              key={screenName}
              aria-label={title}
              accessibilityHint={warning ?? caption}
              onPress={() => openScreen(screenName)}
              style={[styles.tile, isWide && styles.wideTile]}>
              <View style={[styles.icon, isWide && styles.wideIcon]}>
                <Icon icon={icon} size={isWide ? 32 : 26} color={iconColor} />
              </View>
              <Text variant="rowTitle" maxFontSizeMultiplier={1.35}>
                {title}
              </Text>
              {warning ? (
                <Badge tone="warning" label={warning} />
              ) : (
                <Text variant="caption" color="textMuted">
                  {caption}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    ),
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 3,
    padding: spacing.md,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  wideTile: {padding: spacing.lg},
  icon: {marginBottom: spacing.sm},
  wideIcon: {marginBottom: spacing.xl},
}));

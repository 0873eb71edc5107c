import RightOutlined from '@ant-design/icons-svg/es/asn/RightOutlined';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type ColorName} from '../helpers/tokens';
import {Icon} from './icons/Icon';
import type {IconDefinition} from './icons/iconShape';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface RowProps {
  title: string;
  titleColor?: ColorName;
  /** The title is a sentence, and must not be truncated at two lines. */
  hasFullTitle?: boolean;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconDefinition;
  iconColor?: ColorName;
  /** Muted text at the end of the row. */
  value?: string;
  /** Passive content before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A separate control beside the row's own touch area. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Row({
  title,
  titleColor,
  hasFullTitle,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  iconColor = 'textMuted',
  value,
  leading,
  trailing,
  accessory,
  hasChevron,
  isSelected,
  onPress,
  onLongPress,
}: RowProps) {
  const contentStyle = [
    styles.content,
    accessory ? styles.beforeAccessory : null,
  ];
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text
          variant="rowTitle"
          color={titleColor}
          numberOfLines={hasFullTitle ? undefined : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textMuted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon icon={RightOutlined} size={14} color="textMuted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-selected={isSelected}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

/** A read-only label and value, for a RowGroup of facts. */
export function ValueRow({
  label,
  value,
  valueColor = 'textMuted',
}: {
  label: string;
  value: string;
  valueColor?: ColorName;
}) {
  return (
    <View accessible style={styles.valueRow}>
      <Text style={styles.valueRowLabel}>{label}</Text>
      <Text selectable color={valueColor} style={styles.valueRowValue}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  beforeAccessory: {paddingRight: 0},
  texts: {flex: 1, gap: 2},
  value: {maxWidth: '50%', textAlign: 'right'},
  accessory: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  valueRow: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  valueRowLabel: {maxWidth: '55%'},
  valueRowValue: {flex: 1, textAlign: 'right'},
});

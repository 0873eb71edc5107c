import CheckCircleOutlined from '@ant-design/icons-svg/es/asn/CheckCircleOutlined';
import InfoCircleOutlined from '@ant-design/icons-svg/es/asn/InfoCircleOutlined';
import WarningOutlined from '@ant-design/icons-svg/es/asn/WarningOutlined';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../helpers/theme';
import {applyOpacity, CORNER_RADIUS, spacing} from '../helpers/tokens';
import {Button, type ButtonProps} from './Button';
import {Icon} from './icons/Icon';
import {Text} from './Text';

const TONE_ICONS = {
  data: InfoCircleOutlined,
  success: CheckCircleOutlined,
  warning: WarningOutlined,
  danger: WarningOutlined,
};

interface BannerProps {
  tone: keyof typeof TONE_ICONS;
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** A notice inside a screen's content. */
export function Banner({tone, title, message, action}: BannerProps) {
  const colors = useColors();
  return (
    <View
      style={[styles.banner, {backgroundColor: applyOpacity(colors[tone])}]}>
      <Icon icon={TONE_ICONS[tone]} size={20} color={tone} />
      <View style={styles.content}>
        <View accessible role="alert" style={styles.texts}>
          {title ? (
            <Text variant="control" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption">{message}</Text>
        </View>
        {action && <Button {...action} variant="plain" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: CORNER_RADIUS,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  texts: {flexGrow: 1, flexBasis: 170, gap: 2, paddingVertical: spacing.md},
  action: {minWidth: 44, paddingHorizontal: 0},
});

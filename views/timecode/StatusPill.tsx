import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {StatusDot} from '../../components/Badge';
import {Text} from '../../components/Text';
import {useColors} from '../../helpers/theme';
import {applyOpacity, PILL_RADIUS, spacing} from '../../helpers/tokens';
import {messages} from './messages';

const STATUS_COLORS = {
  ready: 'textMuted',
  invalid: 'warning',
  sending: 'danger',
  noSignal: 'textMuted',
  locked: 'success',
  lost: 'warning',
  notJammed: 'textMuted',
  waiting: 'accent',
  jammed: 'success',
  jammedSending: 'danger',
} as const;

export type Status = keyof typeof STATUS_COLORS;

export function StatusPill({status}: {status: Status}) {
  const {formatMessage} = useIntl();
  const color = STATUS_COLORS[status];
  const backgroundColor = applyOpacity(useColors()[color]);
  return (
    <View aria-live="polite" style={[styles.pill, {backgroundColor}]}>
      <StatusDot color={color} />
      <Text variant="label" color={color}>
        {formatMessage(messages[`status.${status}`])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: PILL_RADIUS,
  },
});

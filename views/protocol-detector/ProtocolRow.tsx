import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Sparkline} from '../../components/charts/Sparkline';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import type {ProtocolActivity} from '../../domain/network/detector/Detector';
import {spacing} from '../../helpers/tokens';
import {formatRate, formatIdleTime} from './activityText';
import {messages} from './messages';

export function ProtocolRow({
  activity,
  onPress,
}: {
  activity: ProtocolActivity;
  onPress: () => void;
}) {
  const {formatMessage} = useIntl();
  const {protocol, match, rates, senders, idleMs, failure} = activity;

  if (!match) {
    const use = formatMessage(messages[`use.${protocol.id}`]);
    const isAnnounced = protocol.isBroadcast || protocol.groupsByPort;
    return (
      <Row
        title={protocol.name}
        titleColor="textMuted"
        subtitle={
          isAnnounced ? use : `${use} · ${formatMessage(messages.unicastOnly)}`
        }
        trailing={
          failure && (
            <Badge tone="warning" label={formatMessage(messages.failed)} />
          )
        }
        onPress={onPress}
      />
    );
  }
  const senderText =
    senders.length === 1
      ? senders[0].address
      : formatMessage(messages.senderCount, {count: senders.length});
  return (
    <Row
      title={protocol.name}
      subtitle={`${senderText} · ${formatIdleTime(idleMs)}`}
      trailing={
        <View style={styles.figures}>
          <View style={styles.rate}>
            <Sparkline values={rates} color="data" width={56} height={20} />
            <Text variant="control">{formatRate(rates)}</Text>
          </View>
          <Badge
            tone={match === 'signature' ? 'success' : undefined}
            label={formatMessage(messages[match])}
          />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  figures: {alignItems: 'flex-end', gap: spacing.xs},
  rate: {
    minWidth: 104,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

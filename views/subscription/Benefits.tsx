import ControlOutlined from '@ant-design/icons-svg/es/asn/ControlOutlined';
import DisconnectOutlined from '@ant-design/icons-svg/es/asn/DisconnectOutlined';
import GatewayOutlined from '@ant-design/icons-svg/es/asn/GatewayOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {spacing} from '../../helpers/tokens';
import {messages} from './messages';

const BENEFITS = [
  {id: 'output', icon: ControlOutlined},
  {id: 'documents', icon: GatewayOutlined},
  {id: 'offline', icon: DisconnectOutlined},
] as const;

export function Benefits() {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({id, icon}) => (
        <View key={id} accessible style={styles.benefit}>
          <Icon icon={icon} size={24} color="accent" />
          <View style={styles.texts}>
            <Text variant="rowTitle">
              {formatMessage(messages[`${id}.title`])}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatMessage(messages[`${id}.text`])}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});

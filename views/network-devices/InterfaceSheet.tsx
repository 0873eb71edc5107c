import ApiOutlined from '@ant-design/icons-svg/es/asn/ApiOutlined';
import CheckCircleFilled from '@ant-design/icons-svg/es/asn/CheckCircleFilled';
import WifiOutlined from '@ant-design/icons-svg/es/asn/WifiOutlined';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {Icon} from '../../components/icons/Icon';
import {networkMessages} from '../../components/network/messages';
import {Row} from '../../components/Row';
import {Sheet} from '../../components/sheets/Sheet';
import {Text} from '../../components/Text';
import {getSubnetMask} from '../../domain/network/ipv4';
import {useObservable} from '../../helpers/useObservable';
import {useServices} from '../../services/useServices';
import {messages} from './messages';

export function InterfaceSheet({onClose}: {onClose: () => void}) {
  const {formatMessage} = useIntl();
  const {showNetwork} = useServices();
  const interfaces = useObservable(showNetwork.interfaces);
  const activeName = useObservable(showNetwork.activeInterface)?.name;
  return (
    <Sheet title={formatMessage(messages.connection)} onClose={onClose}>
      <RowGroup>
        {interfaces.map(({name, kind, address, prefixLength}) => (
          <Row
            key={`${name} ${address}`}
            icon={kind === 'wifi' ? WifiOutlined : ApiOutlined}
            iconColor="data"
            title={formatMessage(networkMessages[kind])}
            subtitle={formatMessage(messages.interfaceDetail, {
              name,
              address,
              mask: getSubnetMask(prefixLength),
            })}
            isSelected={name === activeName}
            trailing={
              name === activeName && (
                <Icon icon={CheckCircleFilled} color="accent" />
              )
            }
            onPress={() => showNetwork.selectInterface(name)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted">
        {formatMessage(
          interfaces.length > 1
            ? messages.severalInterfaces
            : messages.oneInterface,
        )}
      </Text>
    </Sheet>
  );
}

import WifiOutlined from '@ant-design/icons-svg/es/asn/WifiOutlined';
import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {useObservable} from '../../helpers/useObservable';
import {useServices} from '../../services/useServices';
import {messages} from './messages';
import {PermissionGuard} from './PermissionGuard';
import {StateView} from './StateView';

interface NetworkGuardProps extends PropsWithChildren {
  /** One sentence on what the tool will do once connected. */
  outcome: string;
}

/** Renders children only on a show network with local network access. */
export function NetworkGuard({outcome, children}: NetworkGuardProps) {
  const {formatMessage} = useIntl();
  const {showNetwork, links} = useServices();
  if (useObservable(showNetwork.activeInterface)) {
    return (
      <PermissionGuard permission="localNetwork">{children}</PermissionGuard>
    );
  }
  return (
    <StateView
      icon={WifiOutlined}
      iconColor="data"
      title={formatMessage(messages.offlineTitle)}
      message={formatMessage(messages.offlineMessage, {outcome})}
      actions={[
        {
          label: formatMessage(messages.openSettings),
          onPress: links.openNetworkSettings,
        },
      ]}
    />
  );
}

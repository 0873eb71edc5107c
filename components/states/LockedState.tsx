import LockOutlined from '@ant-design/icons-svg/es/asn/LockOutlined';
import {useIntl} from 'react-intl';
import {useNavigation} from '../../helpers/navigation';
import {messages} from './messages';
import {StateView} from './StateView';

export function LockedState() {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  return (
    <StateView
      icon={LockOutlined}
      title={formatMessage(messages.lockedTitle)}
      message={formatMessage(messages.lockedMessage)}
      actions={[
        {
          label: formatMessage(messages.seePlans),
          variant: 'primary',
          onPress: () => openScreen('Paywall'),
        },
      ]}
    />
  );
}

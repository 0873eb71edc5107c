import WarningOutlined from '@ant-design/icons-svg/es/asn/WarningOutlined';
import {useIntl} from 'react-intl';
import {commonMessages} from '../../helpers/messages';
import {StateView, type StateViewProps} from './StateView';

interface ErrorStateProps extends Omit<StateViewProps, 'icon' | 'iconColor'> {
  onRetry?: () => void;
}

export function ErrorState({onRetry, actions = [], ...props}: ErrorStateProps) {
  const {formatMessage} = useIntl();
  const retryActions = onRetry
    ? [{label: formatMessage(commonMessages.retry), onPress: onRetry}]
    : [];
  return (
    <StateView
      {...props}
      icon={WarningOutlined}
      iconColor="warning"
      actions={[...retryActions, ...actions]}
    />
  );
}

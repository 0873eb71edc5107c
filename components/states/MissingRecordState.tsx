import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import {useIntl} from 'react-intl';
import {useNavigation} from '../../helpers/navigation';
import {messages} from './messages';
import {StateView} from './StateView';

/** For a screen whose record was deleted while it was open. */
export function MissingRecordState() {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  return (
    <StateView
      icon={DeleteOutlined}
      iconColor="textMuted"
      title={formatMessage(messages.missingTitle)}
      message={formatMessage(messages.missingMessage)}
      actions={[{label: formatMessage(messages.goBack), onPress: closeScreen}]}
    />
  );
}

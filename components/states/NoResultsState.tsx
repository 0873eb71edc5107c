import SearchOutlined from '@ant-design/icons-svg/es/asn/SearchOutlined';
import {useIntl} from 'react-intl';
import {messages} from './messages';
import {StateView} from './StateView';

export function NoResultsState({query}: {query: string}) {
  const {formatMessage} = useIntl();
  return (
    <StateView
      icon={SearchOutlined}
      iconColor="textMuted"
      title={formatMessage(messages.noResultsTitle)}
      message={formatMessage(messages.noResultsMessage, {query: query.trim()})}
    />
  );
}

import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {messages} from './messages';
import {useSession, useSessionValue} from './sessionContext';

/** Says why the audio stopped by itself. */
export function NoticeBanner() {
  const {formatMessage} = useIntl();
  const session = useSession();
  const reason = useSessionValue(({notice}) => notice?.reason);
  const detail = useSessionValue(({notice}) =>
    notice?.reason === 'failed' ? notice.detail : '',
  );
  if (!reason) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={formatMessage(messages[`${reason}.title`])}
      message={formatMessage(messages[`${reason}.message`], {detail})}
      action={{
        label: formatMessage(messages.dismiss),
        onPress: () => session.dismissNotice(),
      }}
    />
  );
}

import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {commonMessages} from '../../helpers/messages';
import {messages} from './messages';

const NOTICE_TONES = {
  unreachable: 'warning',
  pending: 'data',
  refused: 'danger',
  nothingToRestore: 'data',
} as const;

export type StoreNoticeKind = keyof typeof NOTICE_TONES;

export function StoreNotice({
  kind,
  onRetry,
}: {
  kind: StoreNoticeKind;
  onRetry?: () => void;
}) {
  const {formatMessage} = useIntl();
  return (
    <Banner
      tone={NOTICE_TONES[kind]}
      title={formatMessage(messages[`${kind}.title`])}
      message={formatMessage(messages[`${kind}.text`])}
      action={
        onRetry && {
          label: formatMessage(commonMessages.retry),
          onPress: onRetry,
        }
      }
    />
  );
}

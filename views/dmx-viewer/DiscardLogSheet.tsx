import {useIntl} from 'react-intl';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {messages} from './messages';

export type DiscardAction = 'close' | 'restart';

export function DiscardLogSheet({
  action,
  onDiscard,
  onClose,
}: {
  action: DiscardAction;
  onDiscard: () => void;
  onClose: () => void;
}) {
  const {formatMessage} = useIntl();
  return (
    <ConfirmSheet
      isDestructive
      title={formatMessage(messages[`${action}FinderTitle`])}
      message={formatMessage(messages.discardLogMessage)}
      confirmLabel={formatMessage(messages[`${action}AndClear`])}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

import {useIntl} from 'react-intl';
import {ConfirmSheet} from '../sheets/ConfirmSheet';
import {messages} from './messages';

export function DiscardSheet({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}) {
  const {formatMessage} = useIntl();
  return (
    <ConfirmSheet
      isDestructive
      title={formatMessage(messages.discardTitle)}
      message={formatMessage(messages.discardMessage)}
      confirmLabel={formatMessage(messages.discard)}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

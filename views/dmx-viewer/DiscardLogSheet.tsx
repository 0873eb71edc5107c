import {useIntl} from 'react-intl';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {messages} from './messages';

export function DiscardLogSheet({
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
      title={formatMessage(messages.closeFinderTitle)}
      message={formatMessage(messages.closeFinderMessage)}
      confirmLabel={formatMessage(messages.closeAndClear)}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

import {useIntl} from 'react-intl';
import {commonMessages} from '../../helpers/messages';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {messages} from './messages';

export function DeliveryButtons({
  onSave,
  onShare,
}: {
  onSave: () => void;
  onShare: () => void;
}) {
  const {formatMessage} = useIntl();
  return (
    <ButtonRow>
      <Button label={formatMessage(messages.saveToFiles)} onPress={onSave} />
      <Button
        variant="primary"
        label={formatMessage(commonMessages.share)}
        onPress={onShare}
      />
    </ButtonRow>
  );
}

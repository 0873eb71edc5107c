import {useIntl} from 'react-intl';
import {commonMessages} from '../../helpers/messages';
import {Button, type ButtonProps} from '../Button';
import {ButtonRow} from '../ButtonRow';

/** A sheet's footer: Cancel beside the button that confirms. */
export function SheetButtons({
  onCancel,
  ...confirmProps
}: ButtonProps & {onCancel: () => void}) {
  const {formatMessage} = useIntl();
  return (
    <ButtonRow>
      <Button label={formatMessage(commonMessages.cancel)} onPress={onCancel} />
      <Button variant="primary" {...confirmProps} />
    </ButtonRow>
  );
}

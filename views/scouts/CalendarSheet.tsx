import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/sheets/Sheet';
import {commonMessages} from '../../helpers/messages';
import {useColors} from '../../helpers/theme';
import {darkColors} from '../../helpers/tokens';
import type {DatePickerProps} from '../../services/media/DatePicker';
import {useServices} from '../../services/useServices';
import {messages} from './messages';

/** Presents the system's calendar. Mount it to open it. */
export function CalendarSheet(
  props: Pick<DatePickerProps, 'date' | 'onChange' | 'onClose'>,
) {
  const {formatMessage} = useIntl();
  const {datePicker} = useServices();
  const colors = useColors();
  const calendar = (
    <datePicker.View
      {...props}
      theme={colors === darkColors ? 'dark' : 'light'}
      accentColor={colors.accent}
    />
  );
  if (datePicker.isDialog) {
    return calendar;
  }
  return (
    <Sheet
      title={formatMessage(messages.chooseDate)}
      footer={
        <Button
          variant="primary"
          label={formatMessage(commonMessages.done)}
          onPress={props.onClose}
        />
      }
      onClose={props.onClose}>
      {calendar}
    </Sheet>
  );
}

import {FormikProvider, type FormikValues} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {commonMessages} from '../../helpers/messages';
import {Sheet} from '../sheets/Sheet';
import {SheetButtons} from '../sheets/SheetButtons';
import {DiscardSheet} from './DiscardSheet';
import {useForm, type FormProps} from './useForm';

/** A short form that stays inside its screen. */
export function FormSheet<Values extends FormikValues>({
  onClose,
  ...props
}: FormProps<Values> & {onClose: () => void}) {
  const {formatMessage} = useIntl();
  const form = useForm(props);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Sheet
        title={props.title}
        onClose={form.dirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={
          <SheetButtons
            label={props.submitLabel ?? formatMessage(commonMessages.save)}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
            onCancel={onClose}
          />
        }>
        <FormikProvider value={form}>{props.children}</FormikProvider>
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardSheet
          onDiscard={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

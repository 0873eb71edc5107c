import {useFormikContext} from 'formik';
import {useIntl} from 'react-intl';
import {object} from 'yup';
import {commonMessages} from '../../helpers/messages';
import {FormTextField} from './formFields';
import {FormSheet} from './FormSheet';
import {createNameSchema} from './schemas';

interface NameSheetProps {
  title: string;
  initialName?: string;
  submitLabel?: string;
  /** Receives the trimmed name. */
  onSubmit: (name: string) => void;
  /** Also called before onSubmit. */
  onClose: () => void;
}

/** Asks for one name, to create or rename something. */
export function NameSheet({
  initialName = '',
  onSubmit,
  ...props
}: NameSheetProps) {
  return (
    <FormSheet
      {...props}
      initialValues={{name: initialName}}
      schema={object({name: createNameSchema()})}
      onSubmit={({name}) => {
        props.onClose();
        onSubmit(name.trim());
      }}>
      <NameField />
    </FormSheet>
  );
}

function NameField() {
  const {formatMessage} = useIntl();
  const {submitForm} = useFormikContext();
  return (
    <FormTextField
      name="name"
      label={formatMessage(commonMessages.name)}
      autoFocus
      selectTextOnFocus
      onSubmitEditing={submitForm}
    />
  );
}

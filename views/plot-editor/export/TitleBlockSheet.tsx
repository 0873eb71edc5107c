import mapValues from 'lodash-es/mapValues';
import {useIntl} from 'react-intl';
import {object} from 'yup';
import {FieldRow} from '../../../components/forms/Field';
import {FormTextField} from '../../../components/forms/formFields';
import {FormSheet} from '../../../components/forms/FormSheet';
import {createNameSchema} from '../../../components/forms/schemas';
import type {EditorSheetProps} from '../Editor';
import {exportMessages} from './messages';

export function TitleBlockSheet({editor, onClose}: EditorSheetProps) {
  const {formatMessage} = useIntl();
  const {name, drafter, contact, notes} = editor.plot;
  return (
    <FormSheet
      title={formatMessage(exportMessages.titleBlock)}
      initialValues={{name, drafter, contact, notes}}
      schema={object({name: createNameSchema()})}
      onSubmit={values => {
        onClose();
        editor.edit(plot => ({
          ...plot,
          ...mapValues(values, text => text.trim()),
        }));
      }}
      onClose={onClose}>
      <FormTextField
        name="name"
        label={formatMessage(exportMessages.drawingTitle)}
        hint={formatMessage(exportMessages.titleBlockHint)}
      />
      <FieldRow>
        <FormTextField
          name="drafter"
          label={formatMessage(exportMessages.drafter)}
          autoCapitalize="words"
        />
        <FormTextField
          name="contact"
          label={formatMessage(exportMessages.contact)}
          autoCapitalize="none"
        />
      </FieldRow>
      <FormTextField
        name="notes"
        label={formatMessage(exportMessages.notes)}
        multiline
      />
    </FormSheet>
  );
}

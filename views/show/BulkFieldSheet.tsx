import {useIntl} from 'react-intl';
import {object, string} from 'yup';
import {FormTextField} from '../../components/forms/formFields';
import {FormSheet} from '../../components/forms/FormSheet';
import {createNumberSchema} from '../../components/forms/schemas';
import {usePatchEdits} from '../../components/patch/usePatchEdits';
import {incrementText, MAX_FIXTURE_NUMBER} from '../../domain/patch/numbering';
import type {PatchEntry} from '../../domain/patch/records';
import {messages} from './messages';

export type BulkField =
  | 'fixtureNumber'
  | 'label'
  | 'positionName'
  | 'unitNumber'
  | 'circuit'
  | 'color';

interface BulkFieldSheetProps {
  entries: readonly PatchEntry[];
  field: BulkField;
  onClose: () => void;
}

/** Gives every entry the same text, or consecutive fixture or unit numbers. */
export function BulkFieldSheet({entries, field, onClose}: BulkFieldSheetProps) {
  const {formatMessage} = useIntl();
  const {changeEntries} = usePatchEdits();
  const isSequence = field === 'fixtureNumber' || field === 'unitNumber';
  const firstText = entries[0][field];

  function saveText(text: string) {
    changeEntries(
      entries.map((entry, index) => ({
        ...entry,
        [field]: isSequence ? incrementText(text, index) : text,
      })),
    );
    onClose();
  }

  return (
    <FormSheet
      title={formatMessage(messages[`${field}.action`])}
      initialValues={{
        text:
          isSequence || entries.every(entry => entry[field] === firstText)
            ? firstText
            : '',
      }}
      schema={object({
        text: isSequence
          ? createNumberSchema({
              min: 0,
              max: MAX_FIXTURE_NUMBER,
              isInteger: true,
            })
          : string(),
      })}
      onSubmit={({text}) => saveText(text.trim())}
      onClose={onClose}>
      <FormTextField
        name="text"
        label={formatMessage(messages[`${field}.field`])}
        hint={formatMessage(
          isSequence ? messages.renumberHint : messages.clearHint,
        )}
        inputMode={isSequence ? 'numeric' : 'text'}
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}

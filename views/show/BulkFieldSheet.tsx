import {useIntl} from 'react-intl';
import {object, string} from 'yup';
import {RowGroup} from '../../components/Card';
import {FormSwitchRow, FormTextField} from '../../components/forms/formFields';
import {FormSheet} from '../../components/forms/FormSheet';
import {createNumberSchema} from '../../components/forms/schemas';
import {usePatchEdits} from '../../components/patch/usePatchEdits';
import {createLabels, MAX_FIXTURE_NUMBER} from '../../domain/patch/numbering';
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

/** Gives every entry the same text, or texts that count up. */
export function BulkFieldSheet({entries, field, onClose}: BulkFieldSheetProps) {
  const {formatMessage} = useIntl();
  const {changeEntries} = usePatchEdits();
  const isSequence = field === 'fixtureNumber' || field === 'unitNumber';
  const firstText = entries[0][field];

  function saveText(text: string, countsUp: boolean) {
    const texts = countsUp
      ? createLabels(text, entries.length)
      : entries.map(() => text);
    changeEntries(
      entries.map((entry, index) => ({...entry, [field]: texts[index]})),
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
        countsUp: isSequence,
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
      onSubmit={({text, countsUp}) => saveText(text.trim(), countsUp)}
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
      {(field === 'label' || field === 'circuit') && entries.length > 1 && (
        <RowGroup>
          <FormSwitchRow
            name="countsUp"
            label={formatMessage(messages.countsUp)}
            description={formatMessage(messages.countsUpHint)}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}

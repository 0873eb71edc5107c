import xor from 'lodash-es/xor';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../../components/Card';
import {Field} from '../../../components/forms/Field';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Sheet} from '../../../components/sheets/Sheet';
import {
  LABEL_FIELDS,
  LABEL_PRESETS,
  type LabelField,
} from '../../../domain/plot/records';
import type {EditorSheetProps} from '../Editor';
import {Hint} from '../tools/Hint';
import {toolMessages} from '../tools/messages';
import {sheetMessages} from './messages';

const PRESET_NAMES = ['theatre', 'touring', 'film', 'power'] as const;

export function LabelFieldsSheet({editor, onClose}: EditorSheetProps) {
  const {formatMessage} = useIntl();
  const {labelFields} = editor.plot;
  const setFields = (fields: LabelField[]) =>
    editor.edit(plot => ({...plot, labelFields: fields}));
  return (
    <Sheet title={formatMessage(toolMessages.labelFields)} onClose={onClose}>
      <Field label={formatMessage(sheetMessages.presets)}>
        <SegmentedControl<LabelField[]>
          label={formatMessage(sheetMessages.presets)}
          options={PRESET_NAMES.map(name => ({
            value: LABEL_PRESETS[name],
            label: formatMessage(sheetMessages[`${name}Preset`]),
          }))}
          value={
            Object.values(LABEL_PRESETS).find(
              fields => xor(fields, labelFields).length === 0,
            ) ?? labelFields
          }
          onChange={setFields}
        />
      </Field>
      <Hint text={formatMessage(sheetMessages.zoomNote)} />
      <RowGroup>
        {LABEL_FIELDS.map(field => (
          <SwitchRow
            key={field}
            label={formatMessage(sheetMessages[field])}
            value={labelFields.includes(field)}
            onChange={() => setFields(xor(labelFields, [field]))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

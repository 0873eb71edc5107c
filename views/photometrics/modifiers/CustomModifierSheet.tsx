import {useIntl} from 'react-intl';
import {object} from 'yup';
import {FieldRow} from '../../../components/forms/Field';
import {FormTextField} from '../../../components/forms/formFields';
import {FormSheet} from '../../../components/forms/FormSheet';
import {SIGNED_KEYBOARD} from '../../../components/forms/readNumberField';
import {
  createNameSchema,
  createNumberSchema,
} from '../../../components/forms/schemas';
import type {CustomModifier} from '../../../domain/photometrics/records';
import {createRecordFields} from '../../../domain/records/StoredRecord';
import {parseDecimal} from '../../../domain/text/parseDecimal';
import {commonMessages} from '../../../helpers/messages';
import {useAppDispatch} from '../../../store/hooks';
import {saveRecords} from '../../../store/records/thunks';
import {messages} from '../messages';

const schema = object({
  name: createNameSchema(),
  stopLoss: createNumberSchema({min: 0, max: 12}),
  miredShift: createNumberSchema({min: -500, max: 500, isOptional: true}),
});

interface CustomModifierSheetProps {
  /** Absent for a new modifier. */
  modifier?: CustomModifier;
  onSaved?: (modifier: CustomModifier) => void;
  onClose: () => void;
}

export function CustomModifierSheet({
  modifier,
  onSaved,
  onClose,
}: CustomModifierSheetProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const initialValues = {
    name: modifier?.name ?? '',
    stopLoss: String(modifier?.stopLoss ?? ''),
    miredShift: String(modifier?.miredShift || ''),
  };

  function saveModifier(values: typeof initialValues) {
    const savedModifier = {
      ...(modifier ?? createRecordFields()),
      name: values.name.trim(),
      stopLoss: parseDecimal(values.stopLoss) ?? 0,
      miredShift: parseDecimal(values.miredShift) ?? 0,
    };
    dispatch(saveRecords({customModifiers: [savedModifier]}));
    onClose();
    onSaved?.(savedModifier);
  }

  return (
    <FormSheet
      title={formatMessage(
        modifier ? messages.editModifier : messages.newModifier,
      )}
      initialValues={initialValues}
      schema={schema}
      onSubmit={saveModifier}
      onClose={onClose}>
      <FormTextField
        name="name"
        label={formatMessage(commonMessages.name)}
        autoFocus={!modifier}
      />
      <FieldRow>
        <FormTextField
          name="stopLoss"
          label={formatMessage(messages.stopLoss)}
          unit={formatMessage(messages.stopsUnit, {stops: 0})}
          inputMode="decimal"
        />
        <FormTextField
          name="miredShift"
          label={formatMessage(messages.miredShift)}
          hint={formatMessage(messages.miredShiftHint)}
          placeholder="0"
          keyboardType={SIGNED_KEYBOARD}
        />
      </FieldRow>
    </FormSheet>
  );
}

import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {FixturePicker} from '../../components/fixtures/FixturePicker';
import {PickerField, SelectField} from '../../components/forms/SelectField';
import {patchMessages} from '../../components/patch/messages';
import {listModeOptions} from '../../components/patch/patchText';
import {
  findMode,
  getFixtureTypeTitle,
  type FixtureMode,
  type FixtureType,
} from '../../domain/fixtures/FixtureType';
import type {PatchEntry} from '../../domain/patch/records';
import {useAppSelector} from '../../store/hooks';
import {selectTable} from '../../store/records/selectors';
import {messages} from './messages';

export type TypeValues = Pick<PatchEntry, 'fixtureTypeId' | 'modeName'>;

interface TypeFieldsProps {
  missingTypeName?: string;
  isPickerInitiallyOpen?: boolean;
  onPick: (type: FixtureType, mode: FixtureMode) => void;
}

/** Shows the form's TypeValues. */
export function TypeFields({
  missingTypeName,
  isPickerInitiallyOpen = false,
  onPick,
}: TypeFieldsProps) {
  const {formatMessage} = useIntl();
  const {values, errors, submitCount} = useFormikContext<TypeValues>();
  const {fixtureTypeId, modeName} = values;
  const type = useAppSelector(state =>
    fixtureTypeId
      ? selectTable(state, 'fixtureTypes')[fixtureTypeId]
      : undefined,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(isPickerInitiallyOpen);
  return (
    <>
      <PickerField
        label={formatMessage(messages.fixtureType)}
        text={type && getFixtureTypeTitle(type)}
        placeholder={formatMessage(messages.chooseType)}
        hint={
          !type && missingTypeName
            ? formatMessage(messages.missingTypeHint, {name: missingTypeName})
            : undefined
        }
        error={submitCount > 0 ? errors.fixtureTypeId : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {type && (
        <SelectField
          label={formatMessage(patchMessages.mode)}
          placeholder={formatMessage(messages.chooseMode)}
          hint={
            modeName && !findMode(type, modeName)
              ? formatMessage(messages.unmatchedModeHint, {name: modeName})
              : undefined
          }
          options={listModeOptions(type)}
          value={type.modes.findIndex(mode => mode.name === modeName)}
          onChange={modeIndex => onPick(type, type.modes[modeIndex])}
        />
      )}
      {isPickerOpen && (
        <FixturePicker
          onPick={onPick}
          canAddTypes
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

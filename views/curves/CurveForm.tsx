import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {object} from 'yup';
import {Button} from '../../components/Button';
import {FixturePicker} from '../../components/fixtures/FixturePicker';
import {getModeLabel} from '../../components/fixtures/fixtureText';
import {createAddressSchema} from '../../components/forms/addressSchema';
import {
  FormSegmentedField,
  FormSelectField,
  FormTextField,
} from '../../components/forms/formFields';
import {FormScreen} from '../../components/forms/FormScreen';
import {createNameSchema} from '../../components/forms/schemas';
import {PickerField} from '../../components/forms/SelectField';
import {DIMMER, getModeLayout} from '../../domain/console/ModeLayout';
import {
  createCurve,
  READING_UNITS,
  type Curve,
} from '../../domain/curves/records';
import {getAttributeLabel} from '../../domain/fixtures/attributes';
import {
  findMode,
  getFixtureTypeTitle,
  type FixtureMode,
  type FixtureType,
} from '../../domain/fixtures/FixtureType';
import {formatAddress, parseAddress} from '../../domain/patch/address';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectTable} from '../../store/records/selectors';
import {saveRecords} from '../../store/records/thunks';
import {messages} from './messages';
import {useCurve} from './useCurve';

const MAX_PARAMETER_LENGTH = 60;

type FormValues = Pick<
  Curve,
  'name' | 'fixtureTypeId' | 'modeName' | 'parameter' | 'unit'
> & {address: string};

export function CurveForm({curveId}: {curveId?: string}) {
  const {formatMessage} = useIntl();
  const {closeScreen, replaceScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const [newCurve] = useState(() => createCurve({name: ''}));
  const curve = useCurve(curveId).curve ?? newCurve;
  const {name, fixtureTypeId, modeName, parameter, unit, address} = curve;

  function saveCurve(values: FormValues) {
    const changes = {
      ...values,
      name: values.name.trim(),
      address: parseAddress(values.address),
    };
    dispatch(saveRecords({curves: [{...curve, ...changes}]}));
    return curveId
      ? closeScreen()
      : replaceScreen('Curve', {curveId: curve.id});
  }

  return (
    <FormScreen
      title={formatMessage(curveId ? messages.editCurve : messages.newCurve)}
      initialValues={{
        name,
        fixtureTypeId,
        modeName,
        parameter,
        unit,
        address: address ? formatAddress(address) : '',
      }}
      schema={object({
        name: createNameSchema(),
        address: createAddressSchema({isOptional: true}),
      })}
      onSubmit={saveCurve}>
      <FormTextField name="name" label={formatMessage(commonMessages.name)} />
      <ChannelFields />
      <FormSegmentedField
        name="unit"
        label={formatMessage(messages.unit)}
        options={READING_UNITS.map(value => ({value, label: value}))}
      />
      <FormTextField
        name="address"
        label={formatMessage(messages.address)}
        hint={formatMessage(messages.addressHint)}
        inputMode="decimal"
      />
    </FormScreen>
  );
}

function listParameterNames(type: FixtureType, mode: FixtureMode): string[] {
  return [...getModeLayout(type, mode).parametersByName.keys()];
}

function ChannelFields() {
  const {formatMessage} = useIntl();
  const {values, setValues} = useFormikContext<FormValues>();
  const [isPicking, setIsPicking] = useState(false);
  const type = useAppSelector(
    state => selectTable(state, 'fixtureTypes')[values.fixtureTypeId ?? ''],
  );
  const mode = findMode(type, values.modeName);

  function pickFixture(pickedType: FixtureType, pickedMode: FixtureMode) {
    const names = listParameterNames(pickedType, pickedMode);
    setValues({
      ...values,
      name: values.name || pickedType.name,
      fixtureTypeId: pickedType.id,
      modeName: pickedMode.name,
      parameter:
        [values.parameter, DIMMER].find(name => names.includes(name)) ??
        names[0] ??
        '',
    });
  }

  return (
    <>
      <PickerField
        label={formatMessage(messages.fixture)}
        placeholder={formatMessage(messages.plainChannel)}
        text={mode && `${getFixtureTypeTitle(type)} · ${getModeLabel(mode)}`}
        onPress={() => setIsPicking(true)}
      />
      {values.fixtureTypeId !== null && (
        <Button
          variant="plain"
          label={formatMessage(messages.removeFixture)}
          onPress={() =>
            setValues({...values, fixtureTypeId: null, modeName: ''})
          }
        />
      )}
      {mode ? (
        <FormSelectField
          name="parameter"
          label={formatMessage(messages.parameter)}
          options={listParameterNames(type, mode).map(value => ({
            value,
            label: getAttributeLabel(value),
          }))}
        />
      ) : (
        <FormTextField
          name="parameter"
          label={formatMessage(messages.parameter)}
          maxLength={MAX_PARAMETER_LENGTH}
        />
      )}
      {isPicking && (
        <FixturePicker
          canAddTypes
          onPick={pickFixture}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {mixed, object} from 'yup';
import {FixturePicker} from '../../../components/fixtures/FixturePicker';
import {createAddressSchema} from '../../../components/forms/addressSchema';
import {
  FormSelectField,
  FormTextField,
} from '../../../components/forms/formFields';
import {FormSheet} from '../../../components/forms/FormSheet';
import {PickerField} from '../../../components/forms/SelectField';
import {describeWarnings} from '../../../components/patch/patchText';
import {plotMessages} from '../../../components/plot/messages';
import {useShowOptions} from '../../../components/plot/plotOptions';
import type {FixtureType} from '../../../domain/fixtures/FixtureType';
import {GENERIC_FIXTURES} from '../../../domain/fixtures/genericFixtures';
import {parseAddress} from '../../../domain/patch/address';
import {formatAddresses} from '../../../domain/patch/PatchFixture';
import type {SymbolElement} from '../../../domain/plot/elements';
import {joinTexts} from '../../../domain/plot/loadText';
import {getSymbolProperties} from '../../../domain/plot/symbolProperties';
import {isDimmerLoad} from '../../../domain/plot/symbols/catalog';
import {useShowToast} from '../../../helpers/toast';
import {ensureFixtureTypeStored} from '../../../store/fixtures/thunks';
import {useAppDispatch} from '../../../store/hooks';
import {patchPlotSymbols} from '../../../store/plots/thunks';
import type {EditorSheetProps} from '../Editor';
import {Hint} from '../tools/Hint';
import {sheetMessages} from './messages';

interface Values {
  /** Null creates a show. */
  showId: string | null;
  fixtureType: FixtureType | undefined;
  modeName: string;
  address: string;
}

function TypeFields() {
  const {formatMessage} = useIntl();
  const {values, errors, submitCount, setValues} = useFormikContext<Values>();
  const [isChoosing, setIsChoosing] = useState(false);
  const {name, modes = []} = values.fixtureType ?? {};
  return (
    <>
      <PickerField
        label={formatMessage(sheetMessages.fixtureType)}
        placeholder={formatMessage(sheetMessages.chooseFixture)}
        text={name}
        error={submitCount > 0 ? errors.fixtureType : undefined}
        onPress={() => setIsChoosing(true)}
      />
      {modes.length > 1 && (
        <FormSelectField
          name="modeName"
          label={formatMessage(sheetMessages.mode)}
          options={modes.map(mode => ({value: mode.name, label: mode.name}))}
        />
      )}
      {isChoosing && (
        <FixturePicker
          canAddTypes
          onPick={(type, mode) =>
            setValues({...values, fixtureType: type, modeName: mode.name})
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

/** Patches one kind of symbol at a time, and stays open until every kind is done. */
export function PatchSheet({
  editor,
  symbols: allSymbols,
  onClose,
}: EditorSheetProps & {symbols: SymbolElement[]}) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {plot, context, history} = editor;
  const [, ...showOptions] = useShowOptions();
  const {typeName, fixtureType, modeName} = getSymbolProperties(
    allSymbols[0],
    context,
  );
  const symbols = allSymbols.filter(
    symbol => getSymbolProperties(symbol, context).typeName === typeName,
  );

  const initialType =
    fixtureType ??
    (isDimmerLoad(symbols[0].symbolId) ? GENERIC_FIXTURES.dimmer : undefined);

  function submitPatch({address, fixtureType: chosenType, ...values}: Values) {
    const {patch, entries} = dispatch(
      patchPlotSymbols(history, plot, {
        ...values,
        fixtureTypeId: dispatch(ensureFixtureTypeStored(chosenType!)).id,
        symbols,
        start: parseAddress(address),
      }),
    );
    const warning = entries
      .map(({id}) => describeWarnings(patch, id))
      .find(Boolean);
    const message = formatMessage(sheetMessages.patched, {
      count: entries.length,
      address: formatAddresses(entries[0]),
    });
    showToast({
      message: joinTexts([message, warning]),
      isError: Boolean(warning),
    });
    if (symbols.length === allSymbols.length) {
      onClose();
    }
  }

  return (
    <FormSheet<Values>
      key={typeName}
      title={formatMessage(sheetMessages.patchTitle, {
        count: symbols.length,
        typeName,
      })}
      submitLabel={formatMessage(sheetMessages.patch)}
      initialValues={{
        showId: plot.showId,
        fixtureType: initialType,
        modeName: modeName || (initialType?.modes[0]?.name ?? ''),
        address: '',
      }}
      schema={object({
        fixtureType: mixed().required(
          formatMessage(sheetMessages.chooseFixture),
        ),
        address: createAddressSchema({isOptional: true}),
      })}
      onSubmit={submitPatch}
      onClose={onClose}>
      {plot.showId === null && (
        <FormSelectField
          name="showId"
          label={formatMessage(plotMessages.show)}
          options={[
            {
              value: null,
              label: formatMessage(sheetMessages.newShow, {name: plot.name}),
            },
            ...showOptions,
          ]}
        />
      )}
      <TypeFields />
      <FormTextField
        name="address"
        label={formatMessage(sheetMessages.startAddress)}
        placeholder={formatMessage(sheetMessages.nextFree)}
        inputMode="decimal"
      />
      <Hint
        text={formatMessage(sheetMessages.patchSummary, {
          count: symbols.length,
        })}
      />
    </FormSheet>
  );
}

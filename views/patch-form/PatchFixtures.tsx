import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {FieldRow} from '../../components/forms/Field';
import {FormTextField} from '../../components/forms/formFields';
import {FormScreen} from '../../components/forms/FormScreen';
import {patchMessages} from '../../components/patch/messages';
import {usePatchEdits} from '../../components/patch/usePatchEdits';
import {Section} from '../../components/Section';
import {
  getModeFootprint,
  type FixtureMode,
  type FixtureType,
} from '../../domain/fixtures/FixtureType';
import {useNavigation} from '../../helpers/navigation';
import type {ScreenProps} from '../../services/screens';
import {createAddressedEntries} from './addressing';
import {
  createBatchFixtures,
  createBatchSchema,
  createBatchValues,
  getDefaultStartAddress,
  type BatchContext,
  type BatchValues,
} from './batchValues';
import {messages} from './messages';
import {RepeatedNumbers} from './RepeatedNumbers';
import {RunEditor} from './RunEditor';
import {TypeFields} from './TypeFields';
import {useStoredPatch} from './useDraftPatch';

export function PatchFixtures(props: ScreenProps['PatchFixtures']) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const {addEntries} = usePatchEdits();
  const context = {...props, ...useStoredPatch(props.showId)};

  function saveBatch(values: BatchValues) {
    addEntries(
      createAddressedEntries(createBatchFixtures(values, context), values),
    );
    return closeScreen();
  }

  return (
    <FormScreen
      isFullWidth
      title={formatMessage(messages.patchTitle)}
      initialValues={createBatchValues(context)}
      schema={createBatchSchema(context)}
      onSubmit={saveBatch}>
      <BatchFields context={context} />
    </FormScreen>
  );
}

function BatchFields({context}: {context: BatchContext}) {
  const {formatMessage} = useIntl();
  const {values, initialValues, setValues} = useFormikContext<BatchValues>();
  const [defaultStart, setDefaultStart] = useState(initialValues.startAddress);
  const fixtures = createBatchFixtures(values, context);

  /** The start address follows the footprint until the user types another. */
  function pickMode(type: FixtureType, mode: FixtureMode) {
    const start = getDefaultStartAddress(context, getModeFootprint(mode));
    setDefaultStart(start);
    setValues({
      ...values,
      fixtureTypeId: type.id,
      modeName: mode.name,
      startAddress:
        values.startAddress === defaultStart ? start : values.startAddress,
    });
  }

  return (
    <RunEditor showId={context.showId} fixtures={fixtures}>
      <Section title={formatMessage(messages.fixtureSection)}>
        <TypeFields isPickerInitiallyOpen onPick={pickMode} />
        <FieldRow>
          <FormTextField
            name="quantity"
            label={formatMessage(messages.quantity)}
            inputMode="numeric"
            selectTextOnFocus
          />
          <FormTextField
            name="firstNumber"
            label={formatMessage(messages.firstNumber)}
            inputMode="numeric"
            selectTextOnFocus
          />
        </FieldRow>
        <RepeatedNumbers
          storedPatch={context.storedPatch}
          drafts={fixtures.map(({entry}) => entry)}
        />
        <FieldRow>
          <FormTextField
            name="label"
            label={formatMessage(patchMessages.label)}
            hint={
              fixtures.length > 1
                ? formatMessage(messages.labelHint)
                : undefined
            }
          />
          <FormTextField
            name="positionName"
            label={formatMessage(patchMessages.position)}
          />
        </FieldRow>
      </Section>
    </RunEditor>
  );
}

import {useFormikContext} from 'formik';
import uniqBy from 'lodash-es/uniqBy';
import {useIntl} from 'react-intl';
import {Columns} from '../../components/Columns';
import {FieldRow} from '../../components/forms/Field';
import {FormTextField} from '../../components/forms/formFields';
import {patchMessages} from '../../components/patch/messages';
import {UniverseMap} from '../../components/patch/UniverseMap';
import {Section} from '../../components/Section';
import {applyMode} from '../../domain/patch/addressing';
import {suggestAddresses} from '../../domain/patch/draftPatch';
import type {PatchEntry} from '../../domain/patch/records';
import {DraftWarnings} from './DraftWarnings';
import {
  applyEntryValues,
  createEntryValues,
  type EntryValues,
} from './entryValues';
import {messages} from './messages';
import {RepeatedNumbers} from './RepeatedNumbers';
import {TypeFields} from './TypeFields';
import {useDraftPatch} from './useDraftPatch';

export function EntryFields({entry}: {entry: PatchEntry}) {
  const {formatMessage} = useIntl();
  const {values, setValues} = useFormikContext<EntryValues>();
  const draft = applyEntryValues(entry, values);
  const draftPatch = useDraftPatch(entry.showId, [draft]);
  const {storedPatch, fixtureTypes} = draftPatch;

  const fixtureSection = (
    <Section title={formatMessage(messages.fixtureSection)}>
      <FieldRow>
        <FormTextField
          name="fixtureNumber"
          label={formatMessage(patchMessages.number)}
          keyboardType="numbers-and-punctuation"
          selectTextOnFocus
        />
        <FormTextField
          name="label"
          label={formatMessage(patchMessages.label)}
        />
      </FieldRow>
      <RepeatedNumbers storedPatch={storedPatch} drafts={[draft]} />
      <TypeFields
        missingTypeName={values.missingTypeName}
        onPick={(type, mode) =>
          setValues(
            createEntryValues(applyMode(draft, type, mode), {[type.id]: type}),
          )
        }
      />
    </Section>
  );
  const addressSection = (
    <Section title={formatMessage(messages.addressSection)}>
      {values.breaks.map(({dmxBreak}, index) => (
        <FormTextField
          key={dmxBreak}
          name={`breaks.${index}.text`}
          label={formatMessage(
            values.breaks.length > 1
              ? messages.breakAddress
              : patchMessages.address,
            {dmxBreak},
          )}
          hint={formatMessage(messages.addressHint)}
          placeholder={formatMessage(patchMessages.unpatched)}
          inputMode="decimal"
          selectTextOnFocus
        />
      ))}
      <DraftWarnings
        draftPatch={draftPatch}
        findSuggestion={() =>
          suggestAddresses(storedPatch, draft, fixtureTypes)
        }
        onAcceptSuggestion={addresses =>
          setValues(createEntryValues({...draft, addresses}, fixtureTypes))
        }
      />
      {uniqBy(draft.addresses, 'universe').map(({universe}) => (
        <UniverseMap
          key={universe}
          patch={draftPatch.patch}
          universe={universe}
          highlightedIds={draftPatch.draftIds}
        />
      ))}
    </Section>
  );
  return (
    <Columns
      first={
        <>
          {fixtureSection}
          {addressSection}
        </>
      }
      second={<RigFields />}
    />
  );
}

function RigFields() {
  const {formatMessage} = useIntl();
  return (
    <Section title={formatMessage(messages.rigSection)}>
      <FieldRow>
        <FormTextField
          name="positionName"
          label={formatMessage(patchMessages.position)}
        />
        <FormTextField
          name="unitNumber"
          label={formatMessage(patchMessages.unit)}
          keyboardType="numbers-and-punctuation"
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          name="circuit"
          label={formatMessage(patchMessages.circuit)}
        />
        <FormTextField
          name="color"
          label={formatMessage(patchMessages.color)}
        />
      </FieldRow>
      <FormTextField
        name="notes"
        label={formatMessage(patchMessages.notes)}
        multiline
      />
    </Section>
  );
}

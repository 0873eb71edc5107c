import {useIntl} from 'react-intl';
import {array, object} from 'yup';
import {createAddressSchema} from '../../components/forms/addressSchema';
import {FormScreen} from '../../components/forms/FormScreen';
import {usePatchEdits} from '../../components/patch/usePatchEdits';
import {MissingRecordState} from '../../components/states/MissingRecordState';
import {useNavigation} from '../../helpers/navigation';
import type {ScreenProps} from '../../services/screens';
import {useAppSelector} from '../../store/hooks';
import {selectRecord, selectTable} from '../../store/records/selectors';
import {EntryFields} from './EntryFields';
import {applyEntryValues, createEntryValues} from './entryValues';
import {messages} from './messages';

export function EditFixture({patchEntryId}: ScreenProps['EditFixture']) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const {changeEntries} = usePatchEdits();
  const entry = useAppSelector(state =>
    selectRecord(state, 'patchEntries', patchEntryId),
  );
  const fixtureTypes = useAppSelector(state =>
    selectTable(state, 'fixtureTypes'),
  );
  if (!entry) {
    return <MissingRecordState />;
  }
  return (
    <FormScreen
      isFullWidth
      title={formatMessage(messages.editTitle)}
      initialValues={createEntryValues(entry, fixtureTypes)}
      schema={object({
        breaks: array(object({text: createAddressSchema({isOptional: true})})),
      })}
      onSubmit={values => {
        changeEntries([applyEntryValues(entry, values)]);
        return closeScreen();
      }}>
      <EntryFields entry={entry} />
    </FormScreen>
  );
}

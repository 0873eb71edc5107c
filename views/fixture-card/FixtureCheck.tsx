import {useIntl} from 'react-intl';
import {TextField} from '../../components/forms/TextField';
import {patchMessages} from '../../components/patch/messages';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {
  FIXTURE_CHECK_STATUSES,
  type PatchEntry,
} from '../../domain/patch/records';
import {useAppDispatch} from '../../store/hooks';
import {updateRecord} from '../../store/records/thunks';
import {messages} from './messages';

export function FixtureCheck({entry}: {entry: PatchEntry}) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const updateEntry = (changes: Partial<PatchEntry>) =>
    dispatch(updateRecord('patchEntries', entry.id, changes));
  return (
    <Section title={formatMessage(patchMessages.check)}>
      <SegmentedControl
        label={formatMessage(patchMessages.check)}
        options={FIXTURE_CHECK_STATUSES.map(value => ({
          value,
          label: formatMessage(patchMessages[value]),
        }))}
        value={entry.fixtureCheckStatus}
        onChange={fixtureCheckStatus => updateEntry({fixtureCheckStatus})}
      />
      {entry.fixtureCheckStatus === 'fault' && (
        <TextField
          label={formatMessage(messages.faultNote)}
          value={entry.fixtureCheckNote}
          onChangeText={fixtureCheckNote => updateEntry({fixtureCheckNote})}
        />
      )}
    </Section>
  );
}

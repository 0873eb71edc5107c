import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {FaultSheet} from '../../components/patch/FaultSheet';
import {patchMessages} from '../../components/patch/messages';
import {describeFault} from '../../components/patch/patchText';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {PatchFixture} from '../../domain/patch/PatchFixture';
import {
  FIXTURE_CHECK_STATUSES,
  type PatchEntry,
} from '../../domain/patch/records';
import {useAppDispatch} from '../../store/hooks';
import {updateRecord} from '../../store/records/thunks';
import {messages} from './messages';

export function CheckResultControls({fixture}: {fixture: PatchFixture}) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const [isNotingFault, setIsNotingFault] = useState(false);
  const {entry} = fixture;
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
        onChange={fixtureCheckStatus =>
          fixtureCheckStatus === 'fault'
            ? setIsNotingFault(true)
            : updateEntry({fixtureCheckStatus})
        }
      />
      {entry.fixtureCheckStatus === 'fault' && (
        <Banner
          tone="danger"
          message={describeFault(fixture)}
          action={{
            label: formatMessage(messages.editNote),
            onPress: () => setIsNotingFault(true),
          }}
        />
      )}
      {isNotingFault && (
        <FaultSheet
          fixture={fixture}
          onSubmit={fixtureCheckNote =>
            updateEntry({fixtureCheckStatus: 'fault', fixtureCheckNote})
          }
          onClose={() => setIsNotingFault(false)}
        />
      )}
    </Section>
  );
}

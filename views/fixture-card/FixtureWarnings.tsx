import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {describeWarnings} from '../../components/patch/patchText';
import {usePatchEdits} from '../../components/patch/usePatchEdits';
import {suggestAddresses} from '../../domain/patch/draftPatch';
import type {Patch} from '../../domain/patch/Patch';
import {
  formatAddresses,
  type PatchFixture,
} from '../../domain/patch/PatchFixture';
import {useAppSelector} from '../../store/hooks';
import {selectTable} from '../../store/records/selectors';
import {messages} from './messages';

interface FixtureWarningsProps {
  fixture: PatchFixture;
  patch: Patch;
  onEdit: () => void;
}

export function FixtureWarnings({
  fixture: {entry, typeIssue},
  patch,
  onEdit,
}: FixtureWarningsProps) {
  const {formatMessage} = useIntl();
  const {changeEntries} = usePatchEdits();
  const fixtureTypes = useAppSelector(state =>
    selectTable(state, 'fixtureTypes'),
  );

  function createMoveAction() {
    const addresses = suggestAddresses(patch, entry, fixtureTypes);
    if (!addresses) {
      return undefined;
    }
    const movedEntry = {...entry, addresses};
    return {
      label: formatMessage(messages.moveTo, {
        address: formatAddresses(movedEntry),
      }),
      onPress: () => changeEntries([movedEntry]),
    };
  }

  return (
    <>
      {patch.warningsByEntryId.has(entry.id) && (
        <Banner
          tone="warning"
          message={describeWarnings(patch, entry.id)}
          action={createMoveAction()}
        />
      )}
      {typeIssue && (
        <Banner
          tone="warning"
          message={formatMessage(messages[typeIssue])}
          action={{
            label: formatMessage(messages[`${typeIssue}.action`]),
            onPress: onEdit,
          }}
        />
      )}
    </>
  );
}

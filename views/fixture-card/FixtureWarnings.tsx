import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {describeWarnings} from '../../components/patch/patchText';
import {usePatchEdits} from '../../components/patch/usePatchEdits';
import {assignAddresses} from '../../domain/patch/addressing';
import {suggestAddresses} from '../../domain/patch/draftPatch';
import {findNextFreeAddress} from '../../domain/patch/freeAddresses';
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
  fixture,
  patch,
  onEdit,
}: FixtureWarningsProps) {
  const {formatMessage} = useIntl();
  const {entry, typeIssue, footprint} = fixture;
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

  function createPatchAction() {
    const start =
      footprint && findNextFreeAddress(patch.fixtures, 1, footprint);
    if (!start) {
      return {label: formatMessage(messages.setAddress), onPress: onEdit};
    }
    const [patchedEntry] = assignAddresses([fixture], {
      start,
      step: null,
      wrapsUniverse: true,
    });
    return {
      label: formatMessage(messages.patchAt, {
        address: formatAddresses(patchedEntry),
      }),
      onPress: () => changeEntries([patchedEntry]),
    };
  }

  return (
    <>
      {entry.addresses.length === 0 && footprint !== 0 && (
        <Banner
          tone="data"
          message={formatMessage(messages.noAddress)}
          action={createPatchAction()}
        />
      )}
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

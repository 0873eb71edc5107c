import {useFormikContext} from 'formik';
import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Columns} from '../../components/Columns';
import {formatAddress} from '../../domain/patch/address';
import {suggestRunStart} from '../../domain/patch/draftPatch';
import type {PatchFixture} from '../../domain/patch/PatchFixture';
import {
  createAddressedEntries,
  parseAddressingRule,
  type AddressingValues,
} from './addressing';
import {AddressingFields} from './AddressingFields';
import {DraftPreview} from './DraftPreview';
import {DraftWarnings} from './DraftWarnings';
import {messages} from './messages';
import {useDraftPatch} from './useDraftPatch';

/** Addresses a run of fixtures, with warnings and a preview. Children come before its fields. */
export function RunEditor({
  showId,
  fixtures,
  children,
}: PropsWithChildren<{showId: string; fixtures: readonly PatchFixture[]}>) {
  const {formatMessage} = useIntl();
  const {values, setFieldValue} = useFormikContext<AddressingValues>();
  const draftPatch = useDraftPatch(
    showId,
    createAddressedEntries(fixtures, values),
  );
  const {storedPatch, fixtureTypes, drafts} = draftPatch;
  const rule = parseAddressingRule(fixtures, values);
  const unpatchedCount = drafts.filter(
    ({addresses}) => addresses.length === 0,
  ).length;

  function findSuggestion() {
    const start =
      rule && suggestRunStart(storedPatch, {fixtures, rule}, fixtureTypes);
    return start && [start];
  }

  return (
    <Columns
      first={
        <>
          {children}
          <AddressingFields>
            <DraftWarnings
              draftPatch={draftPatch}
              findSuggestion={findSuggestion}
              onAcceptSuggestion={([start]) =>
                setFieldValue('startAddress', formatAddress(start))
              }
            />
            {rule && unpatchedCount > 0 && (
              <Banner
                tone="warning"
                message={formatMessage(messages.leftUnpatched, {
                  count: unpatchedCount,
                })}
              />
            )}
          </AddressingFields>
        </>
      }
      second={drafts.length > 0 && <DraftPreview draftPatch={draftPatch} />}
    />
  );
}

import {useIntl} from 'react-intl';
import {object} from 'yup';
import {createAddressSchema} from '../../components/forms/addressSchema';
import {FormScreen} from '../../components/forms/FormScreen';
import {usePatchEdits} from '../../components/patch/usePatchEdits';
import {formatAddress, SLOT_COUNT} from '../../domain/patch/address';
import {countRunSlots} from '../../domain/patch/addressing';
import {findNextFreeAddress} from '../../domain/patch/freeAddresses';
import {useNavigation} from '../../helpers/navigation';
import type {ScreenProps} from '../../services/screens';
import {useAppSelector} from '../../store/hooks';
import {selectPatch} from '../../store/patch/selectors';
import {
  createAddressedEntries,
  createStepSchema,
  isStepRequired,
  type AddressingValues,
} from './addressing';
import {messages} from './messages';
import {RunEditor} from './RunEditor';

export function Readdress({showId, patchEntryIds}: ScreenProps['Readdress']) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const {changeEntries} = usePatchEdits();
  const patch = useAppSelector(state => selectPatch(state, showId));
  const fixtures = patchEntryIds.flatMap(
    id => patch.fixturesById.get(id) ?? [],
  );
  const start =
    fixtures[0]?.entry.addresses[0] ??
    findNextFreeAddress(
      patch.fixtures,
      1,
      countRunSlots(fixtures, null) ?? SLOT_COUNT,
    );

  function saveAddresses(values: AddressingValues) {
    changeEntries(createAddressedEntries(fixtures, values));
    return closeScreen();
  }

  return (
    <FormScreen
      isFullWidth
      title={formatMessage(messages.readdressTitle, {count: fixtures.length})}
      initialValues={{
        startAddress: start ? formatAddress(start) : '',
        step: '',
        wrapsUniverse: true,
      }}
      schema={object({
        startAddress: createAddressSchema({isOptional: true})
          .trim()
          .required(formatMessage(messages.addressRequired)),
        step: createStepSchema(() => isStepRequired(fixtures)),
      })}
      onSubmit={saveAddresses}>
      <RunEditor showId={showId} fixtures={fixtures} />
    </FormScreen>
  );
}

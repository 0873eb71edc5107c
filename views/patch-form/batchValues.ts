import {object, string} from 'yup';
import {createAddressSchema} from '../../components/forms/addressSchema';
import {
  createNumberSchema,
  getNumberError,
} from '../../components/forms/schemas';
import {formatAddress} from '../../domain/patch/address';
import {findNextFreeAddress} from '../../domain/patch/freeAddresses';
import {
  createLabels,
  getNextFixtureNumber,
  incrementText,
  MAX_FIXTURE_NUMBER,
} from '../../domain/patch/numbering';
import {MAX_FIXTURE_COUNT, type Patch} from '../../domain/patch/Patch';
import {
  resolveFixture,
  type FixtureTypesById,
  type PatchFixture,
} from '../../domain/patch/PatchFixture';
import {createPatchEntry} from '../../domain/patch/records';
import {intl} from '../../helpers/intl';
import {createStepSchema, type AddressingValues} from './addressing';
import {messages} from './messages';
import type {TypeValues} from './TypeFields';

const QUANTITY_RULE = {min: 1, max: 1000, isInteger: true};

export interface BatchValues extends TypeValues, AddressingValues {
  quantity: string;
  firstNumber: string;
  label: string;
  positionName: string;
}

export interface BatchContext {
  showId: string;
  /** The universe that the user was looking at. */
  universe?: number;
  storedPatch: Patch;
  fixtureTypes: FixtureTypesById;
}

/** Without a chosen universe, patching continues in that of the newest fixture. */
export function getDefaultStartAddress(
  {storedPatch: {fixtures}, universe}: BatchContext,
  footprint: number,
): string {
  const address = findNextFreeAddress(
    fixtures,
    universe ?? fixtures.at(-1)?.entry.addresses[0]?.universe ?? 1,
    footprint,
  );
  return address ? formatAddress(address) : '';
}

export function createBatchValues(context: BatchContext): BatchValues {
  return {
    fixtureTypeId: null,
    modeName: '',
    quantity: '1',
    firstNumber: String(getNextFixtureNumber(context.storedPatch.fixtures)),
    label: '',
    positionName: '',
    startAddress: getDefaultStartAddress(context, 1),
    step: '',
    wrapsUniverse: true,
  };
}

export function createBatchSchema({storedPatch, fixtureTypes}: BatchContext) {
  return object({
    fixtureTypeId: string().required(intl.formatMessage(messages.chooseType)),
    quantity: createNumberSchema(QUANTITY_RULE).test(
      'showSize',
      intl.formatMessage(messages.tooManyFixtures, {max: MAX_FIXTURE_COUNT}),
      text =>
        storedPatch.fixtures.length + (Number(text) || 0) <= MAX_FIXTURE_COUNT,
    ),
    firstNumber: createNumberSchema({
      min: 0,
      max: MAX_FIXTURE_NUMBER,
      isInteger: true,
      isOptional: true,
    }),
    startAddress: createAddressSchema({isOptional: true}),
    step: createStepSchema<BatchValues>(
      ({fixtureTypeId, quantity, startAddress}) =>
        Boolean(startAddress) &&
        Number(quantity) > 1 &&
        fixtureTypes[fixtureTypeId ?? '']?.source === 'placeholder',
    ),
  });
}

/** Returns the new fixtures, still unpatched. Empty until the type and the quantity are valid. */
export function createBatchFixtures(
  values: BatchValues,
  {showId, storedPatch, fixtureTypes}: BatchContext,
): PatchFixture[] {
  const {fixtureTypeId, modeName, quantity} = values;
  if (fixtureTypeId === null || getNumberError(quantity, QUANTITY_RULE)) {
    return [];
  }
  const firstSortIndex =
    (storedPatch.fixtures.at(-1)?.entry.sortIndex ?? -1) + 1;
  return createLabels(values.label.trim(), Number(quantity)).map(
    (label, index) => {
      const entry = createPatchEntry({
        showId,
        fixtureTypeId,
        modeName,
        label,
        fixtureNumber: incrementText(values.firstNumber.trim(), index),
        positionName: values.positionName.trim(),
        sortIndex: firstSortIndex + index,
      });
      return resolveFixture(entry, fixtureTypes);
    },
  );
}

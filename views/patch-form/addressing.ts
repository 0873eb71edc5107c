import {string} from 'yup';
import {getNumberError} from '../../components/forms/schemas';
import {parseAddress, SLOT_COUNT} from '../../domain/patch/address';
import {
  assignAddresses,
  type AddressingRule,
} from '../../domain/patch/addressing';
import type {PatchFixture} from '../../domain/patch/PatchFixture';
import type {PatchEntry} from '../../domain/patch/records';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

export interface AddressingValues {
  startAddress: string;
  step: string;
  wrapsUniverse: boolean;
}

/** The footprint of every fixture but the last decides where the next one starts. */
export function isStepRequired(fixtures: readonly PatchFixture[]): boolean {
  return fixtures.slice(0, -1).some(({footprint}) => footprint === null);
}

function getStepError(text: string, isRequired: boolean): string | undefined {
  return isRequired && text.trim() === ''
    ? intl.formatMessage(messages.stepRequired)
    : getNumberError(text, {
        min: 1,
        max: SLOT_COUNT,
        isInteger: true,
        isOptional: true,
      });
}

/** Formik validates an empty text as undefined, so isRequired receives partial values. */
export function createStepSchema<Values>(
  isRequired: (values: Partial<Values>) => boolean,
) {
  return string().test('step', (text, context) => {
    const message = getStepError(text ?? '', isRequired(context.parent));
    return message === undefined || context.createError({message});
  });
}

/** Returns null when the start address is empty, or a field is invalid. */
export function parseAddressingRule(
  fixtures: readonly PatchFixture[],
  {startAddress, step, wrapsUniverse}: AddressingValues,
): AddressingRule | null {
  const start = parseAddress(startAddress);
  if (!start || getStepError(step, isStepRequired(fixtures))) {
    return null;
  }
  return {start, step: step.trim() === '' ? null : Number(step), wrapsUniverse};
}

export function createAddressedEntries(
  fixtures: readonly PatchFixture[],
  values: AddressingValues,
): PatchEntry[] {
  const rule = parseAddressingRule(fixtures, values);
  return rule
    ? assignAddresses(fixtures, rule)
    : fixtures.map(({entry}) => entry);
}

import {
  readNumberField,
  type NumberField,
} from '../../components/forms/readNumberField';
import {
  getMaxDipValue,
  isDmxAddress,
  listOnSwitches,
  type SwitchCount,
} from '../../domain/dip/dipSwitches';
import {getEndAddress, SLOT_COUNT} from '../../domain/patch/address';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

/** Accepts every value that the switches can show, including those that are not addresses. */
export function readValueField(
  text: string,
  switchCount: SwitchCount,
): NumberField {
  const readField = (count: SwitchCount) =>
    readNumberField(text, {
      min: 0,
      max: getMaxDipValue(count),
      isInteger: true,
    });
  const field = readField(switchCount);
  return field.error && !readField(10).error
    ? {value: null, error: intl.formatMessage(messages.needsTenSwitches)}
    : field;
}

export function describeValue(value: number | null): string {
  if (value === null) {
    return intl.formatMessage(messages.noValue);
  }
  if (!isDmxAddress(value)) {
    return intl.formatMessage(
      value === 0 ? messages.allOff : messages.overLimit,
    );
  }
  const switchNumbers = listOnSwitches(value);
  return intl.formatMessage(messages.onSwitches, {
    count: switchNumbers.length,
    switchNumbers: switchNumbers.join(', '),
  });
}

export function describeSpan(
  startAddress: number | null,
  footprint: NumberField,
): {hint?: string; error?: string} {
  if (
    startAddress === null ||
    footprint.value === null ||
    footprint.value === 1
  ) {
    return {error: footprint.error};
  }
  const endAddress = getEndAddress(startAddress, footprint.value);
  return endAddress > SLOT_COUNT
    ? {error: intl.formatMessage(messages.overflow, {endAddress})}
    : {hint: intl.formatMessage(messages.span, {startAddress, endAddress})};
}

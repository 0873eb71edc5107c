import {getEndAddress, SLOT_COUNT} from '../patch/address';

export type SwitchCount = 9 | 10;

/** Switches are numbered from 1. */
export function getSwitchWeight(switchNumber: number): number {
  return 2 ** (switchNumber - 1);
}

export function getMaxDipValue(switchCount: SwitchCount): number {
  return 2 ** switchCount - 1;
}

/** Address 512 is the only one that needs the tenth switch. */
export function getRequiredSwitchCount(value: number): SwitchCount {
  return value > getMaxDipValue(9) ? 10 : 9;
}

export function listSwitchNumbers(switchCount: SwitchCount): number[] {
  return Array.from({length: switchCount}, (_, index) => index + 1);
}

export function isSwitchOn(value: number, switchNumber: number): boolean {
  return (value & getSwitchWeight(switchNumber)) !== 0;
}

export function toggleSwitch(value: number, switchNumber: number): number {
  return value ^ getSwitchWeight(switchNumber);
}

/** Returns the numbers of the switches that are on, ascending. */
export function listOnSwitches(value: number): number[] {
  return listSwitchNumbers(10).filter(switchNumber =>
    isSwitchOn(value, switchNumber),
  );
}

export function isDmxAddress(value: number): boolean {
  return value >= 1 && value <= SLOT_COUNT;
}

/** Returns the address of the next or previous identical fixture, or null if it would not fit in the universe. */
export function getAdjacentAddress(
  address: number,
  footprint: number,
  direction: 1 | -1,
): number | null {
  const startAddress = address + direction * footprint;
  return isDmxAddress(startAddress) &&
    isDmxAddress(getEndAddress(startAddress, footprint))
    ? startAddress
    : null;
}

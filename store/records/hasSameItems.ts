/** True when both arrays hold the same references in the same order. */
export function hasSameItems(first: unknown[], second: unknown[]): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}

/** The returned function keeps one value for each live item, and recomputes it when a dependency changes. */
export function createItemCache<Item extends object, Value>() {
  const entries = new WeakMap<Item, {dependencies: unknown[]; value: Value}>();
  return function getValue(
    item: Item,
    dependencies: unknown[],
    computeValue: () => Value,
  ): Value {
    let entry = entries.get(item);
    if (
      !entry?.dependencies.every(
        (dependency, index) => dependency === dependencies[index],
      )
    ) {
      entry = {dependencies, value: computeValue()};
      entries.set(item, entry);
    }
    return entry.value;
  };
}

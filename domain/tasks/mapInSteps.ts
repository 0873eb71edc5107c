import type {Task} from './Task';

/** Awaiting costs more than converting a typical item. */
const ITEMS_PER_STEP = 25;

/** Maps items, and lets task yield or cancel between groups of them. */
export async function mapInSteps<Item, Result>(
  items: readonly Item[],
  task: Task,
  convert: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_STEP === 0) {
      await task.yieldIfDue();
    }
    results.push(convert(items[index], index));
  }
  return results;
}

import omit from 'lodash-es/omit';
import pickBy from 'lodash-es/pickBy';

/** Returns current without the edit that turned before into after. Later changes to other fields stay. */
export function revertFields<Item extends object>(
  current: Item,
  before: Item,
  after: Item,
): Item {
  const addedFields = Object.keys(after).filter(field => !(field in before));
  return {
    ...omit(current, addedFields),
    ...pickBy(before, (value, field) => value !== after[field as keyof Item]),
  } as Item;
}

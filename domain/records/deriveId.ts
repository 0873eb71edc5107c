import {v5 as createNameUuid} from 'uuid';

/** Changing it would change the id of every imported fixture type. */
const ID_NAMESPACE = 'b59541b8-ed94-40d4-9e1b-b63b9636a893';

/** Returns a UUID that is the same for the same key on every device. */
export function deriveId(key: string): string {
  return createNameUuid(key, ID_NAMESPACE);
}

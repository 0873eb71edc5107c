import * as v from 'valibot';

/** An id becomes an object key, a storage key and a file name in the cloud. */
export const idSchema = v.pipe(
  v.string(),
  v.regex(/^[\w-]{1,100}$/, 'must have only letters, digits and hyphens'),
  v.check(id => !(id in Object.prototype), 'is a reserved word'),
);

/** JSON can hold 1e999, which parses to Infinity. */
export const finiteSchema = v.pipe(v.number(), v.finite());
export const nullableNumberSchema = v.nullable(finiteSchema);

export function createRangeSchema(min: number, max: number) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(
  min: number,
  max = Number.MAX_SAFE_INTEGER,
) {
  return v.pipe(createRangeSchema(min, max), v.integer());
}

export const recordFields = {
  id: idSchema,
  updatedAt: finiteSchema,
  deletedAt: nullableNumberSchema,
};

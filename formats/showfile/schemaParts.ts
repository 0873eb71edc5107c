import {number, string} from 'yup';

/** An id becomes an object key, a storage key and a file name in the cloud. */
export const idSchema = string()
  .required()
  .matches(
    /^[\w-]{1,100}$/,
    '${path} must have only letters, digits and hyphens',
  )
  .test('key', '${path} is a reserved word', id => !(id in Object.prototype));

export const textSchema = string().defined();
export const optionalNumberSchema = number().nullable().defined();

/** JSON can hold 1e999, which parses to Infinity. */
export const finiteSchema = number()
  .required()
  .test('finite', '${path} must be finite', Number.isFinite);

export function createIntegerSchema(
  min: number,
  max = Number.MAX_SAFE_INTEGER,
) {
  return number()
    .required()
    .test(
      'range',
      `\${path} must be an integer in ${min}..${max}`,
      value => Number.isInteger(value) && value >= min && value <= max,
    );
}

export const recordFields = {
  id: idSchema,
  updatedAt: number().required(),
  deletedAt: optionalNumberSchema,
};

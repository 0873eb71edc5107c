import {useFormik, type FormikValues} from 'formik';
import type {ReactNode} from 'react';
import type {AnyObjectSchema} from 'yup';

export interface FormProps<Values> {
  title: string;
  /** Defaults to Save. */
  submitLabel?: string;
  initialValues: Values;
  schema: AnyObjectSchema;
  /** Called with valid values. The caller closes the form. */
  onSubmit: (values: Values) => unknown;
  children: ReactNode;
}

export function useForm<Values extends FormikValues>({
  initialValues,
  schema,
  onSubmit,
}: FormProps<Values>) {
  return useFormik({
    initialValues,
    validationSchema: schema,
    // Formik clears isSubmitting only for a handler that returns a promise.
    onSubmit: async values => onSubmit(values),
  });
}

import { useFormik } from 'formik';
import type * as z from 'zod/mini';

import { parseFields } from '@domain/records/validation';

import { describeAccountError } from './account/describeAccountError';

type AccountFormOptions<Values> = {
  schema: z.ZodMiniType<Values>;
  initialValues: Values;
  /** Receives the normalized values. A rejection is shown under its field or as `errorMessage`. */
  onSubmit: (values: Values) => Promise<unknown>;
};

/** A form whose values go to the server instead of the local store. */
export function useAccountForm<Values extends Record<string, string>>({
  schema,
  initialValues,
  onSubmit,
}: AccountFormOptions<Values>) {
  const formik = useFormik<Record<string, string>>({
    initialValues,
    validate(values) {
      const result = parseFields(schema, values);
      return result.ok ? {} : result.errors;
    },
    async onSubmit(values, { setErrors, setStatus }) {
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        const { message, fields } = describeAccountError(error);
        if (fields) setErrors(fields);
        else setStatus(message);
      }
    },
  });

  return {
    values: formik.values as Values,
    isSubmitting: formik.isSubmitting,
    errorMessage: formik.status as string | undefined,
    submit() {
      if (!formik.isSubmitting) void formik.submitForm();
    },
    reset: () => formik.resetForm(),
    getFieldProps: (name: keyof Values & string) => ({
      value: formik.values[name],
      onChange: (value: string) => void formik.setFieldValue(name, value),
      error: formik.submitCount > 0 ? formik.errors[name] : undefined,
    }),
  };
}

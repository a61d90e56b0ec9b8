import { useEffect } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type FieldErrors,
  type Path,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { explain, refusalOf } from '@/api/errors';
import type { Change } from './useChange';

export type CheckedForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  submit: () => void;
  /** A failure that belongs to no field. */
  generalError: unknown;
};

/** The packaged resolver would put a second copy of react-hook-form in the phone bundles. */
function resolverFor<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const firstIssueLast = result.error.issues
      .map(({ path, code, message }) => [path[0], { type: code, message }])
      .reverse();
    return { values: {}, errors: Object.fromEntries(firstIssueLast) as FieldErrors<Input> };
  };
}

/** A form that checks its input with the server's own schema, and puts the server's objections beside their fields. */
export function useCheckedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  { run, error }: Pick<Change<Output>, 'run' | 'error'>,
): CheckedForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: resolverFor(schema), defaultValues });
  const { setError } = form;
  const named = refusalOf(error)?.field;
  const field = named && named in defaultValues ? (named as Path<Input>) : undefined;

  useEffect(() => {
    if (field) setError(field, { message: explain(error) }, { shouldFocus: true });
  }, [field, error, setError]);

  return {
    ...form,
    submit: () => void form.handleSubmit((values) => run(values))(),
    generalError: field ? null : error,
  };
}

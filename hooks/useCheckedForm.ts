import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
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

/** A form that checks its input with the server's own schema, and puts the server's objections beside their fields. */
export function useCheckedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  { run, error }: Pick<Change<Output>, 'run' | 'error'>,
): CheckedForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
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

import { toNestErrors } from '@hookform/resolvers';
import { useForm, type DefaultValues, type FieldValues, type Resolver, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

export type SchemaForm<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output>;

/** Metro resolves `@hookform/resolvers/valibot` to CommonJS, which bundles valibot and react-hook-form twice. */
function createResolver<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };
    const errorEntries = result.issues.map((issue) => [
      v.getDotPath(issue),
      { type: issue.type, message: issue.message },
    ]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(errorEntries), options) };
  };
}

/** A form that validates against `schema` on every change. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): SchemaForm<Input, Output> {
  return useForm<Input, unknown, Output>({ defaultValues, mode: 'onChange', resolver: createResolver(schema) });
}

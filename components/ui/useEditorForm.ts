import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { useLeaveGuard } from './useLeaveGuard';

/**
 * The state of an editor for one row: `screenProps` go to `FormScreen`, and the screen
 * closes when `save` returns true.
 */
export function useEditorForm<Values extends Input, Input extends FieldValues>(
  schema: z.ZodType<Values, Input>,
  initialValues: NoInfer<Values>,
  save: (values: Values) => boolean,
) {
  const { control, formState, handleSubmit, reset, trigger } = useForm<Input, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Input>,
  });
  const values = useWatch({ control }) as Values;
  const guard = useLeaveGuard(formState.isDirty);

  function update(fields: Partial<Values>) {
    reset(
      { ...values, ...fields },
      { keepDefaultValues: true, keepErrors: true, keepIsSubmitted: true },
    );
    if (formState.isSubmitted) void trigger();
  }

  const onSubmit = handleSubmit((validValues) => {
    if (save(validValues)) guard.leave();
  });

  return { control, values, update, errors: formState.errors, screenProps: { guard, onSubmit } };
}

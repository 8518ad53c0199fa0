import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '../controls/Button';

type SubmitButtonProps<Values extends FieldValues, Output> = ButtonProps & {
  control: Control<Values, unknown, Output>;
};

/** Disabled while the form is invalid. It subscribes to the form itself, so the form's owner does not render again. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...props
}: SubmitButtonProps<Values, Output>): ReactNode {
  const { isValid } = useFormState({ control });
  return <Button {...props} isDisabled={!isValid} />;
}

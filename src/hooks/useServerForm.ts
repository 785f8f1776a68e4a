import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { applyServerErrors } from '../api/errorMessages';

interface ServerFormOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** Sends the valid values. A rejection is shown on the form. */
  onSubmit: (values: Values) => Promise<unknown>;
}

interface ServerForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  control: UseFormReturn<Values>['control'];
  isSubmitting: boolean;
  submit: () => void;
}

/** A form that is validated by `schema` first and by the server second. */
export function useServerForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ServerFormOptions<Values>): ServerForm<Values> {
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const { isSubmitting } = form.formState;

  const validateAndSend = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      applyServerErrors(error, form);
    }
  });

  function submit(): void {
    // The keyboard's return key stays enabled during a submission.
    if (!isSubmitting) {
      void validateAndSend();
    }
  }

  return { form, control: form.control, isSubmitting, submit };
}

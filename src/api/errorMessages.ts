import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { i18n } from '../i18n';
import { ApiError } from './ApiError';

/** Returns a sentence about `error` that is fit to show to the user. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t('errors:unexpected');
  }
  if (error.status === null) {
    return i18n.t('errors:unreachable');
  }
  if (error.status >= 500 || error.code === null) {
    return i18n.t('errors:server');
  }
  return Object.values(error.fieldErrors)[0] ?? error.message;
}

/**
 * Sets each validation message of `error` on the form field of the same name.
 * An error that matches no field becomes `formState.errors.root`.
 */
export function applyServerErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): void {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
  const matchingErrors = Object.entries(fieldErrors).filter(
    ([name]) => form.getValues(name as Path<Values>) !== undefined,
  );
  for (const [name, message] of matchingErrors) {
    form.setError(name as Path<Values>, { type: 'server', message });
  }
  if (matchingErrors.length === 0) {
    form.setError('root', { type: 'server', message: getErrorMessage(error) });
  }
}

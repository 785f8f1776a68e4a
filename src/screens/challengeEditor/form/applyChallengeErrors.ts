import { applyServerErrors } from '../../../api/errorMessages';
import type { ChallengeFormValues } from './challengeSchema';
import type { ChallengeFormMethods } from './useChallengeForm';

const OPTION_PATH = /\.options\.\d+$/;

/** An option is a string in the API but `{ text }` in the form, because field arrays hold objects. */
export function applyChallengeErrors(
  error: unknown,
  form: ChallengeFormMethods,
): void {
  applyServerErrors<ChallengeFormValues>(error, {
    getValues: form.getValues,
    setError: (name, fieldError) =>
      form.setError(
        name.replace(OPTION_PATH, '$&.text') as typeof name,
        fieldError,
      ),
  });
}

import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { ChallengeDefinition } from '../../../api/challengeEditing';
import type { ChallengeFormValues } from './challengeSchema';

export type ChallengeFormMethods = UseFormReturn<
  ChallengeFormValues,
  unknown,
  ChallengeDefinition
>;

/** Returns the form that the nearest `ChallengeForm` provides. */
export function useChallengeForm(): ChallengeFormMethods {
  return useFormContext<ChallengeFormValues, unknown, ChallengeDefinition>();
}

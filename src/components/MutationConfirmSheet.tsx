import type { ComponentProps, ReactElement } from 'react';
import type { Mutation } from '../hooks/invalidatingMutation';
import { ConfirmSheet } from './ConfirmSheet';
import { showToast } from './Toast';

interface MutationConfirmSheetProps<Variables, Data> extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'error' | 'isLoading' | 'onConfirm'
> {
  mutation: Mutation<Variables, Data>;
  variables: NoInfer<Variables>;
  successMessage: string;
}

/** Runs `mutation` on confirmation. A failure stays in the sheet; success closes it with a toast. */
export function MutationConfirmSheet<Variables, Data>({
  mutation,
  variables,
  successMessage,
  ...sheetProps
}: MutationConfirmSheetProps<Variables, Data>): ReactElement {
  const runMutation = (): void =>
    mutation.mutate(variables, {
      onSuccess: () => {
        sheetProps.onClose();
        showToast(successMessage);
      },
    });
  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={mutation.isPending || mutation.isSuccess}
      error={mutation.error}
      onConfirm={runMutation}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import {
  fetchInvitationBatches,
  previewInvitations,
  revokeInvitationBatch,
  sendInvitations,
  type InvitationBatch,
  type InvitationBatchPage,
  type InvitationPreview,
} from '../api/invitations';
import { queryKeys } from '../api/queryKeys';
import { useInvalidatingMutation, type Mutation } from './invalidatingMutation';
import { usePagedQuery, type PagedQuery } from './pagedQuery';
import { useApi } from './runtime';

/** A mutation, not a query, so that the addresses stay out of the stored cache. */
export function usePreviewInvitationsMutation(): Mutation<
  string,
  InvitationPreview
> {
  const api = useApi();
  return useMutation({ mutationFn: text => previewInvitations(api, text) });
}

export function useSendInvitationsMutation(): Mutation<
  string,
  InvitationBatch
> {
  return useInvalidatingMutation(sendInvitations);
}

export function useInvitationBatchesQuery(): PagedQuery<InvitationBatchPage> {
  return usePagedQuery(queryKeys.invitationBatches, fetchInvitationBatches);
}

export function useRevokeInvitationBatchMutation(): Mutation<string> {
  return useInvalidatingMutation(revokeInvitationBatch);
}

import {
  createInvite,
  fetchInvites,
  revokeInvite,
  type Invite,
  type InvitePage,
  type NewInvite,
} from '../api/invites';
import { queryKeys } from '../api/queryKeys';
import { useInvalidatingMutation, type Mutation } from './invalidatingMutation';
import { usePagedQuery, type PagedQuery } from './pagedQuery';

export function useInvitesQuery(): PagedQuery<InvitePage> {
  return usePagedQuery(queryKeys.invites, fetchInvites);
}

export function useCreateInviteMutation(): Mutation<NewInvite, Invite> {
  return useInvalidatingMutation(createInvite);
}

export function useRevokeInviteMutation(): Mutation<string> {
  return useInvalidatingMutation(revokeInvite);
}

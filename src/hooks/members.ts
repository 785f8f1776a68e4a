import {
  fetchBlocks,
  fetchMembers,
  liftBlock,
  liftBlockByEmail,
  removeMember,
  removeMemberByEmail,
  updateMember,
  type BlockPage,
  type Member,
  type MemberFilter,
  type MemberPage,
  type MemberUpdate,
} from '../api/members';
import { queryKeys } from '../api/queryKeys';
import { useInvalidatingMutation, type Mutation } from './invalidatingMutation';
import { usePagedQuery, type PagedQuery } from './pagedQuery';

export function useMembersQuery(filter: MemberFilter): PagedQuery<MemberPage> {
  return usePagedQuery(
    queryKeys.members(filter),
    (api, cursor) => fetchMembers(api, filter, cursor),
    { isTransient: filter.search !== undefined },
  );
}

export function useUpdateMemberMutation(): Mutation<MemberUpdate, Member> {
  return useInvalidatingMutation(updateMember);
}

export function useRemoveMemberMutation(): Mutation<string> {
  return useInvalidatingMutation(removeMember);
}

export function useRemoveMemberByEmailMutation(): Mutation<string> {
  return useInvalidatingMutation(removeMemberByEmail);
}

export function useBlocksQuery(): PagedQuery<BlockPage> {
  return usePagedQuery(queryKeys.blocks, fetchBlocks);
}

export function useLiftBlockMutation(): Mutation<string> {
  return useInvalidatingMutation(liftBlock);
}

export function useLiftBlockByEmailMutation(): Mutation<string> {
  return useInvalidatingMutation(liftBlockByEmail);
}

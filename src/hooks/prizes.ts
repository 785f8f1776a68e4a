import { useMutation } from '@tanstack/react-query';
import {
  drawWinners,
  redeemPrize,
  verifyClaimCode,
  type Draw,
  type PrizeClaim,
} from '../api/prizes';
import type { Schema } from '../api/types';
import { useInvalidatingMutation, type Mutation } from './invalidatingMutation';
import { useApi } from './runtime';

/** A mutation, not a query, so that claim codes stay out of the stored cache. */
export function useVerifyClaimCodeMutation(): Mutation<string, PrizeClaim> {
  const api = useApi();
  return useMutation({ mutationFn: code => verifyClaimCode(api, code) });
}

export function useRedeemPrizeMutation(): Mutation<string, PrizeClaim> {
  return useInvalidatingMutation(redeemPrize);
}

export function useDrawWinnersMutation(): Mutation<
  Draw,
  Schema<'ChallengeResults'>
> {
  return useInvalidatingMutation(drawWinners);
}

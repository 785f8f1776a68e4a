import type { ApiClient } from './client';
import type { Schema } from './types';

export type PrizeClaim = Schema<'PrizeClaim'>;

export interface Draw {
  challengeId: string;
  winnerCount: number;
}

export function verifyClaimCode(
  api: ApiClient,
  code: string,
): Promise<PrizeClaim> {
  return api.post('/prizes/verify', { body: { code } });
}

export function redeemPrize(api: ApiClient, code: string): Promise<PrizeClaim> {
  return api.post('/prizes/redeem', { body: { code } });
}

export function drawWinners(
  api: ApiClient,
  { challengeId, winnerCount }: Draw,
): Promise<Schema<'ChallengeResults'>> {
  return api.post('/challenges/{id}/draws', {
    path: { id: challengeId },
    body: { winnerCount },
  });
}

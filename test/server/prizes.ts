import type { PrizeClaim } from '../../src/api/prizes';
import { createProblem, type Router } from './Router';

export const CLAIM_CODE = 'W4NR8TZC';

/** Returns the one prize, whose code is `CLAIM_CODE`. */
export function registerPrizeRoutes(router: Router): PrizeClaim {
  const claim: PrizeClaim = {
    challengeId: 'challenge-1',
    challengeTitle: 'Ten Pages a Day',
    prize: 'A book token',
    alias: 'CalmOwl',
    avatar: 'owl',
    rank: 1,
    redeemedAt: null,
  };

  function findClaim(code: string): PrizeClaim {
    if (code !== CLAIM_CODE) {
      throw createProblem(404, 'claimCodeNotFound', {
        detail: 'No prize has that code.',
      });
    }
    return claim;
  }

  router.route('post', '/prizes/verify', ({ body }) => findClaim(body.code));
  router.route('post', '/prizes/redeem', ({ body }) =>
    Object.assign(findClaim(body.code), {
      redeemedAt: new Date().toISOString(),
    }),
  );
  return claim;
}
